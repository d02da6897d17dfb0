import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sets `AppState.currentState` and notifies the listeners. */
export function setAppState(status) {
  AppState.currentState = status;
  return act(async () => {
    for (const [, listener] of [...AppState.addEventListener.mock.calls]) {
      listener(status);
    }
  });
}
