import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from '../push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('returns the device token when permission is granted', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'device-token',
  });

  expect(await push.register()).toEqual({
    status: 'granted',
    device: {
      provider: Platform.select({ ios: 'apns', android: 'fcm' }),
      token: 'device-token',
    },
  });
});

test('returns denied when permission is refused', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await push.register()).toEqual({ status: 'denied' });
});

test('returns unavailable without a push service', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('no service'),
  );

  expect(await push.register()).toEqual({ status: 'unavailable' });
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])(
  'reads canAskAgain %s as %s without a prompt',
  async (canAskAgain, status) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain,
    });

    expect(await push.register({ shouldPrompt: false })).toEqual({ status });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  },
);

if (Platform.OS === 'android') {
  test('creates the Android channel before the prompt', async () => {
    await push.register();

    const getCallOrder = ({ mock }) => mock.invocationCallOrder[0];
    expect(
      getCallOrder(Notifications.setNotificationChannelAsync),
    ).toBeLessThan(getCallOrder(Notifications.requestPermissionsAsync));
  });
}

test('consumes the tap that started the app', () => {
  const data = { type: 'report', reportId: '1' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const onTap = jest.fn();

  push.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('clear drops a pending tap', async () => {
  await push.clear();

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('clear removes the delivered notifications', async () => {
  await push.clear();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('unregister resolves without a push service', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('no service'),
  );

  await expect(push.unregister()).resolves.toBeUndefined();
});
