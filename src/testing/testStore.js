import { baseApi } from '../api/baseApi';
import { createStore } from '../store';
import { startSession } from '../store/sessionThunks';
import { networkChanged } from '../store/slices/connectivitySlice';
import { languageSelected } from '../store/slices/preferencesSlice';
import { createFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { createMonitoringRoutes } from './monitoringFixtures';

export const TEST_USER = {
  id: 'user-1',
  email: 'officer@example.com',
  phone: null,
  displayName: null,
  reportEmail: 'officer@example.com',
  language: 'en',
  createdAt: '2026-01-05T02:00:00Z',
};

const stores = [];

// Resetting the API state cancels its polling and cache expiry timers.
afterEach(() => {
  for (const store of stores.splice(0)) {
    store.dispatch(baseApi.util.resetApiState());
  }
});

/**
 * Creates the app's store on a fake server with `routes`. A null `user` keeps
 * the stored session, which is signed out at the start of each test.
 * `push` overrides functions of the push service.
 */
export async function createTestStore({
  routes,
  user = TEST_USER,
  isOnline = true,
  language = 'en',
  push,
} = {}) {
  const server = createFakeServer({
    // Never responds, so that no test's failed request is repeated by a timer.
    'GET /health/ready': () => new Promise(() => {}),
    'GET /me': user,
    'PATCH /me': ({ body }) => ({ ...user, ...body }),
    ...createMonitoringRoutes(),
    ...routes,
  });
  server.isReachable = isOnline;
  const services = createFakeServices(server.adapter, push);

  const store = await createStore(services);
  stores.push(store);
  store.dispatch(languageSelected(language));
  store.dispatch(networkChanged(isOnline));
  if (user) {
    await store.dispatch(startSession({ accessToken: 'test-token', user }));
    services.files.clear.mockClear();
    services.push.clear.mockClear();
  }
  return { server, services, store };
}
