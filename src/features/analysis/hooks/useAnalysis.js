import { useEffect, useMemo } from 'react';

import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useOfflineCache } from '../../../hooks/useOfflineCache';
import { getCacheKey } from '../../../store/offlineCache';
import { computeCoreResults } from '../ratios';

/**
 * Returns the result of `useCachedQuery` for a statement's analysis. After an
 * edit the server answers 409: `isOutdated` is then true and `data` undefined.
 */
export function useAnalysis(statementId, queryOptions) {
  const endpoint = api.endpoints.getAnalysis;
  const cache = useOfflineCache();
  const query = useCachedQuery(endpoint, { statementId }, queryOptions);
  const { error } = endpoint.useQueryState({ statementId });
  const hasConflict = error?.status === 409;
  const cacheKey = getCacheKey(endpoint, { statementId });

  useEffect(() => {
    if (hasConflict) cache.remove(cacheKey);
  }, [cache, cacheKey, hasConflict]);

  const analysis = hasConflict ? undefined : query.data;
  const data = useMemo(
    () => analysis && computeCoreResults(analysis),
    [analysis],
  );
  return { ...query, data, isOutdated: hasConflict && !query.isFetching };
}
