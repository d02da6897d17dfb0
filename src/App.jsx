import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './navigation/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store';
import { fontAssets } from './theme';

SplashScreen.preventAutoHideAsync();

/**
 * The root component. `services` holds `apiUrl`, `billing`, `crashReporting`,
 * `createWebSocket`, `files`, `push` and an optional axios `httpAdapter`.
 */
export default function App({ services }) {
  const [store, setStore] = useState(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app starts with the system font.
  const isReady = store !== null && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    createStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
