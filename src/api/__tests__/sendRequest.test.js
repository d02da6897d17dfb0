import { endSession, startSession } from '../../store/sessionThunks';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { createErrorResponse, simulateTimeout } from '../../testing/fakeServer';
import { createTestStore, TEST_USER } from '../../testing/testStore';
import { downloadFile } from '../downloadFile';
import { createHttpClient } from '../httpClient';
import { sendRequest } from '../sendRequest';

const FILE = { id: '1', url: '/reports/1/file', name: 'report.pdf' };

const requestUrl = (store, url) =>
  store.dispatch((dispatch, getState, extra) =>
    sendRequest({ url }, { dispatch, getState, extra }),
  );

test('sends the token and the language', async () => {
  const { store, server } = await createTestStore({ language: 'zh' });
  await requestUrl(store, '/me');

  expect(server.getRequests('GET /me')[0].headers).toMatchObject({
    Authorization: 'Bearer test-token',
    'Accept-Language': 'zh',
  });
});

test('forbids the HTTP cache to store a response', async () => {
  const { store, server } = await createTestStore();
  await requestUrl(store, '/me');

  expect(server.getRequests('GET /me')[0].headers).toMatchObject({
    'Cache-Control': 'no-store',
  });
});

test('a request times out after 8 s', () => {
  const client = createHttpClient({ apiUrl: 'https://api.example.test' });

  expect(client.defaults.timeout).toBe(8000);
});

test('serializes an array as repeated keys', () => {
  const client = createHttpClient({ apiUrl: 'https://api.example.test' });

  expect(client.getUri({ url: '/items', params: { group: ['a', 'b'] } })).toBe(
    'https://api.example.test/items?group=a&group=b',
  );
});

test.each([
  [createErrorResponse(429, 'daily_limit_reached'), 429, 'daily_limit_reached'],
  [simulateTimeout, null, 'timeout'],
])('returns failure %# as {status, code}', async (response, status, code) => {
  const { store } = await createTestStore({ routes: { 'GET /me': response } });

  expect(await requestUrl(store, '/me')).toEqual({ error: { status, code } });
});

test.each([
  ['/companies/91230199744190927K', /^GET \/companies\/\{\w+\}$/],
  ['/unlisted/91230199744190927K', /^GET \(unknown route\)$/],
])('reports a failure of %s without its values', async (url, expectedRoute) => {
  const { store, services } = await createTestStore();
  await requestUrl(store, url);

  expect(services.crashReporting.reportApiFailure).toHaveBeenCalledWith({
    route: expect.stringMatching(expectedRoute),
    status: 404,
    code: 'not_found',
  });
});

test("ignores a 401 that answers an earlier session's request", async () => {
  const { store, server } = await createTestStore();
  server.routes['GET /me'] = async () => {
    await store.dispatch(
      startSession({ accessToken: 'new-token', user: TEST_USER }),
    );
    return createErrorResponse(401, 'invalid_token');
  };
  await requestUrl(store, '/me');

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('downloads a file once', async () => {
  const { store, server } = await createTestStore({
    routes: { 'GET /reports/1/file': new ArrayBuffer(4) },
  });
  await store.dispatch(downloadFile(FILE));
  await store.dispatch(downloadFile(FILE));

  expect(server.getRequests('GET /reports/1/file')).toHaveLength(1);
});

test('does not save a download that finishes after sign-out', async () => {
  const { store, server, services } = await createTestStore();
  server.routes['GET /reports/1/file'] = async () => {
    await store.dispatch(endSession());
    return new ArrayBuffer(4);
  };

  await expect(store.dispatch(downloadFile(FILE))).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(services.files.save).not.toHaveBeenCalled();
});
