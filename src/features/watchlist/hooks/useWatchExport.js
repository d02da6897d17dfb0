import { format } from 'date-fns/format';
import { useState } from 'react';

import { useFiles } from '../../../hooks/useFiles';
import { useFormatters } from '../../../utils';

const FILE_ID = 'watch-list';
const MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** `exportFile` takes 'openFile' or 'shareFile', and always downloads anew. */
export function useWatchExport(dayCount) {
  const { language } = useFormatters();
  const files = useFiles();
  const [pendingAction, setPendingAction] = useState(null);
  const [error, setError] = useState(null);

  async function exportFile(action) {
    if (pendingAction) return;
    setPendingAction(action);
    setError(null);
    try {
      await files.removeFile(FILE_ID);
      await files[action]({
        id: FILE_ID,
        url: `/watches/export?days=${dayCount}&language=${language}`,
        name: `diligo-watch-list-${format(new Date(), 'yyyy-MM-dd')}.xlsx`,
        mimeType: MIME_TYPE,
      });
    } catch (exportError) {
      setError(exportError);
    } finally {
      setPendingAction(null);
    }
  }

  return { exportFile, pendingAction, error };
}
