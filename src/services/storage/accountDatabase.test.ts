import { DOSSIER_ID } from '../../../test/builders/dossiers';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  getRawDatabase,
  sealOwnDraft,
  startAccount,
  type TestDevice,
} from '../../../test/support/testDevice';
import { KeychainLockedError } from './encryptionKey';

afterEach(closeAccounts);

async function createDeviceWithSeal(): Promise<TestDevice> {
  const device = createTestDevice();
  const store = await startAccount(device);
  await sealOwnDraft(store);
  await store.actions.syncNow();
  await store.close();
  return device;
}

describe('a locked keychain', () => {
  test('refuses to open the account', async () => {
    const device = await createDeviceWithSeal();
    device.failures.inject('secureStore.getItem');

    await expect(startAccount(device)).rejects.toThrow(KeychainLockedError);
  });

  test('opens the same data once it is unlocked', async () => {
    const device = await createDeviceWithSeal();
    device.backend.setOnline(false);
    device.failures.inject('secureStore.getItem', 1);
    await Promise.allSettled([startAccount(device)]);

    const { actions } = await startAccount(device);

    expect((await actions.readSealedDossier(DOSSIER_ID)).check.status).toBe('valid');
  });
});

describe('a key without data', () => {
  test('keeps the key and restores the account, with nothing to report', async () => {
    const device = await createDeviceWithSeal();
    const keys = new Map(device.secureStore.items);
    device.databases.contents.clear();

    const store = await startAccount(device);

    expect(device.secureStore.items).toEqual(keys);
    expect((await store.actions.readSealedDossier(DOSSIER_ID)).check.status).toBe('valid');
    expect(store.getState()).toMatchObject({ hasQuarantinedData: false, unreadableRecordCount: 0 });
  });
});

describe('data without a key', () => {
  async function createDeviceWithoutKey(): Promise<TestDevice> {
    const device = await createDeviceWithSeal();
    device.secureStore.items.clear();
    return device;
  }

  test('leaves the old values untouched', async () => {
    const device = await createDeviceWithoutKey();
    const oldValues = Object.fromEntries(getRawDatabase(device));

    await startAccount(device);

    expect(Object.fromEntries(getRawDatabase(device))).toMatchObject(oldValues);
  });

  test('restores a new database from the server', async () => {
    const { actions } = await startAccount(await createDeviceWithoutKey());

    expect((await actions.readSealedDossier(DOSSIER_ID)).check.status).toBe('valid');
  });

  test('reports the quarantine until it is dismissed', async () => {
    const device = await createDeviceWithoutKey();
    await startAccount(device);
    const store = await startAccount(device);
    expect(store.getState().hasQuarantinedData).toBe(true);

    store.actions.dismissStorageNotice();

    expect((await startAccount(device)).getState().hasQuarantinedData).toBe(false);
  });

  test('keeps the new work when the old key comes back', async () => {
    const device = await createDeviceWithSeal();
    const oldKeys = new Map(device.secureStore.items);
    device.secureStore.items.clear();
    device.backend.setOnline(false);
    addOwnDraft(await startAccount(device));

    oldKeys.forEach((key, name) => device.secureStore.items.set(name, key));

    expect((await startAccount(device)).getState().drafts).toHaveProperty(DOSSIER_ID);
  });
});
