import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../../api';
import {
  ChoiceChips,
  Divider,
  ErrorState,
  OfflineState,
  SkeletonList,
} from '../../../../components';
import { useCachedQuery } from '../../../../hooks/useCachedQuery';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useFormatters } from '../../../../utils';
import { useCatalogue } from '../../../companies';
import { groupAlertDimensions } from '../../alertDimensions';
import { CheckboxChips } from './CheckboxChips';

/** Lists the dimensions that raise alerts, one profile tab at a time. */
export function DimensionOptions({ selectedKeys, onToggle }) {
  const { t } = useTranslation('monitoring');
  const { getLabel } = useFormatters();
  const isOnline = useIsOnline();
  const catalogue = useCatalogue();
  const settings = useCachedQuery(api.endpoints.getNotificationSettings);
  const [selectedTab, setSelectedTab] = useState('risk');

  const failedQuery = [catalogue, settings].find(query => query.error);
  if (failedQuery && !isOnline) return <OfflineState />;
  if (failedQuery) {
    return (
      <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
    );
  }
  if (!catalogue.data || !settings.data) return <SkeletonList count={3} />;

  const groups = groupAlertDimensions(
    catalogue.data.items,
    settings.data.notifyPrefs,
  );
  const listDimensions = tab =>
    groups.find(group => group.tab === tab).dimensions;

  function describeTab(tab) {
    const title = t(`companies:tabs.${tab}`);
    const { length } = listDimensions(tab).filter(({ key }) =>
      selectedKeys.includes(key),
    );
    return length > 0 ? `${title} · ${length}` : title;
  }

  return (
    <>
      <ChoiceChips
        label={t('filters.category')}
        values={groups.map(group => group.tab)}
        selectedValue={selectedTab}
        describeValue={describeTab}
        onSelect={setSelectedTab}
      />
      <Divider />
      <CheckboxChips
        label={t('filters.chooseDimensions')}
        options={listDimensions(selectedTab).map(({ key, label }) => ({
          value: key,
          label: getLabel(label),
        }))}
        selectedValues={selectedKeys}
        onToggle={onToggle}
      />
    </>
  );
}
