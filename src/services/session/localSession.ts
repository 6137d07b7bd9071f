import { z } from 'zod';

import { authUidSchema } from '../../utils/seal/v1/fields';
import { createEncryptedStorage, type EncryptedStorageServices } from './encryptedStorage';

const SESSION_KEY = 'session';

const localSessionSchema = z.object({ authUid: authUidSchema, email: z.string(), hasRole: z.boolean() });
/** The signed-in account as last seen online. The app starts from it without waiting for Firebase. */
export type LocalSession = z.infer<typeof localSessionSchema>;

interface LocalSessionStore {
  /** Null when nobody is signed in. Rejects when the keychain or the database cannot be read. */
  read(): Promise<LocalSession | null>;
  write(session: LocalSession): Promise<void>;
  remove(): Promise<void>;
}

export function createLocalSessionStore(services: EncryptedStorageServices): LocalSessionStore {
  const storage = createEncryptedStorage(services, 'local-session');
  return {
    async read() {
      const json = await storage.getItem(SESSION_KEY);
      return json === null ? null : localSessionSchema.parse(JSON.parse(json));
    },
    write: (session) => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    remove: () => storage.removeItem(SESSION_KEY),
  };
}
