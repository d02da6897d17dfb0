import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { Screen, ScreenHeader, SkeletonList } from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { LoadFailure } from '../../companies/components/LoadFailure';
import { GraphExplorer } from '../components/graph/GraphExplorer';

export function OwnershipGraphScreen({ navigation, route }) {
  const { t } = useTranslation('ownership');
  const { creditCode, initialView } = route.params;
  const {
    data: profile,
    cachedAt,
    error,
    refetch,
  } = useCachedQuery(
    api.endpoints.getCompany,
    { creditCode },
    { refetchOnMountOrArgChange: false },
  );
  return (
    <Screen
      scroll={!profile}
      header={
        <ScreenHeader
          title={t('graph.title')}
          subtitle={profile?.name}
          onBack={navigation.goBack}
        />
      }
    >
      {profile && (
        <GraphExplorer
          neighborhood={profile.ownership.neighborhood}
          cachedAt={cachedAt}
          initialView={initialView}
        />
      )}
      {error && (
        <LoadFailure error={error} subject="company" onRetry={refetch} />
      )}
      {!profile && !error && <SkeletonList count={4} />}
    </Screen>
  );
}
