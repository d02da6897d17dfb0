import { useTranslation } from 'react-i18next';

import {
  OfflineBanner,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../components';
import { useFormatters } from '../../../utils';
import { LoadFailure } from '../components/LoadFailure';
import { RecordDetail } from '../components/records/RecordDetail';
import { useRecordDetail } from '../hooks/useRecordDetail';
import { getLinkedPerson } from '../records';

/**
 * Requires the params `creditCode`, `dimension` and `itemId`. Optional params
 * replace requests: `record`, its dimension's `description`, `companyName` and
 * the `person` whom it names.
 */
export function RecordDetailScreen({ navigation, route }) {
  const { t } = useTranslation('companies');
  const { getLabel } = useFormatters();
  const { company, description, record, cachedAt, error, refetch } =
    useRecordDetail(route.params);
  const isLoaded = Boolean(description && record);
  const header = (
    <ScreenHeader
      title={description ? getLabel(description.label) : t('record.title')}
      subtitle={company.name ?? company.creditCode}
      onBack={navigation.goBack}
    />
  );
  return (
    <Screen scroll header={header}>
      {isLoaded && cachedAt !== null && <OfflineBanner asOf={cachedAt} />}
      {isLoaded && (
        <RecordDetail
          company={company}
          dimension={description}
          record={record}
          person={
            route.params.person ?? getLinkedPerson(company, description, record)
          }
        />
      )}
      {!isLoaded &&
        (error ? (
          <LoadFailure error={error} subject="record" onRetry={refetch} />
        ) : (
          <SkeletonList count={3} />
        ))}
    </Screen>
  );
}
