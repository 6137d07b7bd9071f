import { secretbox } from 'tweetnacl';

import { ExportError } from './exportError';
import { parseExportHeader } from './exportHeader';
import {
  type ExportHeader,
  HEADER_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  parseJsonBytes,
} from './format';
import { assertWithinLimit } from './limits';
import { type DeriveKey, encodePassphrase } from './passphrase';
import { type ByteSource, readZipDirectory, readZipEntry, startsWithZipEntry } from './zipReader';

/** An export whose structure, version and limits are checked. */
export interface LockedExport {
  header: ExportHeader;
  readEntry(entryName: string): Promise<Uint8Array>;
}

export interface ExportFile {
  filePath: string;
  /** Rejects with the reason `damaged` when the entry is missing, truncated or altered. */
  decrypt(): Promise<Uint8Array>;
}

/** Makes every check that needs no passphrase. Rejects with an `ExportError`. */
export async function inspectExport(source: ByteSource): Promise<LockedExport> {
  assertWithinLimit('file_too_large', source.byteCount);
  const entries = await readZipDirectory(source);
  if (entries === null && (await startsWithZipEntry(source, HEADER_ENTRY_NAME))) {
    throw new ExportError('truncated', `Truncated export: no ZIP directory in its ${source.byteCount} bytes`);
  }
  if (!entries?.has(HEADER_ENTRY_NAME)) {
    throw new ExportError(
      'not_an_export',
      `Not an Égard export: expected a ZIP file with ${HEADER_ENTRY_NAME}`,
    );
  }
  entries.forEach((entry) => assertWithinLimit('entry_too_large', entry.byteCount));

  const readEntry = async (entryName: string): Promise<Uint8Array> => {
    const entry = entries.get(entryName);
    if (entry === undefined) throw new ExportError('damaged', `Damaged export: ${entryName} is missing`);
    if (entry.isCompressed) {
      throw new ExportError(
        'not_an_export',
        `Not an Égard export: ${entryName} is compressed; use the original file`,
      );
    }
    return readZipEntry(source, entry);
  };
  return { header: parseExportHeader(await readEntry(HEADER_ENTRY_NAME)), readEntry };
}

/** Opens the manifest and lists its files, none of which is read yet. Rejects with an `ExportError`. */
export async function unlockExport(
  { header, readEntry }: LockedExport,
  passphrase: string,
  deriveKey: DeriveKey,
): Promise<ExportFile[]> {
  const { salt, ...scryptParameters } = header.scrypt;
  const encryptedManifest = await readEntry(MANIFEST_ENTRY_NAME);
  const key = await deriveKey(encodePassphrase(passphrase), salt, scryptParameters);
  const manifestBytes = secretbox.open(encryptedManifest, header.manifestNonce, key);
  if (manifestBytes === null) {
    throw new ExportError('wrong_passphrase', `Wrong passphrase, or damaged ${MANIFEST_ENTRY_NAME}`);
  }
  const manifest = manifestSchema.safeParse(parseJsonBytes(manifestBytes)).data;
  if (manifest === undefined) {
    throw new ExportError('damaged', `Damaged export: invalid file list in ${MANIFEST_ENTRY_NAME}`);
  }
  return manifest.files.map(({ entryName, filePath, nonce }) => ({
    filePath,
    async decrypt() {
      const bytes = secretbox.open(await readEntry(entryName), nonce, key);
      if (bytes === null) {
        throw new ExportError(
          'damaged',
          `Damaged export: ${entryName} (${filePath}) is truncated or altered`,
        );
      }
      return bytes;
    },
  }));
}
