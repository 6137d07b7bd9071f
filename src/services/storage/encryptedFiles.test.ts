import {
  buildDictation,
  buildFrozenDossier,
  DICTATION_ID,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import { addOwnDraft, closeAccounts, createTestDevice, startAccount } from '../../../test/support/testDevice';
import { encodeUtf8 } from '../../utils/encoding/bytes';

const AUDIO = encodeUtf8('clear audio');

afterEach(closeAccounts);

async function startWithDictation() {
  const device = createTestDevice();
  const store = await startAccount(device);
  const dossier = addOwnDraft(store);
  await store.actions.writeEncryptedFile('audio', DICTATION_ID, AUDIO);
  store.actions.updateDraft(DOSSIER_ID, (record) => ({
    ...record,
    dictations: [buildDictation('queued')],
  }));
  return { device, store, dossier };
}

test('reads the audio of a draft back after a restart', async () => {
  const { device } = await startWithDictation();

  const { actions } = await startAccount(device);

  expect(await actions.readEncryptedFile('audio', DICTATION_ID)).toEqual(AUDIO);
});

test('writes no clear bytes', async () => {
  const { device } = await startWithDictation();

  const storedTexts = [...device.files.contents.values()].map((bytes) => Buffer.from(bytes).toString());
  expect(storedTexts).toEqual([expect.not.stringContaining('clear audio')]);
});

test('deletes the audio of a deleted draft', async () => {
  const { device, store } = await startWithDictation();

  store.actions.deleteDraft(DOSSIER_ID);

  await store.actions.syncNow();
  expect(device.files.contents.size).toBe(0);
});

test('deletes the audio of a sealed draft', async () => {
  const { device, store, dossier } = await startWithDictation();

  await store.actions.sealDraft(buildFrozenDossier(dossier));

  await store.actions.syncNow();
  expect(device.files.contents.size).toBe(0);
});

test('deletes at the next start the audio that a failed deletion left', async () => {
  const { device, store } = await startWithDictation();
  device.failures.inject('files.deleteFile', 1);
  store.actions.deleteDraft(DOSSIER_ID);
  await store.actions.syncNow();
  expect(device.files.contents.size).toBe(1);

  await startAccount(device);

  expect(device.files.contents.size).toBe(0);
});

test('refuses a file id that is a path', async () => {
  const { actions } = await startAccount(createTestDevice());

  await expect(actions.writeEncryptedFile('audio', '../other', AUDIO)).rejects.toThrow('UUID');
});
