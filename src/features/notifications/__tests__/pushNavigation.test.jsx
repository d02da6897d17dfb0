import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession, startSession } from '../../../store/sessionThunks';
import { sessionExpired } from '../../../store/slices/sessionSlice';
import { renderApp, TEST_USER } from '../../../testing';
import { createTestStore } from '../../../testing/testStore';

const REPORT_PUSH = { type: 'report', reportId: '7' };

/** A push service with a tap that happened before the subscription. */
function createTappedPush(data) {
  let isPending = true;
  return {
    clear: async () => {
      isPending = false;
    },
    subscribeToTaps: onTap => {
      if (isPending) onTap(data);
      return () => {};
    },
  };
}

/** Starts the app by a tap, with the stored session of an earlier run. */
async function launchByTap(data) {
  await createTestStore();
  return renderApp({
    user: null,
    routes: { 'GET /me': TEST_USER },
    push: createTappedPush(data),
  });
}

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
  const { server } = await launchByTap(REPORT_PUSH);

  await waitForRequest(server, 'GET /reports/7');
});

describe('a tap after the session has expired', () => {
  async function tapAndSignIn(user) {
    const { server, services, store } = await renderApp();
    await act(async () => store.dispatch(sessionExpired()));
    Object.assign(services.push, createTappedPush(REPORT_PUSH));
    await act(() =>
      store.dispatch(startSession({ accessToken: 'new-token', user })),
    );
    return server;
  }

  test('opens its report when the same user signs in', async () => {
    const server = await tapAndSignIn(TEST_USER);

    await waitForRequest(server, 'GET /reports/7');
  });

  test('is dropped when another user signs in', async () => {
    await tapAndSignIn({ ...TEST_USER, id: 'user-2' });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

test.each([{ type: 'unknown' }, null])(
  'a tap with the data %j stays on Home',
  async data => {
    await launchByTap(data);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  },
);

test('sign-out invalidates the device token', async () => {
  const { services, store } = await renderApp();

  await act(() => store.dispatch(endSession()));

  expect(services.push.unregister).toHaveBeenCalled();
});
