import { buildDossierId, buildNurse, DEVICE_ID, DOSSIER_ID } from '../../../test/builders/dossiers';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  editContext,
  getContext,
  startAccount,
} from '../../../test/support/testDevice';
import { MAX_CONTEXT_LENGTH } from '../../utils/limits';

afterEach(closeAccounts);

test('reopens a draft with its last edit after a restart', async () => {
  const device = createTestDevice();
  const store = await startAccount(device);
  addOwnDraft(store);

  editContext(store, DOSSIER_ID, 'Sa fille est présente.');

  expect(getContext(await startAccount(device), DOSSIER_ID)).toBe('Sa fille est présente.');
});

test('reopens the profile after a restart without the network', async () => {
  const device = createTestDevice();
  device.backend.setOnline(false);
  (await startAccount(device)).actions.saveNurse(buildNurse());

  expect((await startAccount(device)).getState().nurse).toEqual(buildNurse());
});

test('keeps the identity of the parts that an edit leaves alone', async () => {
  const store = await startAccount(createTestDevice());
  const { deceased } = addOwnDraft(store);
  addOwnDraft(store, { id: buildDossierId(2) });
  const stateBefore = store.getState();

  editContext(store, DOSSIER_ID, 'a');

  const { drafts, syncItems } = store.getState();
  expect(drafts[DOSSIER_ID]?.dossier.deceased).toBe(deceased);
  expect(drafts[buildDossierId(2)]).toBe(stateBefore.drafts[buildDossierId(2)]);
  expect(syncItems).toBe(stateBefore.syncItems);
});

test('stamps an edit with the current time', async () => {
  const device = createTestDevice();
  const store = await startAccount(device);
  addOwnDraft(store);

  editContext(store, DOSSIER_ID, 'a');

  expect(store.getState().drafts[DOSSIER_ID]?.dossier.updatedAt).toBe(device.clock.getTimestamp());
});

test('never moves updatedAt back when the clock is set back', async () => {
  const device = createTestDevice();
  const store = await startAccount(device);
  const { updatedAt } = addOwnDraft(store);
  device.clock.setTimestamp('2020-01-01T00:00:00+01:00');

  editContext(store, DOSSIER_ID, 'a');

  expect(store.getState().drafts[DOSSIER_ID]?.dossier.updatedAt).toBe(updatedAt);
});

test('ignores an edit to the draft of another device', async () => {
  const store = await startAccount(createTestDevice());
  const { contextText } = addOwnDraft(store, { deviceId: DEVICE_ID });

  editContext(store, DOSSIER_ID, 'a');

  expect(getContext(store, DOSSIER_ID)).toBe(contextText);
});

test('refuses an edit that could not be read back, and keeps the draft', async () => {
  const store = await startAccount(createTestDevice());
  const { contextText } = addOwnDraft(store);

  expect(() => editContext(store, DOSSIER_ID, 'a'.repeat(MAX_CONTEXT_LENGTH + 1))).toThrow('contextText');
  expect(getContext(store, DOSSIER_ID)).toBe(contextText);
});

test('keeps a deleted draft deleted after a restart', async () => {
  const device = createTestDevice();
  const store = await startAccount(device);
  addOwnDraft(store);
  await store.actions.syncNow();

  store.actions.deleteDraft(DOSSIER_ID);

  expect((await startAccount(device)).getState().drafts).toEqual({});
  expect(device.backend.documents.drafts.size).toBe(0);
});
