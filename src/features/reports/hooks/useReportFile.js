import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFiles } from '../../../hooks/useFiles';
import { showError } from '../utils/showError';

const MIME_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

/** Opens or shares `report` in `format`. `pendingAction` is 'open', 'share' or null. */
export function useReportFile(report, format = 'pdf') {
  const { t } = useTranslation('reports');
  const files = useFiles();
  const [pendingAction, setPendingAction] = useState(null);

  async function runAction(action, handleFile) {
    if (pendingAction) return;
    setPendingAction(action);
    try {
      await handleFile({
        id: report.id,
        url:
          format === 'pdf'
            ? report.fileUrl
            : `${report.fileUrl}?format=${format}`,
        name: report.fileName.replace(/pdf$/, format),
        mimeType: MIME_TYPES[format],
      });
    } catch (error) {
      showError(t(`file.${action}Failed`), error);
    } finally {
      setPendingAction(null);
    }
  }

  return {
    pendingAction,
    openFile: () => runAction('open', files.openFile),
    shareFile: () => runAction('share', files.shareFile),
  };
}
