import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useRegisterPushTokenMutation } from '../../../api';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import {
  pushStatusRead,
  selectPushStatus,
} from '../../../store/slices/pushSlice';

/**
 * Keeps the permission status and the server's copy of the device token current.
 * Both are repeated on each foreground and reconnect, which retries a failure.
 */
export function usePushRegistration() {
  const dispatch = useDispatch();
  const { push } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isGranted = useSelector(selectPushStatus) === 'granted';
  const [{ provider, token }, setDevice] = useState({});
  const [registerPushToken] = useRegisterPushTokenMutation();

  useEffect(() => push.subscribeToToken(setDevice), [push]);

  useEffect(() => {
    if (!isForeground) return;
    push.register({ shouldPrompt: false }).then(({ status, device }) => {
      dispatch(pushStatusRead(status));
      if (device) setDevice(device);
    });
  }, [dispatch, isForeground, isGranted, isOnline, push]);

  useEffect(() => {
    if (token && isForeground && isOnline) {
      registerPushToken({ pushTokenRequest: { provider, token } });
    }
  }, [isForeground, isOnline, provider, registerPushToken, token]);
}
