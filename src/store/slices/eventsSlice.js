import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';

const initialState = { counters: {} };

/** Holds the last counters of the server's event stream, by topic. */
export const eventsSlice = createSlice({
  name: 'events',
  initialState,
  reducers: {
    countersChanged: (state, { payload: counters }) => ({ counters }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, () => initialState)
      .addCase(sessionEnded, () => initialState),
  selectors: { selectEventCounters: events => events.counters },
});

export const { countersChanged } = eventsSlice.actions;
export const { selectEventCounters } = eventsSlice.selectors;
