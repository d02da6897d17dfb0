import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectAccessToken, selectUser } from '../store/slices/sessionSlice';
import { createUserStorage } from '../store/userStorage';

/** Returns JSON storage that is cleared at sign-out; see `createUserStorage`. */
export function useUserStorage() {
  const store = useStore();
  const accessToken = useSelector(selectAccessToken);
  const userId = useSelector(state => selectUser(state)?.id);
  return useMemo(
    () =>
      createUserStorage(
        userId,
        () =>
          accessToken !== null &&
          accessToken === selectAccessToken(store.getState()),
      ),
    [store, accessToken, userId],
  );
}
