import { useSelector } from 'react-redux';

import { selectUser } from '../store/slices/sessionSlice';

/** Returns the stored account, which is also available offline. */
export function useCurrentUser() {
  return useSelector(selectUser);
}
