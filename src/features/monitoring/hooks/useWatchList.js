import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';

const MAXIMUM_AGE_SECONDS = 60;

/** Returns the cached query for `{items, limit, registryUpdatedAt}`. */
export function useWatchList() {
  return useCachedQuery(api.endpoints.listWatches, undefined, {
    refetchOnMountOrArgChange: MAXIMUM_AGE_SECONDS,
  });
}
