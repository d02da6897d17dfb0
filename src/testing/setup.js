import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// A toast's timer could otherwise hide it before a slow test has found it.
jest.mock('react-native-toast-message', () => {
  const toastModule = jest.requireActual('react-native-toast-message');
  const Toast = toastModule.default;
  const { show } = Toast;
  Toast.show = options => show({ ...options, autoHide: false });
  return toastModule;
});

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
