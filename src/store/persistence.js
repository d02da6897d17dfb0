import AsyncStorage from '@react-native-async-storage/async-storage';

const PERSISTED_SLICE_NAMES = ['session', 'events', 'preferences', 'push'];

/** Reads the persisted slices, as the store's preloaded state. */
export async function loadPersistedState() {
  const entries = await AsyncStorage.multiGet(PERSISTED_SLICE_NAMES);
  return Object.fromEntries(
    entries
      .filter(([, json]) => json !== null)
      .map(([sliceName, json]) => [sliceName, JSON.parse(json)]),
  );
}

/** Registers listeners that write each persisted slice when it changes. */
export function addPersistenceListeners(startListening) {
  for (const sliceName of PERSISTED_SLICE_NAMES) {
    startListening({
      predicate: (action, state, previousState) =>
        state[sliceName] !== previousState[sliceName],
      effect: (action, { getState }) =>
        AsyncStorage.setItem(sliceName, JSON.stringify(getState()[sliceName])),
    });
  }
}
