import { buildCorrectionDraft } from '../../../test/builders/archive';
import {
  alterSeal,
  AUTH_UID,
  buildCertifiedDraft,
  buildDossierId,
  buildNurse,
  buildSeal,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import {
  buildExport,
  buildExportFiles,
  editZipEntry,
  flipLastBit,
  PASSPHRASE,
} from '../../../test/builders/exports';
import { createMemoryReader } from '../../../test/fakes/device/fakeFiles';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  editContext,
  getContext,
  getRawDatabase,
  sealOwnDraft,
  startAccount,
  type TestDevice,
} from '../../../test/support/testDevice';
import { encodeUtf8 } from '../../utils/encoding/bytes';
import { inspectExport } from '../../utils/export/exportReader';
import { computeFingerprint } from '../../utils/seal/fingerprint';
import type { AccountStore } from '../account/accountState';
import { importAccount, type ImportResult } from './importAccount';

const DRAFT = buildCertifiedDraft({ id: buildDossierId(2) });
let device: TestDevice;
let store: AccountStore;

beforeEach(async () => {
  device = createTestDevice();
  store = await startAccount(device);
  await store.actions.loadArchive();
});
afterEach(closeAccounts);

async function importZip(zip: Uint8Array): Promise<ImportResult> {
  return importAccount(device, store.actions, {
    lockedExport: await inspectExport(createMemoryReader(zip)),
    passphrase: PASSPHRASE,
    authUid: AUTH_UID,
    signal: new AbortController().signal,
    onProgress: () => {},
  });
}

async function importRecords(records?: Parameters<typeof buildExportFiles>[0]): Promise<ImportResult> {
  return importZip(await buildExport(buildExportFiles(records)));
}

test('adds a missing seal unchanged', async () => {
  await importRecords();

  expect((await store.actions.readSealedDossier(DOSSIER_ID)).seal).toEqual(buildSeal());
});

test('publishes a seal that the server never received', async () => {
  await importRecords();
  await store.actions.syncNow();

  expect(device.backend.documents.seals.get(DOSSIER_ID)?.seal).toEqual(buildSeal());
});

test('publishes a correction that the export lists before its original', async () => {
  const original = buildSeal();
  const correction = buildSeal(buildCorrectionDraft(original));

  await importRecords({ seals: [correction, original] });
  await store.actions.syncNow();

  expect([...device.backend.documents.seals.keys()]).toEqual([DOSSIER_ID, DRAFT.id]);
});

test('keeps an imported draft that the server does not hold, across a sync and a restart', async () => {
  await importRecords({ seals: [], drafts: [DRAFT] });
  await store.actions.syncNow();

  expect((await startAccount(device)).getState().drafts[DRAFT.id]?.dossier).toEqual(DRAFT);
});

test('changes nothing the second time', async () => {
  await importRecords({ drafts: [DRAFT] });
  await store.actions.syncNow();
  const storedValues = new Map(getRawDatabase(device));

  const result = await importRecords({ drafts: [DRAFT] });

  expect(result).toEqual({ addedSealCount: 0, addedDraftCount: 0, skippedCount: 2, alteredCount: 0 });
  expect(getRawDatabase(device)).toEqual(storedValues);
});

test('keeps the edits made to a draft since the export', async () => {
  const draft = addOwnDraft(store);
  editContext(store, draft.id, 'Plus récent');

  await importRecords({ seals: [], drafts: [draft] });

  expect(getContext(store, draft.id)).toBe('Plus récent');
});

test('keeps the current profile', async () => {
  store.actions.saveNurse(buildNurse({ surname: 'Marchal' }));

  await importRecords();

  expect(store.getState().nurse?.surname).toBe('Marchal');
});

test('skips a draft deleted since the export', async () => {
  const draft = addOwnDraft(store);
  store.actions.deleteDraft(draft.id);
  await store.actions.syncNow();

  await importRecords({ seals: [], drafts: [draft] });

  expect(store.getState().drafts).toEqual({});
});

test('skips a draft sealed since the export', async () => {
  await sealOwnDraft(store);

  await importRecords({ seals: [], drafts: [buildCertifiedDraft()] });

  expect(store.getState().drafts).toEqual({});
});

test('leaves out a seal whose content was changed, and adds the others', async () => {
  const alteredSeal = alterSeal(buildSeal());

  const result = await importRecords({ seals: [alteredSeal, buildSeal(DRAFT)] });

  expect(result.alteredCount).toBe(1);
  expect(store.getState().archiveEntries.map((entry) => entry.dossierId)).toEqual([DRAFT.id]);
});

test('never takes a PDF from the file for the attestation', async () => {
  await importZip(
    await buildExport({ ...buildExportFiles(), [`attestations/${DOSSIER_ID}.pdf`]: encodeUtf8('%PDF') }),
  );

  expect(await store.actions.readEncryptedFile('attestation', DOSSIER_ID)).toBeNull();
});

test('adds nothing when the last entry is altered', async () => {
  const zip = await buildExport({
    ...buildExportFiles(),
    [`attestations/${DOSSIER_ID}.pdf`]: encodeUtf8('%PDF'),
  });

  await expect(importZip(editZipEntry(zip, 'entries/000003.bin', flipLastBit))).rejects.toMatchObject({
    reason: 'damaged',
  });
  expect(store.getState().archiveEntries).toEqual([]);
});

test.each([
  ['profile', { nurse: buildNurse({ authUid: 'colleague' }) }],
  ['draft', { drafts: [{ ...DRAFT, authUid: 'colleague' }] }],
  ['seal', { seals: [buildSeal({ ...DRAFT, authUid: 'colleague' }, buildNurse({ authUid: 'colleague' }))] }],
])('refuses an export that holds the %s of another account', async (_label, records) => {
  await expect(importRecords(records)).rejects.toMatchObject({ reason: 'other_account' });
});

test('asks for an update when a seal has a newer format', async () => {
  const sealedContent = JSON.stringify({ formatVersion: 2, dossierId: DOSSIER_ID });
  const seal = { ...buildSeal(), sealedContent, fingerprint: computeFingerprint(sealedContent) };

  await expect(importRecords({ seals: [seal] })).rejects.toMatchObject({ reason: 'newer_version' });
});

test('rejects when a dossier cannot be written', async () => {
  device.failures.inject('database.setMany');

  await expect(importRecords()).rejects.toThrow('database.setMany');
});
