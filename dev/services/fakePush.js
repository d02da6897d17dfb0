const STATUS_KEY = 'devPushStatus';
const device = { provider: 'fcm', token: 'dev-fake-push-token' };

/**
 * In the browser's console, `localStorage.devPushStatus = 'denied'` refuses the
 * permission, and `tapPush({type: 'report', reportId})` taps a notification.
 */
export const fakePush = {
  register: async () => {
    const status = globalThis.localStorage?.getItem(STATUS_KEY) ?? 'granted';
    return status === 'granted' ? { status, device } : { status };
  },
  unregister: async () => {},
  clear: async () => {},
  subscribeToToken: () => () => {},
  subscribeToTaps: onTap => {
    globalThis.tapPush = onTap;
    return () => delete globalThis.tapPush;
  },
};
