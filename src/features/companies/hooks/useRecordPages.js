import { useMemo } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useListRecordPagesInfiniteQuery } from '../recordsApi';

/**
 * Pages through the records of `dimension`. Until the first page arrives,
 * `records` are the profile's previews, which date from `profileCachedAt`.
 */
export function useRecordPages(creditCode, dimension, profileCachedAt) {
  const isOnline = useIsOnline();
  const query = useListRecordPagesInfiniteQuery(
    { creditCode, dimension: dimension.key },
    { refetchOnMountOrArgChange: true },
  );
  const {
    currentData,
    fetchNextPage,
    hasNextPage,
    isError,
    isFetching,
    refetch,
  } = query;
  const records = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? dimension.records,
    [currentData, dimension.records],
  );
  const pagesCachedAt = isOnline ? null : query.fulfilledTimeStamp;

  return {
    records,
    cachedAt: currentData ? pagesCachedAt : profileCachedAt,
    isFetching: isFetching && isOnline,
    hasFailed: isError && isOnline,
    refetch,
    retry: () => (query.isFetchNextPageError ? fetchNextPage() : refetch()),
    loadNextPage: () => {
      if (hasNextPage && isOnline && !isFetching && !isError) fetchNextPage();
    },
  };
}
