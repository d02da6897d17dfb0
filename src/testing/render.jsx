import NetInfo from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';

import { baseApi } from '../api/baseApi';
import { AppProviders } from '../navigation/AppProviders';
import { createStore } from '../store';
import { connectivityChanged } from '../store/slices/connectivitySlice';
import { languageSelected } from '../store/slices/preferencesSlice';
import { startSession } from '../store/sessionThunks';
import { createFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';

export const TEST_USER = {
  id: 'user-1',
  email: 'officer@example.com',
  phone: null,
  displayName: null,
  reportEmail: 'officer@example.com',
  language: 'en',
  createdAt: '2026-01-05T02:00:00Z',
};

const Stack = createNativeStackNavigator();
const stores = [];

// Resetting the API state cancels its polling and cache expiry timers.
afterEach(() => {
  for (const store of stores.splice(0)) {
    store.dispatch(baseApi.util.resetApiState());
  }
});

/**
 * Options: `routes` (see `createFakeServer`), `user` (null leaves the stored
 * session as it is: signed out at the start of a test), `isOnline`, `language`.
 */
async function renderWithProviders(
  element,
  { routes, user = TEST_USER, isOnline = true, language = 'en' } = {},
) {
  const server = createFakeServer({
    'GET /me': user,
    'PATCH /me': ({ body }) => ({ ...user, ...body }),
    ...routes,
  });
  server.isReachable = isOnline;
  const services = createFakeServices(server.adapter);

  const store = await createStore(services);
  stores.push(store);
  store.dispatch(languageSelected(language));
  store.dispatch(connectivityChanged(isOnline));
  if (user) {
    await store.dispatch(startSession({ accessToken: 'test-token', user }));
    services.files.clear.mockClear();
  }

  await renderAsync(
    <AppProviders services={services} store={store}>
      {element}
    </AppProviders>,
  );

  async function setOnline(isConnected) {
    server.isReachable = isConnected;
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    await act(async () =>
      listener({ isConnected, isInternetReachable: isConnected }),
    );
  }

  return { server, services, store, setOnline };
}

/** Renders the whole app. Resolves to `{server, services, store, setOnline}`. */
export function renderApp(options) {
  // Required here so that `renderScreen` tests do not load every screen.
  const { RootNavigator } = jest.requireActual('../navigation/RootNavigator');
  return renderWithProviders(<RootNavigator />, options);
}

/**
 * Renders one screen with `options.params`. The result also has `onNavigate`,
 * a mock that receives `(routeName, params)` when the screen opens a route.
 */
export async function renderScreen(component, { params, ...options } = {}) {
  const onNavigate = jest.fn();
  const result = await renderWithProviders(
    <NavigationContainer
      onUnhandledAction={({ type, payload }) =>
        onNavigate(payload?.name ?? type, payload?.params)
      }
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="Test"
          component={component}
          initialParams={params}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...result, onNavigate };
}
