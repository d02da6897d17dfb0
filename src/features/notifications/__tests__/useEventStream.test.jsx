import { act, screen, waitFor } from '@testing-library/react-native';

import { useEventStream } from '..';
import { useListReportsQuery, useListWatchesQuery } from '../../../api';
import { endSession } from '../../../store/sessionThunks';
import { selectIsSignedIn } from '../../../store/slices/sessionSlice';
import { renderScreen } from '../../../testing';
import { setAppState } from '../../../testing/appState';

function StreamScreen() {
  useEventStream();
  useListReportsQuery({});
  useListWatchesQuery();
  return null;
}

const routes = { 'GET /reports': { items: [] }, 'GET /watches': { items: [] } };

async function renderStream(options) {
  const app = await renderScreen(StreamScreen, { routes, ...options });
  const getSocket = () =>
    app.services.createWebSocket.mock.results.at(-1).value;
  return {
    ...app,
    getSocket,
    sendCounters: counters =>
      act(async () =>
        getSocket().onmessage({ data: JSON.stringify({ counters }) }),
      ),
    countRequests: () =>
      Object.keys(routes).map(route => app.server.getRequests(route).length),
  };
}

test('sends the token in the first message and not in the URL', async () => {
  const { services, getSocket } = await renderStream();

  getSocket().onopen();

  expect(services.createWebSocket).toHaveBeenCalledWith(
    'wss://api.example.test/events',
  );
  expect(getSocket().send).toHaveBeenCalledWith('{"accessToken":"test-token"}');
});

test.each([
  [{ reports: 1, alerts: 0 }, [2, 1]],
  [{ reports: 0, alerts: 1 }, [1, 2]],
])(
  'refetches only the changed topic of %j, once',
  async (counters, expectedCounts) => {
    const { sendCounters, countRequests } = await renderStream();

    await sendCounters(counters);
    await sendCounters(counters);

    await waitFor(() => expect(countRequests()).toEqual(expectedCounts));
  },
);

test('refetches only the topics that changed since the last run', async () => {
  const firstRun = await renderStream();
  await firstRun.sendCounters({ reports: 4, alerts: 2 });
  await screen.unmountAsync();
  const { sendCounters, countRequests } = await renderStream({ user: null });

  await sendCounters({ reports: 4, alerts: 3 });

  await waitFor(() => expect(countRequests()).toEqual([1, 2]));
});

test('disconnects in the background and catches up afterwards', async () => {
  const { getSocket, sendCounters, countRequests } = await renderStream();
  await sendCounters({ reports: 0, alerts: 0 });

  await setAppState('background');
  expect(getSocket().close).toHaveBeenCalled();
  await setAppState('active');
  await sendCounters({ reports: 0, alerts: 3 });

  await waitFor(() => expect(countRequests()).toEqual([1, 2]));
});

test('reconnects when the network returns', async () => {
  const { services, setOnline } = await renderStream();

  await setOnline(false);
  await setOnline(true);

  expect(services.createWebSocket).toHaveBeenCalledTimes(2);
});

test('stops at sign-out', async () => {
  const { getSocket, store } = await renderStream();

  await act(() => store.dispatch(endSession()));

  expect(getSocket().close).toHaveBeenCalled();
});

test('ends the session when the token is revoked', async () => {
  const { getSocket, store } = await renderStream();

  await act(async () => getSocket().onclose({ code: 4401 }));

  expect(selectIsSignedIn(store.getState())).toBe(false);
});
