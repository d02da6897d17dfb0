import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showToast } from '../../../components';
import { useFiles } from '../../../hooks/useFiles';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOfflineCache } from '../../../hooks/useOfflineCache';
import { useServices } from '../../../hooks/useServices';
import { getCacheKey } from '../../../store/offlineCache';
import { removeReportFromList, reportsApi } from '../api/reportsApi';
import { showError } from '../utils/showError';

/**
 * Deletes a report, its downloaded file and its cached detail after a
 * confirmation. Pass `dialogProps` to a ConfirmDialog.
 */
export function useReportDeletion(onDeleted) {
  const { t } = useTranslation('reports');
  const dispatch = useDispatch();
  const cache = useOfflineCache();
  const files = useFiles();
  const isOnline = useIsOnline();
  const { crashReporting } = useServices();
  const [deleteReport, { isLoading }] = reportsApi.useDeleteReportMutation();
  // `report` outlives `isVisible`, so the text remains during the fade-out.
  const [report, setReport] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  function requestDeletion(selectedReport) {
    if (!isOnline) {
      showToast({ type: 'info', message: t('deletion.offline') });
      return;
    }
    setReport(selectedReport);
    setIsVisible(true);
  }

  async function confirmDeletion() {
    const argument = { reportId: report.id };
    const { error } = await deleteReport(argument);
    setIsVisible(false);
    if (error && error.code !== 'report_not_found') {
      showError(t('deletion.failed'), error);
      return;
    }
    dispatch(removeReportFromList(report.id));
    onDeleted?.();
    showToast({ type: 'success', message: t('deletion.done') });
    await cache.remove(getCacheKey(reportsApi.endpoints.getReport, argument));
    await files.removeFile(report.id).catch(crashReporting.reportError);
  }

  return {
    requestDeletion,
    dialogProps: {
      visible: isVisible,
      destructive: true,
      loading: isLoading,
      title: t('deletion.title'),
      message: t('deletion.message', { name: report?.companyName }),
      confirmLabel: t('common:actions.delete'),
      onConfirm: confirmDeletion,
      onCancel: () => setIsVisible(false),
    },
  };
}
