import { AUTH_UID, buildDossierId, buildNurse, DOSSIER_ID } from '../../../test/builders/dossiers';
import { interceptCalls } from '../../../test/support/interceptCalls';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  getRawDatabase,
  sealOwnDraft,
  startAccount,
} from '../../../test/support/testDevice';
import { openAccount, runBackgroundSync } from './openAccount';

afterEach(closeAccounts);

async function closeWithPendingSeal() {
  const device = createTestDevice();
  device.backend.setOnline(false);
  const store = await startAccount(device);
  store.actions.saveNurse(buildNurse());
  await sealOwnDraft(store);
  await store.close();
  device.backend.setOnline(true);
  return { device, store };
}

test('opens while the server does not answer', async () => {
  const { device } = await closeWithPendingSeal();
  const backend = interceptCalls(device.backend, () => new Promise(() => {}));

  const store = await openAccount({ ...device, backend }, AUTH_UID);

  expect(store.getState().nurse).toEqual(buildNurse());
  await store.close();
});

test('opens without reading the archive', async () => {
  const device = createTestDevice();
  const store = await startAccount(device);
  await sealOwnDraft(store);
  await store.actions.syncNow();
  await store.close();
  getRawDatabase(device).set(`dossier/${DOSSIER_ID}`, 'damaged');
  device.failures.inject('database.getAllKeys');

  expect((await startAccount(device)).getState().unreadableRecordCount).toBe(0);
});

test('uploads nothing once it is closed', async () => {
  const { device, store } = await closeWithPendingSeal();

  device.network.setConnected(true);
  await store.actions.syncNow();

  expect(device.backend.documents.seals.size).toBe(0);
});

test('keeps a pending seal from a colleague on the same phone', async () => {
  const { device } = await closeWithPendingSeal();

  const store = await startAccount(device, 'nurse-2');
  await store.actions.loadArchive();

  expect(store.getState()).toMatchObject({ nurse: null, archiveEntries: [], syncItems: [] });
  expect(device.backend.documents.seals.size).toBe(0);
});

describe('the background sync', () => {
  test('publishes the pending seals of a closed account', async () => {
    const { device } = await closeWithPendingSeal();

    await runBackgroundSync(device, AUTH_UID);

    expect(device.backend.documents.seals.has(DOSSIER_ID)).toBe(true);
  });

  test('works through the store that the app has open, and leaves it open', async () => {
    const device = createTestDevice();
    const store = await startAccount(device);
    addOwnDraft(store);

    await runBackgroundSync(device, AUTH_UID);

    expect(store.getState().syncItems).toEqual([]);
    await expect(store.actions.flushWrites()).resolves.toBeUndefined();
  });

  test('closes its store when the app starts meanwhile', async () => {
    const { device } = await closeWithPendingSeal();
    const backend = interceptCalls(device.backend, () => new Promise(() => {}));
    const backgroundSync = runBackgroundSync({ ...device, backend }, AUTH_UID);

    addOwnDraft(await startAccount(device), { id: buildDossierId(2) });
    await backgroundSync;

    device.backend.setOnline(false);
    expect((await startAccount(device)).getState().drafts).toHaveProperty(buildDossierId(2));
  });
});
