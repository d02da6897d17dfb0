import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useGetAccountQuery, useUpdateAccountMutation } from '../../../api';
import { userUpdated } from '../../../store/slices/sessionSlice';

/**
 * Refreshes the stored account, and sends the app's language to the server,
 * which writes reports and push messages in it.
 */
export function useAccountSync() {
  const dispatch = useDispatch();
  const { language } = useTranslation().i18n;
  const { data: account } = useGetAccountQuery();
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (account) dispatch(userUpdated(account));
  }, [account, dispatch]);

  useEffect(() => {
    if (account && account.language !== language) {
      updateAccount({ accountUpdate: { language } });
    }
  }, [account, language, updateAccount]);
}
