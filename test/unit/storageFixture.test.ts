import { decodeBase64, decodeUtf8 } from '../../src/utils/encoding/bytes';
import { AUTH_UID, buildDossierId, DOSSIER_ID } from '../builders/dossiers';
import fixture from '../fixtures/storage-v1/device.json';
import { closeAccounts, createTestDevice, startAccount } from '../support/testDevice';

afterEach(closeAccounts);

/** The fixture is what version 1 left on a phone. It never changes: later versions must still open it. */
async function openFixture() {
  const device = createTestDevice();
  device.backend.setOnline(false);
  for (const [name, key] of Object.entries(fixture.keychain)) device.secureStore.items.set(name, key);
  for (const [path, bytes] of Object.entries(fixture.files))
    device.files.contents.set(path, decodeBase64(bytes));
  await device.databases.openDatabase(`egard.account.${AUTH_UID}.0`).setMany(fixture.database);
  return startAccount(device);
}

test('opens the profile of storage version 1', async () => {
  const { getState } = await openFixture();

  expect(getState()).toMatchObject({ nurse: { surname: 'Bonnet' }, unreadableRecordCount: 0 });
});

test('opens a draft of storage version 1 as editable, with its identifiers', async () => {
  const { drafts, deviceId } = (await openFixture()).getState();

  expect(Object.values(drafts)).toMatchObject([
    { dossier: { id: buildDossierId(3), deviceId }, deviceSecret: { ssn: '2340315014025' } },
  ]);
});

test('opens the queue of storage version 1', async () => {
  const { syncItems } = (await openFixture()).getState();

  expect(syncItems.map(({ kind }) => kind).sort()).toEqual(['deletion', 'draft', 'event', 'seal']);
});

test('opens the archive list of storage version 1', async () => {
  const { actions, getState } = await openFixture();

  await actions.loadArchive();

  expect(getState().archiveEntries.map(({ summary }) => summary?.outcome)).toEqual(['certified', 'refused']);
});

test('opens a seal of storage version 1 with its events', async () => {
  const { actions } = await openFixture();

  expect(await actions.readSealedDossier(DOSSIER_ID)).toMatchObject({
    check: { status: 'valid' },
    auditEvents: [{ eventType: 'qr_shown' }, { eventType: 'pdf_shared' }],
  });
});

test('opens an encrypted file of storage version 1', async () => {
  const { actions } = await openFixture();

  const pdf = await actions.readEncryptedFile('attestation', DOSSIER_ID);

  expect(pdf && decodeUtf8(pdf)).toBe('%PDF-fixture');
});
