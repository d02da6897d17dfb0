import { usePolledQuery } from '../../../hooks/usePolledQuery';
import { reportsApi } from '../api/reportsApi';
import { POLLING_OPTIONS } from '../utils/lifecycle';

/** `options` are those of `usePolledQuery`. */
export function useReport(reportId, options) {
  return usePolledQuery(
    reportsApi.endpoints.getReport,
    { reportId },
    { ...POLLING_OPTIONS, ...options },
  );
}
