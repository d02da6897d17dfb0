import { useDispatch } from 'react-redux';

import { useDeletionDialog } from '../../../hooks/useDeletionDialog';
import { useFiles } from '../../../hooks/useFiles';
import { useOfflineCache } from '../../../hooks/useOfflineCache';
import { useServices } from '../../../hooks/useServices';
import { getCacheKey } from '../../../store/offlineCache';
import { removeReportFromList, reportsApi } from '../api/reportsApi';

/** `useDeletionDialog` for a report, its downloaded files and its cached detail. */
export function useReportDeletion(onDeleted) {
  const dispatch = useDispatch();
  const cache = useOfflineCache();
  const files = useFiles();
  const { crashReporting } = useServices();
  const [deleteReport] = reportsApi.useDeleteReportMutation();

  return useDeletionDialog({
    namespace: 'reports',
    deleteItem: ({ id }) => deleteReport({ reportId: id }),
    onDeleted: async ({ id: reportId }) => {
      dispatch(removeReportFromList(reportId));
      onDeleted?.();
      await cache.remove(
        getCacheKey(reportsApi.endpoints.getReport, { reportId }),
      );
      await files.removeFile(reportId).catch(crashReporting.reportError);
    },
  });
}
