import { useMemo } from 'react';

import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { alertsApi } from '../api/alertsApi';

const { name, useInfiniteQuery } = alertsApi.endpoints.listAlertPages;
const cachedEndpoint = { name, useQuery: useInfiniteQuery };

/** Returns the cached query for the alerts that match `filter`. */
export function useAlertFeed(filter) {
  const isOnline = useIsOnline();
  const { isFetchingNextPage, fetchNextPage } = useInfiniteQuery(filter);
  const { data, ...query } = useCachedQuery(cachedEndpoint, filter);
  const alerts = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  const hasNextPage = Boolean(data?.pages.at(-1)?.nextCursor);

  return {
    ...query,
    alerts,
    hasNextPage,
    isFetchingNextPage,
    loadNextPage: () =>
      isOnline && hasNextPage && !query.isFetching && fetchNextPage(),
  };
}
