import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_API_PORT = 8000;

/** Returns the dev API's URL on the host that served the bundle. */
export function getDevApiUrl() {
  const host =
    Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri;
  return `http://${host.replace(/:\d+$/, '')}:${DEV_API_PORT}`;
}
