import { useMemo } from 'react';

import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { learningApi } from '../api/learningApi';
import { useRefetchOnReturn } from './useRefetchOnReturn';

const { name, useInfiniteQuery } = learningApi.endpoints.listArticlePages;

/** Returns the cached query for `source`, a track or `BOOKMARKS`. */
export function useArticleList(source) {
  const isOnline = useIsOnline();
  const pager = useInfiniteQuery(source);
  const query = useCachedQuery({ name, useQuery: useInfiniteQuery }, source);
  const pages = query.data?.pages;
  const articles = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  useRefetchOnReturn(query.refetch);

  function loadNextPage() {
    if (isOnline && pager.hasNextPage && !pager.isFetching) {
      pager.fetchNextPage();
    }
  }

  return {
    ...query,
    articles,
    progress: pages?.[0].progress,
    isFetchingNextPage: pager.isFetchingNextPage,
    loadNextPage,
  };
}
