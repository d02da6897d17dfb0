import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { reportsApi } from '../api/reportsApi';
import { isInProgress, POLLING_INTERVAL_MS } from '../utils/lifecycle';

const { getReport } = reportsApi.endpoints;

/** Returns the result of `useCachedQuery`, polling while the report is in progress. */
export function useReport(reportId, queryOptions) {
  const isOnline = useIsOnline();
  const { currentData, error } = getReport.useQueryState({ reportId });
  const shouldPoll =
    isOnline &&
    error?.status !== 404 &&
    currentData !== undefined &&
    isInProgress(currentData);
  return useCachedQuery(
    getReport,
    { reportId },
    { pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0, ...queryOptions },
  );
}
