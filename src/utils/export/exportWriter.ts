import { secretbox } from 'tweetnacl';
import type { z } from 'zod';

import { encodeBase64, encodeUtf8 } from '../encoding/bytes';
import {
  EXPORT_FORMAT_VERSION,
  HEADER_ENTRY_NAME,
  type headerSchema,
  MANIFEST_ENTRY_NAME,
  type manifestSchema,
  SCRYPT_PARAMETERS,
} from './format';
import { type DeriveKey, encodePassphrase } from './passphrase';
import { README_TEXT } from './readme';
import { createZipWriter } from './zipWriter';

const SALT_BYTE_COUNT = 32;

interface ExportWriterOptions {
  passphrase: string;
  createdAt: Date;
  deriveKey: DeriveKey;
  getRandomBytes(byteCount: number): Uint8Array;
  write(bytes: Uint8Array): Promise<void>;
}

export interface ExportWriter {
  addFile(filePath: string, bytes: Uint8Array): Promise<void>;
  /** Writes the manifest. The export cannot be opened before this resolves. */
  finish(): Promise<void>;
}

/** Derives the key and starts an export. No file reaches `write` unencrypted. */
export async function createExportWriter(options: ExportWriterOptions): Promise<ExportWriter> {
  const { passphrase, createdAt, deriveKey, getRandomBytes, write } = options;
  const salt = getRandomBytes(SALT_BYTE_COUNT);
  const manifestNonce = getRandomBytes(secretbox.nonceLength);
  const key = await deriveKey(encodePassphrase(passphrase), salt, SCRYPT_PARAMETERS);
  const header: z.input<typeof headerSchema> = {
    formatVersion: EXPORT_FORMAT_VERSION,
    scrypt: { ...SCRYPT_PARAMETERS, salt: encodeBase64(salt) },
    manifestNonce: encodeBase64(manifestNonce),
  };
  const manifest: z.input<typeof manifestSchema> = { files: [] };

  const zip = createZipWriter(write, createdAt);
  await zip.addEntry(HEADER_ENTRY_NAME, encodeUtf8(JSON.stringify(header)));
  await zip.addEntry('README.txt', encodeUtf8(README_TEXT));

  return {
    async addFile(filePath, bytes) {
      const entryName = `entries/${String(manifest.files.length + 1).padStart(6, '0')}.bin`;
      const nonce = getRandomBytes(secretbox.nonceLength);
      manifest.files.push({ entryName, filePath, nonce: encodeBase64(nonce) });
      await zip.addEntry(entryName, secretbox(bytes, nonce, key));
    },
    async finish() {
      await zip.addEntry(
        MANIFEST_ENTRY_NAME,
        secretbox(encodeUtf8(JSON.stringify(manifest)), manifestNonce, key),
      );
      await zip.finish();
    },
  };
}
