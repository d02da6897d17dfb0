import { addListener } from '@reduxjs/toolkit';

import {
  selectIsServerReady,
  serverStatusChanged,
} from './slices/connectivitySlice';

const CHECK_TIMEOUT_MS = 15_000;
const CHECK_INTERVAL_MS = 5000;
// Limits the rate at which a request that always fails is repeated.
const RETRY_DELAY_MS = 15_000;

async function fetchServerStatus(dispatch, getState, { httpClient }) {
  try {
    await httpClient.get('/health/ready', {
      timeout: CHECK_TIMEOUT_MS,
      validateStatus: status => status < 500,
    });
    return 'ready';
  } catch (error) {
    return error.response ? 'degraded' : 'unreachable';
  }
}

async function waitForServer({ dispatch, delay, pause }) {
  let status = await pause(dispatch(fetchServerStatus));
  if (status === 'ready') await delay(RETRY_DELAY_MS);
  while (status !== 'ready') {
    dispatch(serverStatusChanged(status));
    await delay(CHECK_INTERVAL_MS);
    status = await pause(dispatch(fetchServerStatus));
  }
  dispatch(serverStatusChanged('ready'));
}

/**
 * After `outageSuspected`, polls the health check until the server is ready or
 * the network changes. Returns the function that stops the monitor.
 */
export function startServerMonitor(store) {
  const unsubscribe = store.dispatch(
    addListener({
      predicate: (action, state, previousState) =>
        selectIsServerReady(state) !== selectIsServerReady(previousState),
      effect: async (action, listenerApi) => {
        listenerApi.cancelActiveListeners();
        if (selectIsServerReady(listenerApi.getState())) return;
        await waitForServer(listenerApi);
      },
    }),
  );
  return () => unsubscribe({ cancelActive: true });
}
