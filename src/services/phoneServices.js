import { WebView } from 'react-native-webview';

import { billing } from './billing';
import { startCrashReporting } from './crashReporting';
import { files } from './files';
import { push } from './push';

/** Builds the `services` prop of `App` from the phone implementations. */
export function createPhoneServices({ apiUrl, sentryDsn }) {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    billing,
    crashReporting: startCrashReporting(sentryDsn),
    createWebSocket: url => new WebSocket(url),
    files,
    push,
    WebView,
  };
}
