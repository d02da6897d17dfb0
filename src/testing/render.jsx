import NetInfo from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';

import { AppProviders } from '../navigation/AppProviders';
import { createTestStore } from './testStore';

const Stack = createNativeStackNavigator();

/** `options` are those of `createTestStore`. */
async function renderWithProviders(element, options) {
  const { server, services, store } = await createTestStore(options);
  await renderAsync(
    <AppProviders services={services} store={store}>
      {element}
    </AppProviders>,
  );

  async function setOnline(isConnected) {
    server.isReachable = isConnected;
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    await act(async () => listener({ isConnected }));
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
