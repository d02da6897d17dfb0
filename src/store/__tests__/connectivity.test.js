import NetInfo from '@react-native-community/netinfo';

import { api } from '../../api';
import { setAppState } from '../../testing/appState';
import { createErrorResponse, simulateTimeout } from '../../testing/fakeServer';
import { createTestStore, TEST_USER } from '../../testing/testStore';
import { subscribeToDevice } from '../deviceListeners';
import { startServerMonitor } from '../serverMonitor';
import { selectIsOnline } from '../slices/connectivitySlice';

const UNAVAILABLE = createErrorResponse(503, 'database_unavailable');
const READY_ROUTES = { 'GET /health/ready': {}, 'GET /me': TEST_USER };

let store;
let server;
let stopCallbacks;

beforeEach(async () => {
  ({ store, server } = await createTestStore({ routes: READY_ROUTES }));
  jest.useFakeTimers();
  stopCallbacks = [subscribeToDevice(store), startServerMonitor(store)];
});

afterEach(() => {
  stopCallbacks.forEach(stop => stop());
  jest.useRealTimers();
});

const advanceSeconds = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);
const isOnline = () => selectIsOnline(store.getState());
const getAccount = () =>
  api.endpoints.getAccount.select()(store.getState()).data;

async function subscribeToAccount() {
  store.dispatch(api.endpoints.getAccount.initiate());
  await advanceSeconds(0);
}

function emitNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

describe('the network', () => {
  test('is offline without a connection', () => {
    emitNetworkState({ isConnected: false });

    expect(isOnline()).toBe(false);
  });

  test('is online while the connection is unknown', () => {
    emitNetworkState({ isConnected: null });

    expect(isOnline()).toBe(true);
  });

  test("is online although Android's probe of Google fails", () => {
    emitNetworkState({ isConnected: true, isInternetReachable: false });

    expect(isOnline()).toBe(true);
  });

  test('is polled only while disconnected', async () => {
    NetInfo.refresh.mockClear();
    emitNetworkState({ isConnected: false });
    await advanceSeconds(10);
    emitNetworkState({ isConnected: true });
    await advanceSeconds(10);

    expect(NetInfo.refresh).toHaveBeenCalledTimes(2);
  });

  test('is read again in the foreground', async () => {
    NetInfo.refresh.mockClear();
    await setAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });
});

describe('a server without a response', () => {
  beforeEach(async () => {
    server.isReachable = false;
    await subscribeToAccount();
  });

  test('puts the app offline', () => {
    expect(isOnline()).toBe(false);
  });

  test('puts the app online when it returns', async () => {
    await advanceSeconds(60);
    server.isReachable = true;
    await advanceSeconds(5);

    expect(isOnline()).toBe(true);
  });

  test('receives the failed query again when it returns', async () => {
    server.isReachable = true;
    await advanceSeconds(5);

    expect(getAccount()).toEqual(TEST_USER);
  });

  test('is tried at once after a change of network', async () => {
    emitNetworkState({ isConnected: false });
    server.isReachable = true;
    emitNetworkState({ isConnected: true });
    await advanceSeconds(0);

    expect(getAccount()).toEqual(TEST_USER);
  });
});

describe('a server that responds with 503', () => {
  beforeEach(async () => {
    server.routes['GET /health/ready'] = UNAVAILABLE;
    server.routes['GET /me'] = UNAVAILABLE;
    await subscribeToAccount();
  });

  test('leaves the app online', () => {
    expect(isOnline()).toBe(true);
  });

  test('receives no repeated query', async () => {
    await advanceSeconds(60);

    expect(server.getRequests('GET /me')).toHaveLength(1);
  });

  test('receives the failed query again when it is ready', async () => {
    Object.assign(server.routes, READY_ROUTES);
    await advanceSeconds(5);

    expect(getAccount()).toEqual(TEST_USER);
  });
});

describe('a ready server', () => {
  test('receives a query that times out again every 15 s', async () => {
    server.routes['GET /me'] = simulateTimeout;
    await subscribeToAccount();
    await advanceSeconds(40);

    expect(server.getRequests('GET /me')).toHaveLength(3);
  });

  test.each([
    ['a success', TEST_USER],
    ['a 404', createErrorResponse(404, 'not_found')],
    ['a 500', createErrorResponse(500, 'internal_error')],
  ])('receives no health check after %s', async (name, response) => {
    server.routes['GET /me'] = response;
    await subscribeToAccount();
    await advanceSeconds(60);

    expect(server.getRequests('GET /health/ready')).toHaveLength(0);
  });
});
