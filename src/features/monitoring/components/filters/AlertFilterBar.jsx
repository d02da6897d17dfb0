import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../../../components';
import { useStyles } from '../../../../theme';
import { getTradeName } from '../../../../utils';
import {
  countCriteria,
  EMPTY_FILTER,
  hasSameValues,
  QUICK_FILTERS,
  toggleValue,
} from '../../filters';
import { createStyles } from './AlertFilterBar.styles';
import { AlertFilterSheet } from './AlertFilterSheet';

export function AlertFilterBar({ filter, watches, onChange }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const criterionCount = countCriteria(filter);
  const updateFilter = criteria => onChange({ ...filter, ...criteria });
  const companyName =
    watches.find(watch => watch.companyCode === filter.companyCode)?.company
      .name ?? filter.companyCode;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.bar}
      >
        <Chip
          icon={SlidersHorizontal}
          label={
            criterionCount > 0
              ? t('filters.active', { total: criterionCount })
              : t('filters.open')
          }
          onPress={() => setIsSheetVisible(true)}
        />
        <Chip
          label={t('filters.all')}
          selected={criterionCount === 0}
          onPress={() => onChange(EMPTY_FILTER)}
        />
        {companyName && (
          <Chip
            selected
            icon={X}
            label={getTradeName(companyName)}
            accessibilityLabel={t('filters.remove', { name: companyName })}
            onPress={() => updateFilter({ companyCode: undefined })}
          />
        )}
        <Chip
          label={t('alert.unread')}
          selected={Boolean(filter.unread)}
          onPress={() =>
            updateFilter({ unread: filter.unread ? undefined : true })
          }
        />
        <Chip
          label={t('filters.highSeverity')}
          selected={filter.severities.includes('high')}
          onPress={() =>
            updateFilter({ severities: toggleValue(filter.severities, 'high') })
          }
        />
        {Object.entries(QUICK_FILTERS).map(([key, dimensions]) => {
          const isSelected = hasSameValues(dimensions, filter.dimensions);
          return (
            <Chip
              key={key}
              label={t(`filters.quick.${key}`)}
              selected={isSelected}
              onPress={() =>
                updateFilter({ dimensions: isSelected ? [] : dimensions })
              }
            />
          );
        })}
      </ScrollView>
      <AlertFilterSheet
        visible={isSheetVisible}
        filter={filter}
        watches={watches}
        companyName={companyName}
        onUpdate={updateFilter}
        onClear={() => onChange(EMPTY_FILTER)}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
