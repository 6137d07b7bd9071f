import { sha256 } from 'js-sha256';
import { v4 as createUuidV4 } from 'uuid';

import type { DeviceServices, KeyValueDatabase } from '../device/types';
import { type Cipher, createCipher } from './cipher';
import { createKey, loadKey } from './encryptionKey';

/** Marks a database whose key was lost. Its other entries stay untouched. */
const QUARANTINE_KEY = 'quarantine';

export interface AccountDatabase {
  /** Also names the keychain entry and the directory of the encrypted files. */
  name: string;
  database: KeyValueDatabase;
  cipher: Cipher;
  /** Derived from the key, which never leaves this device. */
  deviceId: string;
  hasQuarantinedPredecessor: boolean;
}

type DatabaseServices = Pick<DeviceServices, 'databases' | 'secureStore' | 'random'>;

function deriveDeviceId(key: Uint8Array): string {
  return createUuidV4({ random: new Uint8Array(sha256.hmac.array(key, 'egard-device-id')) });
}

/** Returns null when the database is quarantined, which this call does to data without a key. */
async function resolveKey(
  services: DatabaseServices,
  name: string,
  database: KeyValueDatabase,
): Promise<Uint8Array | null> {
  const markers = await database.getMany([QUARANTINE_KEY]);
  if (typeof markers[QUARANTINE_KEY] === 'string') return null;
  const key = await loadKey(services, name);
  if (key !== null) return key;
  if ((await database.getAllKeys()).length === 0) return createKey(services, name);
  await database.setMany({ [QUARANTINE_KEY]: 'true' });
  return null;
}

/**
 * Opens the first generation of the account's database that is not quarantined. Each generation has
 * its own keychain entry, so the entry of existing data is never replaced.
 */
export async function openAccountDatabase(
  services: DatabaseServices,
  authUid: string,
): Promise<AccountDatabase> {
  for (let generation = 0; ; generation++) {
    const name = `egard.account.${authUid}.${generation}`;
    const database = services.databases.openDatabase(name);
    const key = await resolveKey(services, name, database);
    if (key === null) continue;
    return {
      name,
      database,
      cipher: createCipher(key, services.random),
      deviceId: deriveDeviceId(key),
      hasQuarantinedPredecessor: generation > 0,
    };
  }
}
