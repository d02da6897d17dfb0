import * as Notifications from 'expo-notifications';

import { push } from '../push';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

test('returns the device token when permission is granted', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: 'ios',
    data: 'device-token',
  });

  expect(await push.register()).toEqual({
    status: 'granted',
    platform: 'ios',
    token: 'device-token',
  });
});

test('returns denied when permission is refused', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await push.register()).toEqual({ status: 'denied' });
});

test('returns unavailable without a push service', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('no service'),
  );

  expect(await push.register()).toEqual({ status: 'unavailable' });
});
