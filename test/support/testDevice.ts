import type { AccountStore } from '../../src/context/account/accountState';
import { openAccount } from '../../src/context/account/openAccount';
import type { DraftDossier } from '../../src/utils/dossier/schema';
import type { Seal } from '../../src/utils/seal/seal';
import { AUTH_UID, buildCertifiedDraft, buildDraftRecord, buildFrozenDossier } from '../builders/dossiers';
import { createFakeDeviceServices, type FakeDeviceServices } from '../fakes/device/createFakeDeviceServices';
import { createFakeBackend, type FakeBackend } from '../fakes/fakeBackend';

export type TestDevice = FakeDeviceServices & { backend: FakeBackend };

const openStores: AccountStore[] = [];
let deviceCount = 0;

/** A phone for tests of the account store. Two devices that share `backend` share the server. */
export function createTestDevice(backend = createFakeBackend()): TestDevice {
  return { ...createFakeDeviceServices({ seed: `device-${deviceCount++}` }), backend };
}

/** Opens the account and waits for its first sync. A second call on the same device is a restart. */
export async function startAccount(
  device: Parameters<typeof openAccount>[0],
  authUid = AUTH_UID,
): Promise<AccountStore> {
  const store = await openAccount(device, authUid);
  openStores.push(store);
  await store.actions.syncNow();
  return store;
}

export async function closeAccounts(): Promise<void> {
  await Promise.allSettled(openStores.splice(0).map((store) => store.close()));
}

export function addOwnDraft(store: AccountStore, overrides: Partial<DraftDossier> = {}): DraftDossier {
  const { authUid, deviceId } = store.getState();
  const dossier = buildCertifiedDraft({ authUid, deviceId, ...overrides });
  store.actions.addDraft(buildDraftRecord(dossier));
  return dossier;
}

export function sealOwnDraft(store: AccountStore, overrides: Partial<DraftDossier> = {}): Promise<Seal> {
  return store.actions.sealDraft(buildFrozenDossier(addOwnDraft(store, overrides)));
}

export function editContext(store: AccountStore, dossierId: string, contextText: string): void {
  store.actions.updateDraft(dossierId, (record) => ({
    ...record,
    dossier: { ...record.dossier, contextText },
  }));
}

export function getContext(store: AccountStore, dossierId: string): string | undefined {
  return store.getState().drafts[dossierId]?.dossier.contextText;
}

/** The stored values of the account's first database. */
export function getRawDatabase({ databases }: FakeDeviceServices, authUid = AUTH_UID): Map<string, string> {
  const values = databases.contents.get(`egard.account.${authUid}.0`);
  if (values === undefined) throw new Error(`No database for authUid ${authUid}`);
  return values;
}
