import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import {
  connectivityChanged,
  selectIsOnline,
} from './slices/connectivitySlice';

/**
 * Dispatches network and foreground changes to `store`, where RTK Query
 * refetches on reconnect. Returns the function that unsubscribes.
 */
export function subscribeToDevice(store, apiUrl) {
  // NetInfo's and Android's default probes use hosts blocked in mainland China.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health/ready`,
    reachabilityMethod: 'GET',
    // Any HTTP status proves reachability; a 5xx is a server error.
    reachabilityTest: async () => true,
  });

  return setupListeners(store.dispatch, (dispatch, actions) => {
    const unsubscribeFromNetInfo = NetInfo.addEventListener(network => {
      // Both fields are null while unknown, which counts as online.
      const isOnline =
        network.isConnected !== false && network.isInternetReachable !== false;
      if (isOnline === selectIsOnline(store.getState())) return;
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? actions.onOnline() : actions.onOffline());
    });
    const appStateSubscription = AppState.addEventListener('change', status =>
      dispatch(status === 'active' ? actions.onFocus() : actions.onFocusLost()),
    );
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  });
}
