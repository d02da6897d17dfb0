import { createSlice } from '@reduxjs/toolkit';

/**
 * `isConnected` is the device's network. `serverStatus` leaves 'ready' when a
 * request fails, and is 'unreachable' if the health check has no response either.
 */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isConnected: true, serverStatus: 'ready' },
  reducers: {
    networkChanged: (state, { payload: isConnected }) =>
      isConnected === state.isConnected
        ? state
        : { isConnected, serverStatus: 'ready' },
    outageSuspected: state => {
      if (state.isConnected && state.serverStatus === 'ready') {
        state.serverStatus = 'degraded';
      }
    },
    serverStatusChanged: (state, { payload: serverStatus }) => {
      state.serverStatus = serverStatus;
    },
  },
  selectors: {
    selectIsConnected: ({ isConnected }) => isConnected,
    selectIsOnline: ({ isConnected, serverStatus }) =>
      isConnected && serverStatus !== 'unreachable',
    selectIsServerReady: ({ serverStatus }) => serverStatus === 'ready',
  },
});

export const { networkChanged, outageSuspected, serverStatusChanged } =
  connectivitySlice.actions;
export const { selectIsConnected, selectIsOnline, selectIsServerReady } =
  connectivitySlice.selectors;
