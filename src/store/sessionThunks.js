import {
  selectUser,
  sessionEnded,
  sessionStarted,
} from './slices/sessionSlice';
import { clearUserStorage } from './userStorage';

function clearUserData({ crashReporting, files, push }) {
  return Promise.all([
    clearUserStorage().catch(crashReporting.reportError),
    files.clear().catch(crashReporting.reportError),
    push.clear().catch(crashReporting.reportError),
  ]);
}

/** Signs in with `{accessToken, user}`, after clearing another user's data. */
export const startSession =
  session =>
  async (dispatch, getState, { services }) => {
    if (selectUser(getState())?.id !== session.user.id) {
      await clearUserData(services);
    }
    dispatch(sessionStarted(session));
  };

/** Signs out on this device and deletes the user's local data. */
export const endSession =
  () =>
  async (dispatch, getState, { services }) => {
    dispatch(sessionEnded());
    // Also stops pushes when the request that revokes the session has failed.
    services.push.unregister();
    await clearUserData(services);
  };
