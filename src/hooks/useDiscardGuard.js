import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Blocks leaving the screen while `hasUnsavedChanges`. Returns the props of the
 * ConfirmDialog that asks whether to discard them.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  return {
    visible: blockedAction !== null,
    destructive: true,
    title: t('discard.title'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    onCancel: () => setBlockedAction(null),
    onConfirm: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
