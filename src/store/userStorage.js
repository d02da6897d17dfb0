import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user/';

/**
 * Creates JSON storage for one session's data. Once `isSessionActive()` is
 * false, reads return null and writes are dropped.
 */
export function createUserStorage(userId, isSessionActive) {
  // Data that `clearUserStorage` failed to delete stays hidden from other users.
  const userPrefix = `${KEY_PREFIX}${userId}/`;
  return {
    async getItem(key) {
      const json = await AsyncStorage.getItem(userPrefix + key);
      return json !== null && isSessionActive() ? JSON.parse(json) : null;
    },
    async setItem(key, value) {
      if (!isSessionActive()) return;
      await AsyncStorage.setItem(userPrefix + key, JSON.stringify(value));
    },
    async removeItem(key) {
      if (!isSessionActive()) return;
      await AsyncStorage.removeItem(userPrefix + key);
    },
  };
}

export async function clearUserStorage() {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter(key => key.startsWith(KEY_PREFIX));
  if (userKeys.length > 0) await AsyncStorage.multiRemove(userKeys);
}
