import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import {
  pushStatusRead,
  selectPushStatus,
} from '../../../store/slices/pushSlice';

async function requestPermissionOnce(dispatch, getState, { services }) {
  if (selectPushStatus(getState()) !== 'undetermined') return;
  const { status } = await services.push.register();
  dispatch(pushStatusRead(status));
}

/** Returns a function that shows the system's prompt, unless the user has answered it. */
export function useRequestPushPermission() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(requestPermissionOnce), [dispatch]);
}
