import type { DeviceServices } from '../device/types';
import { createCipher } from '../storage/cipher';
import { createKey, loadKey } from '../storage/encryptionKey';

export type EncryptedStorageServices = Pick<DeviceServices, 'databases' | 'secureStore' | 'random'>;

interface EncryptedStorage {
  /** Null when the item is missing, damaged or without its key. Rejects when a read fails. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Text storage for what a new sign-in can rebuild, with its own database and key. Only the key is in
 * the keychain, because iOS keychain entries outlive an uninstall and a session must not.
 */
export function createEncryptedStorage(
  services: EncryptedStorageServices,
  storageName: string,
): EncryptedStorage {
  const database = services.databases.openDatabase(storageName);
  const keyName = `${storageName}.key`;
  return {
    async getItem(key) {
      const ciphertext = (await database.getMany([key]))[key] ?? null;
      if (ciphertext === null) return null;
      const encryptionKey = await loadKey(services, keyName);
      return encryptionKey && createCipher(encryptionKey, services.random).decryptText(ciphertext);
    },
    async setItem(key, value) {
      const encryptionKey = (await loadKey(services, keyName)) ?? (await createKey(services, keyName));
      const cipher = createCipher(encryptionKey, services.random);
      await database.setMany({ [key]: cipher.encryptText(value) });
    },
    removeItem: (key) => database.removeMany([key]),
  };
}
