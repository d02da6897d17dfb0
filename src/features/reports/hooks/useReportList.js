import { useIsFocused } from '@react-navigation/native';

import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { reportsApi } from '../api/reportsApi';
import { isInProgress, POLLING_INTERVAL_MS } from '../utils/lifecycle';

const { listReportPages } = reportsApi.endpoints;

// useCachedQuery calls `useQuery`, which an infinite endpoint names differently.
const cachedEndpoint = {
  name: listReportPages.name,
  useQuery: listReportPages.useInfiniteQuery,
};

const getReports = list => list?.pages.flatMap(page => page.items) ?? [];

/** Returns the loaded reports, polling while a report is in progress and the screen has focus. */
export function useReportList() {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { currentData, hasNextPage, isFetchingNextPage, fetchNextPage } =
    listReportPages.useInfiniteQuery();
  const shouldPoll =
    isOnline && isFocused && getReports(currentData).some(isInProgress);
  const { data, ...query } = useCachedQuery(cachedEndpoint, undefined, {
    pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0,
  });

  function loadNextPage() {
    if (isOnline && hasNextPage && !query.isFetching) fetchNextPage();
  }

  return {
    ...query,
    reports: getReports(data),
    isFetchingNextPage,
    loadNextPage,
  };
}
