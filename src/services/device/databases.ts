import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { DatabaseService } from './types';

/** Each key is a bound SQL variable, and SQLite accepts 999 of them before Android 12. */
const MAX_KEYS_PER_STATEMENT = 900;

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_STATEMENT) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_STATEMENT, (index + 1) * MAX_KEYS_PER_STATEMENT),
  );
}

export const databaseService: DatabaseService = {
  openDatabase(databaseName) {
    const storage = createAsyncStorage(databaseName);
    return {
      async getMany(keys) {
        const values: Record<string, string | null> = {};
        for (const batch of splitKeys(keys)) Object.assign(values, await storage.getMany(batch));
        return values;
      },
      setMany: (entries) => storage.setMany(entries),
      async removeMany(keys) {
        for (const batch of splitKeys(keys)) await storage.removeMany(batch);
      },
      getAllKeys: () => storage.getAllKeys(),
    };
  },
};
