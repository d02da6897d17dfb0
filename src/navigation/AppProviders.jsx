import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import { ToastHost } from '../components';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useServices } from '../hooks/useServices';
import i18n, { resolveLanguage } from '../i18n';
import { ServicesContext } from '../services/ServicesContext';
import { subscribeToDevice } from '../store/deviceListeners';
import { startServerMonitor } from '../store/serverMonitor';
import {
  selectLanguagePreference,
  selectThemePreference,
} from '../store/slices/preferencesSlice';
import { selectIsSignedIn } from '../store/slices/sessionSlice';
import { ThemeProvider, useTheme } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

function UserInterfaceProviders({ children }) {
  const { crashReporting } = useServices();
  const themePreference = useSelector(selectThemePreference);
  const languagePreference = useSelector(selectLanguagePreference);
  const systemLocales = useLocales();
  const user = useCurrentUser();
  const userId = useSelector(selectIsSignedIn) ? user.id : null;

  useLayoutEffect(() => {
    i18n.changeLanguage(resolveLanguage(languagePreference));
  }, [languagePreference, systemLocales]);

  useEffect(() => {
    crashReporting.setUserId(userId);
  }, [crashReporting, userId]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider mode={themePreference}>
            <ThemedStatusBar />
            <ErrorBoundary onError={crashReporting.reportError}>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <ToastHost />
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Provides every context that screens use, except navigation. */
export function AppProviders({ services, store, children }) {
  useEffect(() => subscribeToDevice(store), [store]);
  useEffect(() => startServerMonitor(store), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <UserInterfaceProviders>{children}</UserInterfaceProviders>
      </Provider>
    </ServicesContext>
  );
}
