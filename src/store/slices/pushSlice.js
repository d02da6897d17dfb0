import { createSlice } from '@reduxjs/toolkit';

export const pushSlice = createSlice({
  name: 'push',
  initialState: { status: 'undetermined' },
  reducers: {
    pushStatusRead: (state, { payload: status }) => {
      // Android offers its prompt again after a refusal, which reads as undetermined.
      const isRefused =
        status === 'undetermined' && state.status !== 'undetermined';
      state.status = isRefused ? 'denied' : status;
    },
  },
  selectors: { selectPushStatus: push => push.status },
});

export const { pushStatusRead } = pushSlice.actions;
export const { selectPushStatus } = pushSlice.selectors;
