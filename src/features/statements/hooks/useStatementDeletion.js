import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOfflineCache } from '../../../hooks/useOfflineCache';
import { useUserStorage } from '../../../hooks/useUserStorage';
import { getCacheKey } from '../../../store/offlineCache';
import { statementsApi } from '../api/statementsApi';
import { getDraftKey } from '../utils/draft';
import { showError } from '../utils/showError';

/** Deletes a statement and its local copies. Pass `dialogProps` to a ConfirmDialog. */
export function useStatementDeletion() {
  const { t } = useTranslation('statements');
  const cache = useOfflineCache();
  const storage = useUserStorage();
  const isOnline = useIsOnline();
  const [deleteStatement, { isLoading }] =
    statementsApi.useDeleteStatementMutation();
  const [{ statement, isVisible }, setDialog] = useState({ isVisible: false });
  const closeDialog = () => setDialog({ statement, isVisible: false });

  async function confirmDeletion() {
    const argument = { statementId: statement.id };
    const { error } = await deleteStatement(argument);
    closeDialog();
    if (error && error.status !== 404) {
      showError(t('deletion.failed'), error);
      return;
    }
    showToast({ type: 'success', message: t('deletion.done') });
    await cache.remove(
      getCacheKey(statementsApi.endpoints.getStatement, argument),
    );
    await storage.removeItem(getDraftKey(statement.id));
  }

  return {
    requestDeletion: selectedStatement =>
      isOnline
        ? setDialog({ statement: selectedStatement, isVisible: true })
        : showToast({ type: 'info', message: t('deletion.offline') }),
    dialogProps: {
      visible: isVisible,
      title: t('deletion.title'),
      message: t('deletion.message', { name: statement?.companyName }),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
      loading: isLoading,
      onCancel: closeDialog,
      onConfirm: confirmDeletion,
    },
  };
}
