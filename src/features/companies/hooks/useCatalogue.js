import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';

const MAXIMUM_AGE_SECONDS = 300;

/** Returns the cached query for the dimension descriptions. */
export function useCatalogue({ skip = false } = {}) {
  return useCachedQuery(api.endpoints.listDimensions, undefined, {
    refetchOnMountOrArgChange: MAXIMUM_AGE_SECONDS,
    skip,
  });
}
