import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFiles } from '../../../hooks/useFiles';
import { showError } from '../utils/showError';

/** Opens or shares the PDF of `report`. `pendingAction` is 'open', 'share' or null. */
export function useReportFile(report) {
  const { t } = useTranslation('reports');
  const files = useFiles();
  const [pendingAction, setPendingAction] = useState(null);

  async function runAction(action, handleFile) {
    if (pendingAction) return;
    setPendingAction(action);
    try {
      await handleFile({
        id: report.id,
        url: report.fileUrl,
        name: report.fileName,
        mimeType: 'application/pdf',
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
