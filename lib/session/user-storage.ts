import AsyncStorage from "@react-native-async-storage/async-storage";

export type UserStorage = ReturnType<typeof createUserStorage>;

/** AsyncStorage under one user's prefix, so that a shared phone never mixes two people's data. */
export function createUserStorage(userId: string) {
  const userPrefix = `crewmark.user.${userId}.`;
  let isCleared = false;

  async function listKeys(keyPrefix: string) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(userPrefix + keyPrefix));
  }

  return {
    getItem: (key: string) => AsyncStorage.getItem(userPrefix + key),
    removeItem: (key: string) => AsyncStorage.removeItem(userPrefix + key),

    async setItem(key: string, value: string) {
      // A screen can still save its draft while it unmounts after sign-out.
      if (!isCleared) await AsyncStorage.setItem(userPrefix + key, value);
    },

    async listValues(keyPrefix: string) {
      const pairs = await AsyncStorage.multiGet(await listKeys(keyPrefix));
      return pairs.flatMap(([, value]) => value ?? []);
    },

    async clear() {
      isCleared = true;
      await AsyncStorage.multiRemove(await listKeys(""));
    },
  };
}
