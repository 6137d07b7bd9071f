import type { DatabaseService } from '../../services/device/types';
import { createMutex, type Mutex } from '../../services/mutex';
import type { AccountStore } from './accountState';
import { type AccountServices, createAccountStore } from './createAccountStore';

interface Registry {
  mutex: Mutex;
  storesByUid: Map<string, AccountStore>;
}

/** The open stores of each device. Two writers on one database would overwrite each other's manifest. */
const registries = new WeakMap<DatabaseService, Registry>();

function getRegistry({ databases }: AccountServices): Registry {
  const registry = registries.get(databases) ?? { mutex: createMutex(), storesByUid: new Map() };
  registries.set(databases, registry);
  return registry;
}

async function registerStore(services: AccountServices, authUid: string): Promise<AccountStore> {
  const { mutex, storesByUid } = getRegistry(services);
  const { close, ...members } = await createAccountStore(services, authUid);
  const store: AccountStore = {
    ...members,
    close() {
      if (storesByUid.get(authUid) === store) storesByUid.delete(authUid);
      const closePromise = close();
      // The next opening waits for the last write. Its failure goes to the caller of `close`.
      void mutex.runExclusive(() => Promise.allSettled([closePromise]));
      return closePromise;
    },
  };
  storesByUid.set(authUid, store);
  return store;
}

/**
 * Opens the account's local data without waiting for the network, and starts its sync. A store that
 * is already open on this account is closed first. Rejects, and changes nothing, when the keychain
 * is locked (`KeychainLockedError`) or the database cannot be read.
 */
export function openAccount(services: AccountServices, authUid: string): Promise<AccountStore> {
  const { mutex, storesByUid } = getRegistry(services);
  return mutex.runExclusive(async () => {
    await Promise.allSettled([storesByUid.get(authUid)?.close()]);
    return registerStore(services, authUid);
  });
}

/**
 * The body of the system's background task. It syncs the open store of the account or, when there is
 * none, a temporary one. `services` must be the object that the app uses.
 */
export async function runBackgroundSync(services: AccountServices, authUid: string): Promise<void> {
  const { mutex, storesByUid } = getRegistry(services);
  const { store, isTemporary } = await mutex.runExclusive(async () => {
    const openStore = storesByUid.get(authUid);
    return { store: openStore ?? (await registerStore(services, authUid)), isTemporary: !openStore };
  });
  try {
    await store.actions.syncNow();
  } finally {
    if (isTemporary) await store.close();
  }
}
