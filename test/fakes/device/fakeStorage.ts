import type { DatabaseService, SecureStore } from '../../../src/services/device/types';
import type { FailureInjector } from './failureInjector';

export interface FakeDatabases extends DatabaseService {
  /** The stored values, by database name and then by key. */
  contents: Map<string, Map<string, string>>;
}

export interface FakeSecureStore extends SecureStore {
  items: Map<string, string>;
}

/** The key syntax that expo-secure-store accepts. */
const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

export function createFakeDatabases(failures: FailureInjector): FakeDatabases {
  const contents = new Map<string, Map<string, string>>();
  return {
    contents,
    openDatabase(databaseName) {
      const values = contents.get(databaseName) ?? new Map<string, string>();
      contents.set(databaseName, values);
      return {
        async getMany(keys) {
          failures.throwIfInjected('database.getMany');
          return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
        },
        async setMany(entries) {
          failures.throwIfInjected('database.setMany');
          Object.entries(entries).forEach(([key, value]) => values.set(key, value));
        },
        async removeMany(keys) {
          keys.forEach((key) => values.delete(key));
        },
        async getAllKeys() {
          failures.throwIfInjected('database.getAllKeys');
          return [...values.keys()];
        },
      };
    },
  };
}

export function createFakeSecureStore(failures: FailureInjector): FakeSecureStore {
  const items = new Map<string, string>();
  return {
    items,
    async getItem(key) {
      failures.throwIfInjected('secureStore.getItem');
      assertValidKey(key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      assertValidKey(key);
      items.set(key, value);
    },
  };
}

function assertValidKey(key: string): void {
  if (!SECURE_STORE_KEY_PATTERN.test(key)) {
    throw new Error(`Invalid secure store key: expected ${SECURE_STORE_KEY_PATTERN}, received "${key}"`);
  }
}
