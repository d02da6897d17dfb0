import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../../components';
import { useFormatters } from '../../../utils';
import { CompanyFallback } from '../components/CompanyFallback';
import { RecordList } from '../components/records/RecordList';
import { findDimension, UNKNOWN_DIMENSION_ERROR } from '../dimensions';
import { useCompanyProfile } from '../hooks/useCompanyProfile';

export function DimensionRecordsScreen({ navigation, route }) {
  const { t } = useTranslation('companies');
  const { getLabel } = useFormatters();
  const query = useCompanyProfile(route.params.creditCode);
  const { profile, dimensions, cachedAt, refetch } = query;
  const dimension = findDimension(dimensions, route.params.dimension);
  const header = (
    <ScreenHeader
      title={dimension ? getLabel(dimension.label) : t('records.title')}
      subtitle={profile?.name}
      onBack={navigation.goBack}
    />
  );

  if (dimension) {
    return (
      <Screen header={header}>
        <RecordList
          company={profile}
          dimension={dimension}
          cachedAt={cachedAt}
          onRefresh={refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll header={header}>
      <CompanyFallback
        query={dimensions ? { error: UNKNOWN_DIMENSION_ERROR } : query}
        subject="record"
      />
    </Screen>
  );
}
