import { useIsFocused } from '@react-navigation/native';

import { useCachedQuery } from './useCachedQuery';
import { useIsOnline } from './useIsOnline';

const getItems = list => list?.pages.flatMap(page => page.items) ?? [];

/**
 * `useCachedQuery` for an infinite endpoint. It polls while the
 * screen has focus and an item satisfies `isInProgress`.
 */
export function useCachedPages(
  endpoint,
  { argument, isInProgress = () => false, pollingInterval } = {},
) {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { currentData, hasNextPage, isFetchingNextPage, fetchNextPage } =
    endpoint.useInfiniteQuery(argument);
  const shouldPoll =
    isOnline && isFocused && getItems(currentData).some(isInProgress);
  // useCachedQuery calls `useQuery`, which an infinite endpoint names differently.
  const { data, ...query } = useCachedQuery(
    { name: endpoint.name, useQuery: endpoint.useInfiniteQuery },
    argument,
    { pollingInterval: shouldPoll ? pollingInterval : 0 },
  );

  function loadNextPage() {
    if (isOnline && hasNextPage && !query.isFetching) fetchNextPage();
  }

  return {
    ...query,
    pages: data?.pages ?? [],
    items: getItems(data),
    hasNextPage,
    isFetchingNextPage,
    loadNextPage,
  };
}
