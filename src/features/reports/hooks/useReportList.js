import { useCachedPages } from '../../../hooks/useCachedPages';
import { reportsApi } from '../api/reportsApi';
import { isInProgress, POLLING_INTERVAL_MS } from '../utils/lifecycle';

/** Returns the loaded reports, polling while a report is in progress and the screen has focus. */
export function useReportList() {
  const { items, ...list } = useCachedPages(
    reportsApi.endpoints.listReportPages,
    {
      isInProgress,
      pollingInterval: POLLING_INTERVAL_MS,
    },
  );
  return { ...list, reports: items };
}
