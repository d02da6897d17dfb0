import { Screen, ScreenHeader, SkeletonList } from '../../../components';
import { useFormatters } from '../../../utils';
import { LoadFailure } from '../components/LoadFailure';
import { RecordList } from '../components/records/RecordList';
import { findDimension, UNKNOWN_DIMENSION_ERROR } from '../dimensions';
import { useCompanyProfile } from '../hooks/useCompanyProfile';

export function DimensionRecordsScreen({ navigation, route }) {
  const { getLabel } = useFormatters();
  const { profile, dimensions, cachedAt, error, refetch } = useCompanyProfile(
    route.params.creditCode,
    { refetchOnMountOrArgChange: false },
  );
  const dimension = findDimension(dimensions, route.params.dimension);
  const header = (
    <ScreenHeader
      title={getLabel(dimension?.label)}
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
  const failure = dimensions ? UNKNOWN_DIMENSION_ERROR : error;
  return (
    <Screen scroll header={header}>
      {failure ? (
        <LoadFailure error={failure} subject="record" onRetry={refetch} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
