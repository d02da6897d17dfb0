import * as Sentry from '@sentry/react-native';

import { createPhoneServices } from '../phoneServices';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-webview', () => ({}));

const SETTINGS = {
  apiUrl: 'https://api.example.test/',
  sentryDsn: 'https://key@sentry.example.test/1',
};

test('refuses to start without an API address', () => {
  expect(() => createPhoneServices({})).toThrow('EXPO_PUBLIC_API_URL');
});

test('removes the trailing slash of the API address', () => {
  expect(createPhoneServices(SETTINGS).apiUrl).toBe('https://api.example.test');
});

test('initializes Sentry', () => {
  createPhoneServices(SETTINGS);

  expect(Sentry.init).toHaveBeenLastCalledWith(
    expect.objectContaining({ dsn: SETTINGS.sentryDsn, enabled: true }),
  );
});

test('billing has no entitlements', async () => {
  const { billing } = createPhoneServices(SETTINGS);

  expect(await billing.getEntitlements()).toEqual([]);
});
