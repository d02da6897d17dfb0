import { createSlice } from '@reduxjs/toolkit';

const initialState = { accessToken: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload: { accessToken, user } }) => ({
      accessToken,
      user,
    }),
    // `user` remains, so that the next sign-in can detect a change of account.
    sessionExpired: state => ({ ...state, accessToken: null }),
    sessionEnded: () => initialState,
    userUpdated: (state, { payload: user }) => ({ ...state, user }),
  },
  selectors: {
    selectAccessToken: session => session.accessToken,
    selectIsSignedIn: session => session.accessToken !== null,
    selectUser: session => session.user,
  },
});

export const { sessionStarted, sessionExpired, sessionEnded, userUpdated } =
  sessionSlice.actions;
export const { selectAccessToken, selectIsSignedIn, selectUser } =
  sessionSlice.selectors;
