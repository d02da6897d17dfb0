import { useCachedQuery } from './useCachedQuery';
import { useIsOnline } from './useIsOnline';

/**
 * `useCachedQuery` that polls while the response satisfies `isInProgress`.
 * `assumedResponse` decides that until a request has succeeded.
 */
export function usePolledQuery(
  endpoint,
  argument,
  { isInProgress, pollingInterval, assumedResponse, ...queryOptions },
) {
  const isOnline = useIsOnline();
  const { currentData = assumedResponse, error } =
    endpoint.useQueryState(argument);
  const shouldPoll =
    isOnline &&
    error?.status !== 404 &&
    currentData !== undefined &&
    isInProgress(currentData);
  return useCachedQuery(endpoint, argument, {
    pollingInterval: shouldPoll ? pollingInterval : 0,
    ...queryOptions,
  });
}
