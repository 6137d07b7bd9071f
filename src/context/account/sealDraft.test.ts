import {
  buildCertifiedDraft,
  buildDeviceSecret,
  buildDraftRecord,
  buildFrozenDossier,
  DEVICE_ID,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  editContext,
  sealOwnDraft,
  startAccount,
} from '../../../test/support/testDevice';

afterEach(closeAccounts);

test('seals without the network, and keeps the seal after a restart', async () => {
  const device = createTestDevice();
  device.backend.setOnline(false);

  const seal = await sealOwnDraft(await startAccount(device));

  const store = await startAccount(device);
  expect(await store.actions.readSealedDossier(DOSSIER_ID)).toMatchObject({
    seal,
    check: { status: 'valid' },
  });
  expect(store.getState().drafts).toEqual({});
  expect(store.getState().syncItems).toMatchObject([{ kind: 'seal', syncState: 'pending' }]);
});

test('makes one seal of a double tap', async () => {
  const device = createTestDevice();
  const store = await startAccount(device);
  const frozenDossier = buildFrozenDossier(addOwnDraft(store));

  const firstSeal = store.actions.sealDraft(frozenDossier);
  device.clock.advanceByMs(1_000);
  const secondSeal = store.actions.sealDraft(frozenDossier);

  expect(await secondSeal).toEqual(await firstSeal);
});

test('keeps the identifiers with the sealed dossier', async () => {
  const store = await startAccount(createTestDevice());
  const dossier = buildCertifiedDraft({ deviceId: store.getState().deviceId });
  const deviceSecret = buildDeviceSecret({ ssn: '2340315014025' });
  store.actions.addDraft(buildDraftRecord(dossier, deviceSecret));

  await store.actions.sealDraft(buildFrozenDossier(dossier));
  await store.actions.syncNow();

  expect((await store.actions.readSealedDossier(DOSSIER_ID)).deviceSecret).toEqual(deviceSecret);
});

test('ignores an edit after the seal', async () => {
  const store = await startAccount(createTestDevice());
  await sealOwnDraft(store);

  editContext(store, DOSSIER_ID, 'late');

  expect(store.getState().drafts).toEqual({});
});

test('refuses to seal the draft of another device', async () => {
  const store = await startAccount(createTestDevice());

  await expect(sealOwnDraft(store, { deviceId: DEVICE_ID })).rejects.toThrow(
    'expected a draft of this device',
  );
});

test('adds the seal to an archive that is already loaded', async () => {
  const store = await startAccount(createTestDevice());
  await store.actions.loadArchive();

  const { verifyToken } = await sealOwnDraft(store);

  expect(store.getState().archiveEntries).toMatchObject([{ verifyToken }]);
});
