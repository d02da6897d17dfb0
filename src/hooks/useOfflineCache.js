import { useMemo } from 'react';

import { createOfflineCache } from '../store/offlineCache';
import { useServices } from './useServices';
import { useUserStorage } from './useUserStorage';

/** Returns the current session's offline cache; see `createOfflineCache`. */
export function useOfflineCache() {
  const storage = useUserStorage();
  const { crashReporting } = useServices();
  return useMemo(
    () => createOfflineCache(storage, crashReporting.reportError),
    [storage, crashReporting],
  );
}
