import { AUTH_UID, DOSSIER_ID } from '../../../test/builders/dossiers';
import {
  closeAccounts,
  createTestDevice,
  getRawDatabase,
  sealOwnDraft,
  startAccount,
} from '../../../test/support/testDevice';
import { buildArchiveEntry } from '../../utils/archive/archiveEntry';
import { openAccountDatabase } from './accountDatabase';
import { encodeRecord } from './recordCodec';

afterEach(closeAccounts);

async function createDeviceWithSeal() {
  const device = createTestDevice();
  const store = await startAccount(device);
  const seal = await sealOwnDraft(store);
  await store.close();
  const { cipher } = await openAccountDatabase(device, AUTH_UID);
  return { device, seal, cipher, database: getRawDatabase(device) };
}

test('neither opens nor changes a database that a later version wrote', async () => {
  const { device, cipher, database } = await createDeviceWithSeal();
  database.set(`manifest/${AUTH_UID}`, cipher.encryptText('{"version":2,"value":{}}'));
  const previousValues = new Map(database);

  await expect(startAccount(device)).rejects.toThrow('Unsupported record version');

  expect(database).toEqual(previousValues);
});

test('does not set aside a seal that a later version wrote', async () => {
  const { device, cipher, database } = await createDeviceWithSeal();
  const laterValue = cipher.encryptText('{"version":2,"value":{}}');
  database.set(`dossier/${DOSSIER_ID}`, laterValue);
  const { actions } = await startAccount(device);

  await expect(actions.readSealedDossier(DOSSIER_ID)).rejects.toThrow('Unsupported record version');

  await actions.flushWrites();
  expect(database.get(`dossier/${DOSSIER_ID}`)).toBe(laterValue);
});

test('lists in full a seal that an earlier version could not read', async () => {
  const { device, seal, cipher, database } = await createDeviceWithSeal();
  database.set(`entry/${DOSSIER_ID}`, encodeRecord(cipher, buildArchiveEntry(DOSSIER_ID, seal, null)));
  const { actions, getState } = await startAccount(device);

  await actions.loadArchive();

  expect(getState().archiveEntries).toMatchObject([{ summary: { surname: 'Delorme' } }]);
});
