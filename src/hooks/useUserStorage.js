import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectAccessToken } from '../store/slices/sessionSlice';
import { createUserStorage } from '../store/userStorage';

/** Returns JSON storage that is cleared at sign-out; see `createUserStorage`. */
export function useUserStorage() {
  const store = useStore();
  const accessToken = useSelector(selectAccessToken);
  return useMemo(
    () =>
      createUserStorage(
        () =>
          accessToken !== null &&
          accessToken === selectAccessToken(store.getState()),
      ),
    [store, accessToken],
  );
}
