import { useTranslation } from 'react-i18next';

import { api } from '../../../../api';
import { ErrorState, OfflineState, SkeletonList } from '../../../../components';
import { useCachedQuery } from '../../../../hooks/useCachedQuery';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { FilterChips } from './FilterChips';
import { REGISTRY_FILTERS } from './registryFilters';

/** FilterChips with the options that the API lists for `filterKey`. */
export function RegistryFilterChips({ filterKey, ...chipsProps }) {
  const { t } = useTranslation('search');
  const isOnline = useIsOnline();
  const { data, error, refetch } = useCachedQuery(
    api.endpoints.getSearchFilters,
    undefined,
    { refetchOnMountOrArgChange: false },
  );
  if (error && !isOnline) return <OfflineState />;
  if (error) {
    return (
      <ErrorState title={t('filters.failed')} error={error} onRetry={refetch} />
    );
  }
  if (!data) return <SkeletonList count={3} />;
  return (
    <FilterChips
      filterKey={filterKey}
      options={data[REGISTRY_FILTERS[filterKey].responseField]}
      {...chipsProps}
    />
  );
}
