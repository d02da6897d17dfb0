import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../../components';
import { useStyles } from '../../../../theme';
import { useFilterLabel } from '../../hooks/useFilterLabel';
import { createStyles } from './FilterChips.styles';

/** A single choice among `options`. "Any" selects undefined. */
export function FilterChips({ filterKey, options, selectedOption, onSelect }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const getFilterLabel = useFilterLabel();
  return (
    <View
      role="radiogroup"
      aria-label={t(`filters.${filterKey}.title`)}
      style={styles.chips}
    >
      {[undefined, ...options].map(option => {
        const isSelected = option?.value === selectedOption?.value;
        return (
          <Chip
            key={option?.value ?? 'any'}
            role="radio"
            aria-checked={isSelected}
            selected={isSelected}
            label={
              option ? getFilterLabel(filterKey, option) : t('filters.any')
            }
            onPress={() => onSelect(option)}
          />
        );
      })}
    </View>
  );
}
