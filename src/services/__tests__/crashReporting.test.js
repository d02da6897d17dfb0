import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from '../crashReporting';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
}));

const DSN = 'https://key@sentry.example.test/1';

test('records no breadcrumbs or default personal data', () => {
  startCrashReporting(DSN);

  expect(Sentry.init).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
});

test('is disabled without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.init).toHaveBeenLastCalledWith(
    expect.objectContaining({ enabled: false }),
  );
});

test.each([
  ['user-1', { id: 'user-1' }],
  [null, null],
])('identifies the user by the id %s only', (userId, expectedUser) => {
  startCrashReporting(DSN).setUserId(userId);

  expect(Sentry.setUser).toHaveBeenLastCalledWith(expectedUser);
});
