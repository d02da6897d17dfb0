import { useMemo } from 'react';

import { joinDimensions } from '../dimensions';
import { useCatalogue } from './useCatalogue';
import { useCompany } from './useCompany';

/**
 * Loads a profile and the catalogue, from the API or else the offline cache.
 * `dimensions` is undefined until both are available. `queryOptions` are those
 * of `useCompany`.
 */
export function useCompanyProfile(creditCode, queryOptions) {
  const catalogue = useCatalogue();
  const company = useCompany(creditCode, queryOptions);
  const dimensions = useMemo(
    () =>
      catalogue.data &&
      company.data &&
      joinDimensions(catalogue.data.items, company.data.dimensions),
    [catalogue.data, company.data],
  );
  return {
    profile: company.data,
    dimensions,
    cachedAt: company.cachedAt,
    error: company.error ?? catalogue.error,
    isLoading: company.isLoading || catalogue.isLoading,
    isFetching: company.isFetching || catalogue.isFetching,
    refetch: () => Promise.all([company.refetch(), catalogue.refetch()]),
  };
}
