import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useCatalogue } from '../../companies';
import { getFilterParameters, listActiveKeys } from '../filters';
import { classifyQuery } from '../query';
import { useSearchCompanyPagesInfiniteQuery } from '../searchApi';

// An import between two pages can shift a company onto both of them.
function getUniqueCompanies(pages) {
  const entries = pages.flatMap(page =>
    page.items.map(company => [company.creditCode, company]),
  );
  return [...new Map(entries).values()];
}

/**
 * Searches within `filters` for the settled query of `useSearchInput`. `items` is
 * undefined until the response for this query arrives: `currentData` never holds
 * the response to another query, whatever the order of arrival.
 */
export function useCompanySearch({ query, isSettled }, filters = {}) {
  const catalogue = useCatalogue();
  const queryClass = classifyQuery(query);
  const parameters =
    queryClass === 'valid' && isSettled
      ? { query, ...getFilterParameters(filters) }
      : skipToken;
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
    query,
    queryClass,
    items,
    hasResults: items?.length > 0,
    descriptions: catalogue.data?.items,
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
