import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { getFilterParameters, listActiveKeys } from '../filters';
import { useSearchCompanyPagesInfiniteQuery } from '../searchApi';

// An import between two pages can shift a company onto both of them.
function getUniqueCompanies(pages) {
  const entries = pages.flatMap(page =>
    page.items.map(company => [company.creditCode, company]),
  );
  return [...new Map(entries).values()];
}

/**
 * Searches for `query` within `filters`, unless it is null. `items` is undefined
 * until the response for this query arrives: `currentData` never holds the
 * response to another query, whatever the order of arrival.
 */
export function useCompanySearch(query, filters) {
  const parameters =
    query === null ? skipToken : { query, ...getFilterParameters(filters) };
  const {
    currentData,
    error,
    isFetching,
    isFetchNextPageError,
    hasNextPage,
    fulfilledTimeStamp,
    fetchNextPage,
    refetch,
  } = useSearchCompanyPagesInfiniteQuery(parameters);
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
    key: JSON.stringify(parameters),
    items,
    isFiltered: listActiveKeys(filters).length > 0,
    isIncomplete: Boolean(currentData?.pages.some(page => page.isIncomplete)),
    error,
    isFetching,
    hasNextPage,
    fetchedAt: fulfilledTimeStamp,
    loadNextPage,
    retry: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}
