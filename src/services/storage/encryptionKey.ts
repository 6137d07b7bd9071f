import { secretbox } from 'tweetnacl';

import { decodeBase64, encodeBase64 } from '../../utils/encoding/bytes';
import type { DeviceServices } from '../device/types';

type KeyServices = Pick<DeviceServices, 'secureStore' | 'random'>;

/** The keychain could not be read, so it is unknown whether the key exists. */
export class KeychainLockedError extends Error {
  constructor(keyName: string, cause: unknown) {
    super(`Cannot read the keychain entry ${keyName}`, { cause });
    this.name = 'KeychainLockedError';
  }
}

/** Null when the keychain has no such entry. Rejects with `KeychainLockedError` when the read fails. */
export async function loadKey({ secureStore }: KeyServices, keyName: string): Promise<Uint8Array | null> {
  const encodedKey = await secureStore.getItem(keyName).catch((error: unknown) => {
    throw new KeychainLockedError(keyName, error);
  });
  return encodedKey === null ? null : decodeBase64(encodedKey);
}

export async function createKey({ secureStore, random }: KeyServices, keyName: string): Promise<Uint8Array> {
  const key = random.getBytes(secretbox.keyLength);
  await secureStore.setItem(keyName, encodeBase64(key));
  return key;
}
