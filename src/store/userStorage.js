import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user/';

/**
 * Creates JSON storage for one session's data. Once `isSessionActive()` is
 * false, reads return null and writes are dropped.
 */
export function createUserStorage(isSessionActive) {
  return {
    async getItem(key) {
      const json = await AsyncStorage.getItem(KEY_PREFIX + key);
      return json !== null && isSessionActive() ? JSON.parse(json) : null;
    },
    async setItem(key, value) {
      if (!isSessionActive()) return;
      await AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
    },
    async removeItem(key) {
      if (!isSessionActive()) return;
      await AsyncStorage.removeItem(KEY_PREFIX + key);
    },
  };
}

export async function clearUserStorage() {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter(key => key.startsWith(KEY_PREFIX));
  if (userKeys.length > 0) await AsyncStorage.multiRemove(userKeys);
}
