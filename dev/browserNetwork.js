import NetInfo from '@react-native-community/netinfo';

/** NetInfo listens to `navigator.connection`, which some browsers never update. */
export function forwardNetworkEvents() {
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => NetInfo.refresh());
  }
}
