import { randomUUID } from 'node:crypto';

import { adminFirestore } from '../../../dev/emulators/admin';
import type { AccountStore } from '../../../src/context/account/accountState';
import { buildDraft, buildFrozenDossier, buildNurse } from '../../builders/dossiers';
import { createAccount } from '../../support/accounts';
import { addOwnDraft, closeAccounts, sealOwnDraft, startAccount } from '../../support/testDevice';
import { createEmulatorDevice } from './emulatorDevice';

afterEach(async () => {
  jest.restoreAllMocks();
  await closeAccounts();
});

async function startNewAccount(options?: { hasRole: boolean }) {
  const account = await createAccount(options);
  const device = await createEmulatorDevice(account);
  return { account, device, store: await startAccount(device, account.authUid) };
}

async function listDocuments(collectionName: string, authUid: string) {
  const { docs } = await adminFirestore.collection(collectionName).where('authUid', '==', authUid).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Runs `edit` and a sync during which every request reaches the emulators and every response is lost. */
async function syncLosingResponses(store: AccountStore, edit: () => unknown): Promise<void> {
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (...args) => {
    await (await sendRequest(...args)).arrayBuffer();
    throw new TypeError('Network request failed');
  });
  await edit();
  await store.actions.syncNow();
  fetchSpy.mockRestore();
}

test('publishes a seal once when its acknowledgement is lost', async () => {
  const { account, store } = await startNewAccount();
  const frozenDossier = buildFrozenDossier(addOwnDraft(store, { id: randomUUID() }));
  await syncLosingResponses(store, () => store.actions.sealDraft(frozenDossier));
  const publishedSeals = await listDocuments('seals', account.authUid);
  expect(publishedSeals).toMatchObject([{ fingerprint: frozenDossier.fingerprint }]);
  expect(store.getState().syncItems).toMatchObject([{ kind: 'seal', syncState: 'pending' }]);

  await store.actions.syncNow();

  expect(store.getState().syncItems).toEqual([]);
  expect(await listDocuments('seals', account.authUid)).toEqual(publishedSeals);
});

test('syncs a profile, a draft, a deletion and an event whose acknowledgements are lost', async () => {
  const { account, store } = await startNewAccount();
  const deletedDraft = addOwnDraft(store, { id: randomUUID() });
  await store.actions.syncNow();
  await syncLosingResponses(store, () => {
    store.actions.saveNurse(buildNurse({ authUid: account.authUid }));
    addOwnDraft(store, { id: randomUUID() });
    store.actions.deleteDraft(deletedDraft.id);
    store.actions.recordAuditEvent(randomUUID(), 'qr_shown');
  });
  expect(await listDocuments('events', account.authUid)).toHaveLength(2);
  expect(store.getState().syncItems).toHaveLength(4);

  await store.actions.syncNow();

  expect(store.getState().syncItems).toEqual([]);
});

test('marks as refused the draft and the seal of an account without the role', async () => {
  const { store } = await startNewAccount({ hasRole: false });
  addOwnDraft(store, { id: randomUUID() });
  await sealOwnDraft(store, { id: randomUUID() });

  await store.actions.syncNow();

  const refusedItem = { syncState: 'error', refusalReason: 'not_authorised' };
  expect(store.getState().syncItems).toMatchObject([refusedItem, refusedItem]);
});

test('leaves a seal untouched when a draft upload arrives after it', async () => {
  const { account, device, store } = await startNewAccount();
  const dossier = addOwnDraft(store, { id: randomUUID() });
  await store.actions.sealDraft(buildFrozenDossier(dossier));
  await store.actions.syncNow();

  await expect(device.backend.saveDraft(account.authUid, dossier)).rejects.toThrow('not_authorised');

  expect(await listDocuments('dossiers', account.authUid)).toMatchObject([{ status: 'sealed' }]);
});

test('leaves a draft deleted when its upload arrives after the deletion', async () => {
  const { account, device, store } = await startNewAccount();
  const dossier = addOwnDraft(store, { id: randomUUID() });
  store.actions.deleteDraft(dossier.id);
  await store.actions.syncNow();

  await expect(device.backend.saveDraft(account.authUid, dossier)).rejects.toThrow('not_authorised');

  expect(await listDocuments('dossiers', account.authUid)).toEqual([]);
});

test('publishes the seal of a draft that another phone deleted', async () => {
  const { account, store } = await startNewAccount();
  const dossier = addOwnDraft(store, { id: randomUUID() });
  await store.actions.syncNow();
  const otherPhone = await startAccount(await createEmulatorDevice(account), account.authUid);
  otherPhone.actions.deleteDraft(dossier.id);
  await otherPhone.actions.syncNow();
  await store.actions.syncNow();

  await store.actions.sealDraft(buildFrozenDossier(dossier));
  await store.actions.syncNow();

  expect(await listDocuments('seals', account.authUid)).toMatchObject([{ dossierId: dossier.id }]);
});

test('keeps a field that a later version added to the profile', async () => {
  const { account, store } = await startNewAccount();
  const nurse = buildNurse({ authUid: account.authUid });
  await adminFirestore.doc(`nurses/${account.authUid}`).set({ ...nurse, laterField: true });

  store.actions.saveNurse(nurse);
  await store.actions.syncNow();

  expect(await listDocuments('nurses', account.authUid)).toMatchObject([{ laterField: true }]);
});

test('sends nothing for an account while a colleague is signed in', async () => {
  const { backend } = await createEmulatorDevice(await createAccount());
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await expect(backend.saveDraft('nurse-1', buildDraft())).rejects.toThrow('unauthenticated');

  expect(fetchSpy).not.toHaveBeenCalled();
});
