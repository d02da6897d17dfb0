import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useSignOutMutation } from '../../../api';
import { ConfirmDialog, ListRow } from '../../../components';
import { endSession } from '../../../store/sessionThunks';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [revokeToken, { isLoading }] = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function signOut() {
    // The token and the local data are deleted even when revocation fails.
    await revokeToken();
    await dispatch(endSession());
  }

  return (
    <>
      <ListRow
        destructive
        icon={LogOut}
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        loading={isLoading}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
