import { databaseService } from '../../../src/services/device/databases';
import type { DatabaseService, SecureStore } from '../../../src/services/device/types';
import { getDeviceSettings } from '../deviceSettings';

const SECURE_STORE_PREFIX = 'preview-secure-store.';

function assertKeychainUnlocked(): void {
  if (getDeviceSettings().isKeychainLocked) throw new Error('Simulated failure: isKeychainLocked is true');
}

/** The phone's own service, since AsyncStorage uses IndexedDB in a browser, with a disk that can fill up. */
export const previewDatabases: DatabaseService = {
  openDatabase(databaseName) {
    const database = databaseService.openDatabase(databaseName);
    return {
      getMany: (keys) => database.getMany(keys),
      getAllKeys: () => database.getAllKeys(),
      removeMany: (keys) => database.removeMany(keys),
      async setMany(entries) {
        if (getDeviceSettings().isDiskFull) throw new Error('Simulated failure: isDiskFull is true');
        await database.setMany(entries);
      },
    };
  },
};

/** Keeps the keys in clear in `localStorage`: the preview must never hold real data. */
export const previewSecureStore: SecureStore = {
  async getItem(key) {
    assertKeychainUnlocked();
    return localStorage.getItem(SECURE_STORE_PREFIX + key);
  },
  async setItem(key, value) {
    assertKeychainUnlocked();
    localStorage.setItem(SECURE_STORE_PREFIX + key, value);
  },
};
