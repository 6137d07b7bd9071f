import { buildCertifiedDraft, buildNurse, buildSeal, DOSSIER_ID } from '../../../test/builders/dossiers';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  editContext,
  getContext,
  sealOwnDraft,
  startAccount,
} from '../../../test/support/testDevice';

afterEach(closeAccounts);

test('publishes an imported seal', async () => {
  const device = createTestDevice();
  const { actions } = await startAccount(device);

  expect(await actions.importSeal(buildSeal())).toBe(true);

  await actions.syncNow();
  expect(device.backend.documents.seals.get(DOSSIER_ID)?.seal).toEqual(buildSeal());
});

test('keeps the local seal of a dossier that is already sealed', async () => {
  const store = await startAccount(createTestDevice());
  const localSeal = await sealOwnDraft(store);

  expect(await store.actions.importSeal(buildSeal())).toBe(false);
  expect((await store.actions.readSealedDossier(DOSSIER_ID)).seal).toEqual(localSeal);
});

test('repairs a seal that came altered from the server', async () => {
  const device = createTestDevice();
  const seal = { ...buildSeal(), sealedContent: '{}' };
  device.backend.setSeal(DOSSIER_ID, seal);
  const { actions } = await startAccount(device);

  await actions.importSeal(buildSeal());

  expect((await actions.readSealedDossier(DOSSIER_ID)).check.status).toBe('valid');
});

test('rejects an altered seal', async () => {
  const { actions } = await startAccount(createTestDevice());

  await expect(actions.importSeal({ ...buildSeal(), sealedContent: '{}' })).rejects.toThrow(
    'received altered',
  );
});

test('rejects the seal of another account', async () => {
  const { actions } = await startAccount(createTestDevice());
  const seal = buildSeal(buildCertifiedDraft({ authUid: 'nurse-2' }), buildNurse());

  await expect(actions.importSeal(seal)).rejects.toThrow('received nurse-2');
});

test('keeps an imported draft that the server never held', async () => {
  const store = await startAccount(createTestDevice());

  expect(await store.actions.importDraft(buildCertifiedDraft())).toBe(true);

  await store.actions.syncNow();
  expect(store.getState().drafts[DOSSIER_ID]?.dossier).toEqual(buildCertifiedDraft());
});

test('does not overwrite a draft', async () => {
  const store = await startAccount(createTestDevice());
  const exportedDraft = addOwnDraft(store);
  editContext(store, DOSSIER_ID, 'later');

  expect(await store.actions.importDraft(exportedDraft)).toBe(false);
  expect(getContext(store, DOSSIER_ID)).toBe('later');
});

test('skips a draft that was deleted since', async () => {
  const store = await startAccount(createTestDevice());
  const exportedDraft = addOwnDraft(store);
  store.actions.deleteDraft(DOSSIER_ID);

  expect(await store.actions.importDraft(exportedDraft)).toBe(false);
});

test('skips a draft that was sealed since', async () => {
  const store = await startAccount(createTestDevice());
  await sealOwnDraft(store);

  expect(await store.actions.importDraft(buildCertifiedDraft())).toBe(false);
});

describe('a draft that another phone deleted since', () => {
  async function deleteOnOldPhone() {
    const device = createTestDevice();
    const store = await startAccount(device);
    const exportedDraft = addOwnDraft(store);
    store.actions.deleteDraft(DOSSIER_ID);
    await store.actions.syncNow();
    return { backend: device.backend, exportedDraft };
  }

  test('is skipped by a restored phone, offline too', async () => {
    const { backend, exportedDraft } = await deleteOnOldPhone();
    const { actions } = await startAccount(createTestDevice(backend));
    backend.setOnline(false);

    expect(await actions.importDraft(exportedDraft)).toBe(false);
  });

  test('is removed by the restore when it was imported first', async () => {
    const { backend, exportedDraft } = await deleteOnOldPhone();
    backend.setOnline(false);
    const { actions, getState } = await startAccount(createTestDevice(backend));
    await actions.importDraft(exportedDraft);
    backend.setOnline(true);

    await actions.syncNow();

    expect(getState().drafts).toEqual({});
  });

  test('is added when the server has lost its data', async () => {
    const { exportedDraft } = await deleteOnOldPhone();
    const { actions } = await startAccount(createTestDevice());

    expect(await actions.importDraft(exportedDraft)).toBe(true);
  });
});
