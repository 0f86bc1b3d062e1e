import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage, StorageEntry } from '../storage';

export const asyncStorage: Storage = {
  getKeys: async () => [...(await AsyncStorage.getAllKeys())],
  async getEntries(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.filter((entry): entry is StorageEntry => entry[1] !== null);
  },
  setEntries: (entries) => AsyncStorage.multiSet(entries),
  removeEntries: (keys) => AsyncStorage.multiRemove(keys),
};
