import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, ListGroup, ListRow } from '../../../../components';
import { useStyles } from '../../../../theme';
import {
  CAPITAL_OPTIONS,
  listActiveKeys,
  listFoundedYearOptions,
  STATUS_OPTIONS,
} from '../../filters';
import { useFilterLabel } from '../../hooks/useFilterLabel';
import { FilterChips } from './FilterChips';
import { createStyles } from './FilterOverview.styles';
import { REGISTRY_FILTERS } from './registryFilters';

/** Shows every filter. A row calls `onOpen(key)` for its long option list. */
export function FilterOverview({ filters, onChange, onOpen, onDone }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const getFilterLabel = useFilterLabel();
  const optionsByKey = {
    status: STATUS_OPTIONS,
    capital: CAPITAL_OPTIONS,
    foundedYear: listFoundedYearOptions(new Date().getFullYear()),
  };

  return (
    <>
      <ListGroup>
        {Object.entries(REGISTRY_FILTERS).map(([key, { icon }]) => (
          <ListRow
            key={key}
            icon={icon}
            tone="info"
            title={t(`filters.${key}.title`)}
            value={
              filters[key]
                ? getFilterLabel(key, filters[key])
                : t('filters.any')
            }
            onPress={() => onOpen(key)}
          />
        ))}
      </ListGroup>
      {Object.entries(optionsByKey).map(([key, options]) => (
        <View key={key} style={styles.group}>
          <AppText variant="label" color="textSecondary">
            {t(`filters.${key}.title`)}
          </AppText>
          <FilterChips
            filterKey={key}
            options={options}
            selectedOption={filters[key]}
            onSelect={option => onChange({ ...filters, [key]: option })}
          />
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('filters.exclusions')}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('filters.reset')}
          disabled={listActiveKeys(filters).length === 0}
          onPress={() => onChange({})}
          style={styles.reset}
        />
        <Button
          label={t('filters.done')}
          onPress={() => onDone()}
          style={styles.done}
        />
      </View>
    </>
  );
}
