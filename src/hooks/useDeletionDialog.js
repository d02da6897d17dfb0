import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../components';
import { useIsOnline } from './useIsOnline';

/**
 * Deletes an item, which has a `companyName`, after a confirmation. Pass
 * `dialogProps` to a ConfirmDialog. The texts are `deletion.*` in `namespace`.
 * `deleteItem` resolves to a mutation's result; a 404 counts as success.
 */
export function useDeletionDialog({ namespace, deleteItem, onDeleted }) {
  const { t } = useTranslation(namespace);
  const isOnline = useIsOnline();
  // `item` outlives `isVisible`, so the text remains during the fade-out.
  const [item, setItem] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function requestDeletion(selectedItem) {
    if (!isOnline) {
      showToast({ type: 'info', message: t('deletion.offline') });
      return;
    }
    setItem(selectedItem);
    setIsVisible(true);
  }

  async function confirmDeletion() {
    setIsDeleting(true);
    const { error } = await deleteItem(item);
    setIsDeleting(false);
    setIsVisible(false);
    if (error && error.status !== 404) {
      showErrorToast({ message: t('deletion.failed'), error, namespace });
      return;
    }
    showToast({ type: 'success', message: t('deletion.done') });
    await onDeleted(item);
  }

  return {
    requestDeletion,
    dialogProps: {
      visible: isVisible,
      destructive: true,
      disabled: !isOnline,
      loading: isDeleting,
      title: t('deletion.title'),
      message: isOnline
        ? t('deletion.message', { name: item?.companyName })
        : t('deletion.offline'),
      confirmLabel: t('common:actions.delete'),
      onConfirm: confirmDeletion,
      onCancel: () => setIsVisible(false),
    },
  };
}
