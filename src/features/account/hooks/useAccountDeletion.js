import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { showErrorToast, showToast } from '../../../components';
import { endSession } from '../../../store/sessionThunks';
import { selectIsSignedIn } from '../../../store/slices/sessionSlice';
import { accountApi } from '../api/accountApi';

export function useAccountDeletion() {
  const { t } = useTranslation('account');
  const store = useStore();
  const [sendDeletion, { isLoading }] = accountApi.useDeleteAccountMutation();

  async function deleteAccount() {
    const { error } = await sendDeletion();
    if (error && selectIsSignedIn(store.getState())) {
      showErrorToast({ message: t('deletion.failed'), error });
      return;
    }
    // A 401 can follow a deletion whose response was lost, so it clears the phone too.
    await store.dispatch(endSession());
    showToast(
      error
        ? { type: 'info', message: t('deletion.unconfirmed') }
        : { type: 'success', message: t('deletion.done') },
    );
  }

  return { deleteAccount, isDeleting: isLoading };
}
