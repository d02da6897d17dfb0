import { useTranslation } from 'react-i18next';

import { OfflineBanner, Screen, ScreenHeader } from '../../../components';
import { useFormatters } from '../../../utils';
import { CompanyFallback } from '../components/CompanyFallback';
import { RecordDetail } from '../components/records/RecordDetail';
import { useRecordDetail } from '../hooks/useRecordDetail';
import { getLinkedPerson } from '../persons';

/**
 * Requires the params `creditCode`, `dimension` and `itemId`. Optional params
 * replace requests: `record`, its dimension's `description`, `companyName` and
 * the `person` whom it names. `cachedAt` marks a `record` from the offline cache.
 */
export function RecordDetailScreen({ navigation, route }) {
  const { t } = useTranslation('companies');
  const { getLabel } = useFormatters();
  const query = useRecordDetail(route.params);
  const { company, description, record, cachedAt } = query;
  const header = (
    <ScreenHeader
      title={description ? getLabel(description.label) : t('record.title')}
      subtitle={company.name ?? company.creditCode}
      onBack={navigation.goBack}
    />
  );

  if (!description || !record) {
    return (
      <Screen scroll header={header}>
        <CompanyFallback query={query} subject="record" />
      </Screen>
    );
  }
  return (
    <Screen scroll header={header}>
      {cachedAt !== null && <OfflineBanner asOf={cachedAt} />}
      <RecordDetail
        company={company}
        dimension={description}
        record={record}
        person={
          route.params.person ?? getLinkedPerson(company, description, record)
        }
      />
    </Screen>
  );
}
