import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, SkeletonList } from '../../../../components';
import { useFormatters } from '../../../../utils';
import { TABS } from '../../../companies/dimensions';
import { useCatalogue } from '../../../companies/hooks/useCatalogue';
import { OptionChips } from './OptionChips';

/** Lists the catalogue's dimensions, one profile tab at a time. */
export function DimensionOptions({ selectedKeys, onToggle }) {
  const { t } = useTranslation('companies');
  const { getLabel } = useFormatters();
  const { data, error, refetch } = useCatalogue();
  const [selectedTab, setSelectedTab] = useState('risk');
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <SkeletonList count={3} />;

  const listDimensions = tab => data.items.filter(item => item.tab === tab);

  function formatTab(tab) {
    const { length } = listDimensions(tab).filter(({ key }) =>
      selectedKeys.includes(key),
    );
    return length > 0 ? `${t(`tabs.${tab}`)} · ${length}` : t(`tabs.${tab}`);
  }

  return (
    <>
      <OptionChips
        role="radio"
        title={t('monitoring:filters.category')}
        options={TABS.map(tab => ({ value: tab, label: formatTab(tab) }))}
        selectedValues={[selectedTab]}
        onPress={setSelectedTab}
      />
      <OptionChips
        title={t('monitoring:filters.dimensionsOf', {
          tab: t(`tabs.${selectedTab}`),
        })}
        options={listDimensions(selectedTab).map(({ key, label }) => ({
          value: key,
          label: getLabel(label),
        }))}
        selectedValues={selectedKeys}
        onPress={onToggle}
      />
    </>
  );
}
