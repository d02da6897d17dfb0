import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useSearchCompanyPagesInfiniteQuery } from '../searchApi';

// An import between two pages can shift a company onto both of them.
function getUniqueCompanies(pages) {
  const entries = pages.flatMap(page =>
    page.items.map(company => [company.creditCode, company]),
  );
  return [...new Map(entries).values()];
}

/**
 * Searches for `query`, or for nothing when it is null. `items` is undefined
 * until the response for this query arrives: `currentData` never holds the
 * response to another query, whatever the order of arrival.
 */
export function useCompanySearch(query) {
  const {
    currentData,
    error,
    isFetching,
    isFetchNextPageError,
    hasNextPage,
    fulfilledTimeStamp,
    fetchNextPage,
    refetch,
  } = useSearchCompanyPagesInfiniteQuery(query ?? skipToken);
  const items = useMemo(
    () => currentData && getUniqueCompanies(currentData.pages),
    [currentData],
  );

  function loadNextPage() {
    if (hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }

  return {
    items,
    error,
    isFetching,
    hasNextPage,
    fetchedAt: fulfilledTimeStamp,
    loadNextPage,
    retry: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}
