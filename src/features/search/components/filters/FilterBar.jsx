import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '../../../../components';
import { useStyles } from '../../../../theme';
import { listActiveKeys } from '../../filters';
import { useFilterLabel } from '../../hooks/useFilterLabel';
import { createStyles } from './FilterBar.styles';
import { FilterSheet } from './FilterSheet';
import { REGISTRY_FILTERS } from './registryFilters';

/** Opens the filter sheet or one registry filter, and shows each active filter as a removable chip. */
export function FilterBar({ filters, onChange }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const getFilterLabel = useFilterLabel();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [shortcutKey, setShortcutKey] = useState(null);

  function openSheet(key) {
    setShortcutKey(key);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={SlidersHorizontal}
          label={t('filters.title')}
          onPress={() => openSheet(null)}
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
        {Object.entries(REGISTRY_FILTERS)
          .filter(([key]) => !filters[key])
          .map(([key, { icon }]) => (
            <Chip
              key={key}
              icon={icon}
              label={t(`filters.${key}.title`)}
              onPress={() => openSheet(key)}
            />
          ))}
      </ScrollView>
      <FilterSheet
        shortcutKey={shortcutKey}
        visible={isSheetVisible}
        filters={filters}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
