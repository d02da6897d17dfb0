import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const push = {
  /**
   * Requests the notification permission and the APNs or FCM device token.
   * Resolves to `{status: 'granted', platform, token}`, `{status: 'denied'}`,
   * or `{status: 'unavailable'}` on a device without a push service.
   */
  async register() {
    try {
      if (Platform.OS === 'android') {
        // Android 13 shows the permission prompt only after a channel exists.
        await Notifications.setNotificationChannelAsync('default', {
          name: 'Diligo',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { status: 'granted', platform: type, token: data };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
