import { unzipSync, zipSync } from 'fflate';

import type { DraftDossier } from '../../src/utils/dossier/schema';
import { concatenateBytes, decodeUtf8, encodeUtf8 } from '../../src/utils/encoding/bytes';
import { inspectExport, unlockExport } from '../../src/utils/export/exportReader';
import { serializeRecord } from '../../src/utils/export/exportRecords';
import { createExportWriter } from '../../src/utils/export/exportWriter';
import { getDossierFilePath, PROFILE_FILE_PATH } from '../../src/utils/export/format';
import type { Seal } from '../../src/utils/seal/seal';
import { createMemoryReader } from '../fakes/device/fakeFiles';
import { createFakeKeyDerivation } from '../fakes/device/fakeKeyDerivation';
import { createFakeRandom } from '../fakes/device/fakeRandom';
import { buildNurse, buildSeal, SEALED_AT } from './dossiers';

export const PASSPHRASE = 'égard fixture passphrase';
export const EXPORT_FIXTURE_PATH = 'test/fixtures/export-v1/export.zip';
export const FIRST_ENTRY_NAME = 'entries/000001.bin';

/** File contents by path. */
export type FileMap = Record<string, Uint8Array>;

const fakeDeriveKey = createFakeKeyDerivation().deriveScryptKey;

export function buildExportFiles({
  nurse = buildNurse(),
  seals = [buildSeal()] as Seal[],
  drafts = [] as DraftDossier[],
} = {}): FileMap {
  const files: FileMap = { [PROFILE_FILE_PATH]: serializeRecord(nurse) };
  for (const seal of seals)
    files[getDossierFilePath(JSON.parse(seal.sealedContent).dossierId)] = serializeRecord(seal);
  for (const draft of drafts) files[getDossierFilePath(draft.id)] = serializeRecord(draft);
  return files;
}

export async function buildExport(
  files = buildExportFiles(),
  { passphrase = PASSPHRASE, deriveKey = fakeDeriveKey } = {},
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const writer = await createExportWriter({
    passphrase,
    deriveKey,
    createdAt: new Date(SEALED_AT),
    getRandomBytes: createFakeRandom('export').getBytes,
    write: async (bytes) => void chunks.push(bytes),
  });
  for (const [filePath, bytes] of Object.entries(files)) await writer.addFile(filePath, bytes);
  await writer.finish();
  return concatenateBytes(chunks);
}

export async function decryptAllFiles(
  zip: Uint8Array,
  { passphrase = PASSPHRASE, deriveKey = fakeDeriveKey } = {},
): Promise<FileMap> {
  const files = await unlockExport(await inspectExport(createMemoryReader(zip)), passphrase, deriveKey);
  return Object.fromEntries(
    await Promise.all(files.map(async (file) => [file.filePath, await file.decrypt()])),
  );
}

/** Repacks `zip` with one entry edited and correct checksums. Returning null removes the entry. */
export function editZipEntry(
  zip: Uint8Array,
  entryName: string,
  edit: (bytes: Uint8Array) => Uint8Array | null,
): Uint8Array {
  const { [entryName]: bytes = new Uint8Array(), ...otherEntries } = unzipSync(zip);
  const editedBytes = edit(bytes);
  return zipSync({ ...otherEntries, ...(editedBytes && { [entryName]: editedBytes }) }, { level: 0 });
}

export function editHeader(
  zip: Uint8Array,
  { scrypt = {}, ...overrides }: { scrypt?: object; formatVersion?: number },
): Uint8Array {
  return editZipEntry(zip, 'header.json', (bytes) => {
    const header = JSON.parse(decodeUtf8(bytes));
    return encodeUtf8(JSON.stringify({ ...header, ...overrides, scrypt: { ...header.scrypt, ...scrypt } }));
  });
}

export function flipLastBit(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte, index) => (index === bytes.length - 1 ? byte ^ 1 : byte));
}
