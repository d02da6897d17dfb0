import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../../components';
import { useStyles } from '../../../../theme';
import { listActiveKeys } from '../../filters';
import { useFilterLabel } from '../../hooks/useFilterLabel';
import { createStyles } from './FilterBar.styles';
import { FilterSheet } from './FilterSheet';

/** Opens the filter sheet and shows each active filter as a removable chip. */
export function FilterBar({ filters, onChange }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const getFilterLabel = useFilterLabel();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={styles.bar}>
      <Chip
        icon={SlidersHorizontal}
        label={t('filters.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      {listActiveKeys(filters).map(key => {
        const label = getFilterLabel(key, filters[key]);
        return (
          <Chip
            key={key}
            selected
            icon={X}
            label={label}
            accessibilityLabel={t('filters.remove', {
              title: t(`filters.${key}.title`),
              label,
            })}
            onPress={() => onChange({ ...filters, [key]: undefined })}
          />
        );
      })}
      <FilterSheet
        visible={isSheetVisible}
        filters={filters}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
