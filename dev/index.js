import { isRunningInExpoGo, registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../src/App';
import { createPhoneServices } from '../src/services/phoneServices';
import { getDevApiUrl } from './apiUrl';
import { forwardNetworkEvents } from './browserNetwork';
import { browserFiles } from './services/browserFiles';
import { BrowserWebView } from './services/BrowserWebView';
import { fakeBilling } from './services/fakeBilling';
import { fakePush } from './services/fakePush';

const browserServices = {
  files: browserFiles,
  push: fakePush,
  WebView: BrowserWebView,
};

const services = {
  ...createPhoneServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL || getDevApiUrl(),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
  ...(Platform.OS === 'web' && browserServices),
  // Expo Go has no remote notifications.
  ...(isRunningInExpoGo() && { push: fakePush }),
  billing: fakeBilling,
};

if (Platform.OS === 'web') forwardNetworkEvents();

registerRootComponent(() => <App services={services} />);
