import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../../components';
import { FilterOverview } from './FilterOverview';
import { RegistryFilterChips } from './RegistryFilterChips';

/**
 * Applies each choice at once, so dismissing the sheet loses nothing. With a
 * `shortcutKey` it shows only that registry filter, and a choice closes it.
 */
export function FilterSheet({
  visible,
  shortcutKey,
  filters,
  onChange,
  onClose,
}) {
  const { t } = useTranslation('search');
  const [selectedKey, setSelectedKey] = useState(null);
  const openKey = shortcutKey ?? selectedKey;

  function selectOption(option) {
    onChange({ ...filters, [openKey]: option });
    setSelectedKey(null);
    if (shortcutKey) onClose();
  }

  function closeSheet() {
    setSelectedKey(null);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t(openKey ? `filters.${openKey}.title` : 'filters.title')}
      onClose={closeSheet}
    >
      {openKey ? (
        <>
          <RegistryFilterChips
            filterKey={openKey}
            selectedOption={filters[openKey]}
            onSelect={selectOption}
          />
          {!shortcutKey && (
            <Button
              variant="secondary"
              label={t('filters.back')}
              onPress={() => setSelectedKey(null)}
            />
          )}
        </>
      ) : (
        <FilterOverview
          filters={filters}
          onChange={onChange}
          onOpen={setSelectedKey}
          onDone={closeSheet}
        />
      )}
    </Sheet>
  );
}
