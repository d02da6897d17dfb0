import { useMemo } from 'react';

import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { joinDimensions } from '../dimensions';
import { useCatalogue } from './useCatalogue';

/**
 * Loads a profile and the catalogue, from the API or else the offline cache.
 * `dimensions` is undefined until both are available.
 */
export function useCompanyProfile(creditCode, queryOptions) {
  const catalogue = useCatalogue();
  const company = useCachedQuery(
    api.endpoints.getCompany,
    { creditCode },
    queryOptions,
  );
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
    refetch: () => Promise.all([company.refetch(), catalogue.refetch()]),
  };
}
