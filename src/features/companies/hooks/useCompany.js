import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';

/**
 * Returns the cached query for a company's profile. It reuses a loaded response,
 * unless `options` sets `refetchOnMountOrArgChange`.
 */
export function useCompany(creditCode, options) {
  return useCachedQuery(
    api.endpoints.getCompany,
    { creditCode },
    { refetchOnMountOrArgChange: false, ...options },
  );
}
