import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { accountApi } from '../api/accountApi';

/**
 * Returns the cached query with `notifyPrefs`, which includes unsaved changes,
 * and `setEnabled(keys, isEnabled)`. Requests are sent one at a time, so that
 * the server applies changes in the order of the taps.
 */
export function useNotificationSettings() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const query = useCachedQuery(accountApi.endpoints.getNotificationSettings);
  const [updateSettings] = accountApi.useUpdateNotificationSettingsMutation();
  const [pendingChanges, setPendingChanges] = useState([]);
  const queueRef = useRef(Promise.resolve());

  async function saveChange(notifyPrefs) {
    const { data, error } = await updateSettings({
      notificationSettings: { notifyPrefs },
    });
    if (error) {
      showErrorToast({ message: t('notifications.notSaved'), error });
    } else {
      await dispatch(
        accountApi.util.upsertQueryData(
          'getNotificationSettings',
          undefined,
          data,
        ),
      );
    }
    setPendingChanges(changes => changes.slice(1));
  }

  function setEnabled(keys, isEnabled) {
    const change = Object.fromEntries(keys.map(key => [key, isEnabled]));
    setPendingChanges(changes => [...changes, change]);
    queueRef.current = queueRef.current.then(() => saveChange(change));
  }

  return {
    ...query,
    notifyPrefs:
      query.data &&
      Object.assign({}, query.data.notifyPrefs, ...pendingChanges),
    setEnabled,
  };
}
