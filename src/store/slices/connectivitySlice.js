import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged: (state, { payload: isOnline }) => ({ isOnline }),
  },
  selectors: { selectIsOnline: connectivity => connectivity.isOnline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
