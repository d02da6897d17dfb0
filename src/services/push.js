import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The `defaultChannel` of the expo-notifications plugin in app.json.
const ANDROID_CHANNEL_ID = 'default';
const PROVIDERS = { ios: 'apns', android: 'fcm' };

const toDevice = ({ type, data }) => ({
  provider: PROVIDERS[type],
  token: data,
});

async function getPermissionStatus(shouldPrompt) {
  if (Platform.OS === 'android') {
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Diligo',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await (shouldPrompt
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  if (granted) return 'granted';
  return canAskAgain && !shouldPrompt ? 'undetermined' : 'denied';
}

export const push = {
  /**
   * Requests the notification permission, or only reads it if `shouldPrompt`
   * is false. Resolves to `{status: 'granted', device: {provider, token}}`, or
   * to a `status` of 'denied', 'undetermined' or 'unavailable' (no push service).
   */
  async register({ shouldPrompt = true } = {}) {
    try {
      const status = await getPermissionStatus(shouldPrompt);
      if (status !== 'granted') return { status };
      const device = toDevice(await Notifications.getDevicePushTokenAsync());
      return { status, device };
    } catch {
      return { status: 'unavailable' };
    }
  },

  /** Invalidates the device token. */
  async unregister() {
    // Invalidation fails offline and on a device without a push service.
    await Notifications.unregisterForNotificationsAsync().catch(() => {});
  },

  /** Removes the delivered notifications and a tap that has not been handled. */
  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Calls `onChange({provider, token})`. Returns the function that unsubscribes. */
  subscribeToToken(onChange) {
    const subscription = Notifications.addPushTokenListener(token =>
      onChange(toDevice(token)),
    );
    return () => subscription.remove();
  },

  /**
   * Shows pushes in the foreground too, and calls `onTap(data)` for each tapped
   * one, including a tap before this call. Returns the function that unsubscribes.
   */
  subscribeToTaps(onTap) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }

    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  },
};
