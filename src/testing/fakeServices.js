import { View } from 'react-native';

/** Creates the `services` prop of `App`, with a Jest mock for each function. */
export function createFakeServices(httpAdapter, push) {
  let savedFiles = [];
  return {
    apiUrl: 'https://api.example.test',
    httpAdapter,
    billing: { getEntitlements: jest.fn(async () => []) },
    crashReporting: {
      setUserId: jest.fn(),
      reportError: jest.fn(),
      reportApiFailure: jest.fn(),
    },
    createWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    files: {
      exists: jest.fn(async ({ id, name }) =>
        savedFiles.some(file => file.id === id && file.name === name),
      ),
      save: jest.fn(async file => {
        savedFiles.push(file);
      }),
      getUri: jest.fn(async ({ id }) => `file:///${id}`),
      open: jest.fn(async () => {}),
      share: jest.fn(async () => {}),
      remove: jest.fn(async id => {
        savedFiles = savedFiles.filter(file => file.id !== id);
      }),
      clear: jest.fn(async () => {
        savedFiles = [];
      }),
      getSize: jest.fn(async () => 1024),
      createFormPart: jest.fn(async ({ uri }) => uri),
    },
    push: {
      register: jest.fn(async () => ({ status: 'undetermined' })),
      unregister: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
      subscribeToToken: jest.fn(() => () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
      ...push,
    },
    WebView: View,
  };
}
