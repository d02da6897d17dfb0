import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../../components';
import { FilterOverview } from './FilterOverview';
import { RegistryFilterChips } from './RegistryFilterChips';

/** Applies each choice at once, so dismissing the sheet loses nothing. */
export function FilterSheet({ visible, filters, onChange, onClose }) {
  const { t } = useTranslation('search');
  const [openKey, setOpenKey] = useState(null);

  function selectOption(option) {
    onChange({ ...filters, [openKey]: option });
    setOpenKey(null);
  }

  function closeSheet() {
    setOpenKey(null);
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
          <Button
            variant="secondary"
            label={t('filters.back')}
            onPress={() => setOpenKey(null)}
          />
        </>
      ) : (
        <FilterOverview
          filters={filters}
          onChange={onChange}
          onOpen={setOpenKey}
          onDone={closeSheet}
        />
      )}
    </Sheet>
  );
}
