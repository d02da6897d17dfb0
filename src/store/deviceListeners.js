import NetInfo from '@react-native-community/netinfo';
import { addListener } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import {
  networkChanged,
  selectIsConnected,
  selectIsServerReady,
} from './slices/connectivitySlice';

const REFRESH_INTERVAL_MS = 5000;

const selectIsAvailable = state =>
  selectIsConnected(state) && selectIsServerReady(state);

function subscribeToNetwork(dispatch) {
  // `isInternetReachable` is unused: NetInfo's probe and Android's own, whose
  // result NetInfo always forwards, use hosts blocked in mainland China.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let refreshTimer;
  const unsubscribe = NetInfo.addEventListener(network => {
    // `isConnected` is null while unknown.
    const isConnected = network.isConnected !== false;
    dispatch(networkChanged(isConnected));
    clearInterval(refreshTimer);
    // Without polling, one missed event would leave the app offline.
    if (!isConnected) {
      refreshTimer = setInterval(NetInfo.refresh, REFRESH_INTERVAL_MS);
    }
  });
  return () => {
    clearInterval(refreshTimer);
    unsubscribe();
  };
}

/**
 * Dispatches network and foreground changes to `store`. RTK Query refetches
 * when the network or the server returns. Returns the function that unsubscribes.
 */
export function subscribeToDevice(store) {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    const unsubscribeFromAvailability = dispatch(
      addListener({
        predicate: (action, state, previousState) =>
          selectIsAvailable(state) !== selectIsAvailable(previousState),
        effect: (action, { getState }) => {
          const isAvailable = selectIsAvailable(getState());
          dispatch(isAvailable ? actions.onOnline() : actions.onOffline());
        },
      }),
    );
    const unsubscribeFromNetwork = subscribeToNetwork(dispatch);
    const appStateSubscription = AppState.addEventListener('change', status => {
      dispatch(status === 'active' ? actions.onFocus() : actions.onFocusLost());
      // iOS delivers no network change to an app in the background.
      if (status === 'active') NetInfo.refresh();
    });
    return () => {
      unsubscribeFromAvailability();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}
