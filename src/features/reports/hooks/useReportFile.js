import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components';
import { useFiles } from '../../../hooks/useFiles';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';

const MIME_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

function describeFile({ id, fileUrl, fileName }, format) {
  return {
    id,
    url: format === 'pdf' ? fileUrl : `${fileUrl}?format=${format}`,
    name: fileName.replace(/pdf$/, format),
    mimeType: MIME_TYPES[format],
  };
}

/** Returns true while online, and offline when `file` is already on the phone. */
function useIsFileAvailable(file) {
  const isOnline = useIsOnline();
  const { files } = useServices();
  const [isDownloaded, setIsDownloaded] = useState(false);

  useEffect(() => {
    if (!isOnline) files.exists(file).then(setIsDownloaded);
  }, [file, files, isOnline]);

  return isOnline || isDownloaded;
}

/** Opens or shares the file of a ready `report` in `format`. */
export function useReportFile(report, format = 'pdf') {
  const { t } = useTranslation('reports');
  const files = useFiles();
  const file = useMemo(() => describeFile(report, format), [report, format]);
  const isAvailable = useIsFileAvailable(file);
  const [isPending, setIsPending] = useState(false);

  async function runAction(handleFile, failureMessage) {
    if (isPending) return;
    setIsPending(true);
    try {
      await handleFile(file);
    } catch (error) {
      showErrorToast({ message: failureMessage, error, namespace: 'reports' });
    }
    setIsPending(false);
  }

  return {
    isAvailable,
    isPending,
    openFile: () => runAction(files.openFile, t('file.openFailed')),
    shareFile: () => runAction(files.shareFile, t('file.shareFailed')),
  };
}
