import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession, startSession } from '../../../store/sessionThunks';
import { renderApp, TEST_USER } from '../../../testing';

const REPORT_PUSH = { type: 'report', reportId: '7' };

/** A push service whose tap happened before the app started. */
const createTappedPush = data => ({
  subscribeToTaps: onTap => {
    onTap(data);
    return () => {};
  },
});

const waitForRequest = (server, route) =>
  waitFor(() => expect(server.getRequests(route)).not.toHaveLength(0));

test('a tap on an alert opens its company', async () => {
  const { server, services } = await renderApp();
  const [onTap] = services.push.subscribeToTaps.mock.lastCall;

  await act(async () =>
    onTap({ type: 'alert', creditCode: '91330108MA2XK7LY4R' }),
  );

  await waitForRequest(server, 'GET /companies/91330108MA2XK7LY4R');
});

test('a tap that starts the app opens its report', async () => {
  const { server } = await renderApp({ push: createTappedPush(REPORT_PUSH) });

  await waitForRequest(server, 'GET /reports/7');
});

test('a tap while signed out opens its report after sign-in', async () => {
  const { server, store } = await renderApp({
    user: null,
    push: createTappedPush(REPORT_PUSH),
  });
  server.routes['GET /me'] = TEST_USER;
  expect(server.getRequests('GET /reports/7')).toHaveLength(0);

  await act(() =>
    store.dispatch(startSession({ accessToken: 'token', user: TEST_USER })),
  );

  await waitForRequest(server, 'GET /reports/7');
});

test.each([{ type: 'unknown' }, null])(
  'a tap with the data %j stays on Home',
  async data => {
    await renderApp({ push: createTappedPush(data) });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  },
);

test('sign-out invalidates the device token', async () => {
  const { services, store } = await renderApp();

  await act(() => store.dispatch(endSession()));

  expect(services.push.unregister).toHaveBeenCalled();
});
