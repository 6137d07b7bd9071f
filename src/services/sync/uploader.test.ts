import { buildCorrectionDraft } from '../../../test/builders/archive';
import { AUTH_UID, buildDossierId, buildSeal, DOSSIER_ID } from '../../../test/builders/dossiers';
import { interceptCalls } from '../../../test/support/interceptCalls';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  sealOwnDraft,
  startAccount,
} from '../../../test/support/testDevice';
import { waitUntil } from '../../../test/support/waitUntil';
import { openAccount } from '../../context/account/openAccount';
import { BackendError } from '../firebase/backendTypes';

afterEach(closeAccounts);

async function startWithRefusedSeal() {
  const device = createTestDevice();
  device.backend.setRole(AUTH_UID, false);
  const store = await startAccount(device);
  await sealOwnDraft(store);
  await store.actions.syncNow();
  return { device, store };
}

test('keeps a refused seal, marked as error with its reason', async () => {
  const { store } = await startWithRefusedSeal();

  expect(store.getState().syncItems).toMatchObject([
    { id: DOSSIER_ID, syncState: 'error', refusalReason: 'not_authorised' },
  ]);
});

test('retries a refused seal on sync now', async () => {
  const { device, store } = await startWithRefusedSeal();
  device.backend.setRole(AUTH_UID, true);

  await store.actions.syncNow();

  expect(store.getState().syncItems).toEqual([]);
});

test('retries a refused seal at the next start', async () => {
  const { device } = await startWithRefusedSeal();
  device.backend.setRole(AUTH_UID, true);

  const store = await openAccount(device, AUTH_UID);

  await waitUntil(async () => store.getState().syncItems.length === 0, 'the queue is empty');
  expect(device.backend.documents.seals.has(DOSSIER_ID)).toBe(true);
  await store.close();
});

test('keeps an item pending when the session has expired', async () => {
  const device = createTestDevice();
  const backend = interceptCalls(device.backend, () => Promise.reject(new BackendError('unauthenticated')));
  const store = await startAccount({ ...device, backend });
  await sealOwnDraft(store);

  await store.actions.syncNow();

  expect(store.getState()).toMatchObject({ isSessionExpired: true, syncItems: [{ syncState: 'pending' }] });
});

test('uploads the other items past more than a batch of items that always fail', async () => {
  const device = createTestDevice();
  const backend = interceptCalls(device.backend, (call, methodName) =>
    methodName === 'publishSeal' ? Promise.reject(new BackendError('unreachable')) : call(),
  );
  const store = await startAccount({ ...device, backend });
  for (let index = 10; index < 20; index++) await sealOwnDraft(store, { id: buildDossierId(index) });
  addOwnDraft(store);

  await store.actions.syncNow();
  await store.actions.syncNow();

  expect(device.backend.documents.drafts.has(DOSSIER_ID)).toBe(true);
});

test('publishes a correction after its original', async () => {
  const device = createTestDevice();
  const { actions } = await startAccount(device);
  const original = buildSeal();
  const correction = buildCorrectionDraft(original);
  await actions.importSeal(buildSeal(correction));
  await actions.importSeal(original);

  await actions.syncNow();

  expect([...device.backend.documents.seals.keys()]).toEqual([DOSSIER_ID, correction.id]);
});

test('lists an audit event once, before and after its upload', async () => {
  const store = await startAccount(createTestDevice());
  await sealOwnDraft(store);
  store.actions.recordAuditEvent(DOSSIER_ID, 'qr_shown');
  const { auditEvents: eventsBefore } = await store.actions.readSealedDossier(DOSSIER_ID);

  await store.actions.syncNow();

  expect(eventsBefore).toMatchObject([{ eventType: 'qr_shown' }]);
  expect((await store.actions.readSealedDossier(DOSSIER_ID)).auditEvents).toEqual(eventsBefore);
});
