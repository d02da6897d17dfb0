import { useEffect, useState } from 'react';

import { NETWORK_ERROR } from '../api/errors';
import { getCacheKey } from '../store/offlineCache';
import { useIsOnline } from './useIsOnline';
import { useOfflineCache } from './useOfflineCache';

/** Returns the entry for `key`: null when absent, undefined while reading. */
function useCacheEntry(cache, key) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (key === null) return undefined;
    let isCurrent = true;
    cache.read(key).then(entry => isCurrent && setResult({ key, entry }));
    return () => {
      isCurrent = false;
    };
  }, [cache, key]);

  if (key === null) return null;
  return result?.key === key ? result.entry : undefined;
}

/**
 * Runs a query, such as `api.endpoints.getReport`, and stores its response.
 * Offline, or after a failure other than 404, `data` is the last response and
 * `cachedAt` its time in epoch milliseconds; otherwise `cachedAt` is null.
 * `error` is set only when there is no `data` to show.
 */
export function useCachedQuery(endpoint, argument, options) {
  const cache = useOfflineCache();
  const isOnline = useIsOnline();
  const { currentData, fulfilledTimeStamp, error, isFetching, refetch } =
    endpoint.useQuery(argument, {
      refetchOnMountOrArgChange: true,
      ...options,
    });

  const key = getCacheKey(endpoint, argument);
  const isNotFound = error?.status === 404;
  const isFallback =
    !options?.skip && !isNotFound && (!isOnline || error !== undefined);
  const hasResponse = currentData !== undefined && !isNotFound;
  const storedEntry = useCacheEntry(
    cache,
    isFallback && !hasResponse ? key : null,
  );

  useEffect(() => {
    if (isNotFound) {
      cache.remove(key);
    } else if (hasResponse) {
      cache.write(key, { data: currentData, cachedAt: fulfilledTimeStamp });
    }
  }, [cache, key, isNotFound, hasResponse, currentData, fulfilledTimeStamp]);

  const entry = hasResponse
    ? { data: currentData, cachedAt: fulfilledTimeStamp }
    : storedEntry;
  const isLoading =
    entry === undefined || (entry === null && isFetching && isOnline);
  const failure = error ?? (isFallback ? NETWORK_ERROR : undefined);

  return {
    data: entry?.data,
    cachedAt: isFallback && entry ? entry.cachedAt : null,
    error: entry || isLoading ? undefined : failure,
    isLoading,
    isFetching,
    refetch,
  };
}
