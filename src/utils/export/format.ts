import { secretbox } from 'tweetnacl';
import { z } from 'zod';

import { decodeBase64, decodeUtf8 } from '../encoding/bytes';

export const EXPORT_FORMAT_VERSION = 1;
export const SCRYPT_PARAMETERS = { N: 2 ** 17, r: 8, p: 1 };
export type ScryptParameters = typeof SCRYPT_PARAMETERS;

export const HEADER_ENTRY_NAME = 'header.json';
export const MANIFEST_ENTRY_NAME = 'manifest.bin';
export const PROFILE_FILE_PATH = 'profile.json';

/** The only paths that a manifest may name. None of them can leave an output directory. */
const FILE_PATH_PATTERN = /^(profile\.json|dossiers\/[\w-]{1,64}\.json|attestations\/[\w-]{1,64}\.pdf)$/;

const bytesSchema = z.base64().transform(decodeBase64);
const nonceSchema = bytesSchema.refine((nonce) => nonce.length === secretbox.nonceLength);

export const headerSchema = z.object({
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  scrypt: z.object({ N: z.int(), r: z.int(), p: z.int(), salt: bytesSchema }),
  manifestNonce: nonceSchema,
});
export type ExportHeader = z.output<typeof headerSchema>;

const manifestFileSchema = z.object({
  entryName: z.string().regex(/^entries\/\d{6}\.bin$/),
  filePath: z.string().regex(FILE_PATH_PATTERN),
  nonce: nonceSchema,
});

export const manifestSchema = z.object({
  files: z
    .array(manifestFileSchema)
    .refine((files) => new Set(files.map((file) => file.entryName)).size === files.length)
    .refine((files) => new Set(files.map((file) => file.filePath)).size === files.length),
});

export function getDossierFilePath(dossierId: string): string {
  return `dossiers/${dossierId}.json`;
}

export function getAttestationFilePath(dossierId: string): string {
  return `attestations/${dossierId}.pdf`;
}

export function isDossierFilePath(filePath: string): boolean {
  return filePath.startsWith('dossiers/');
}

/** Returns undefined for invalid JSON, because the parser's error would quote the text. */
export function parseJsonBytes(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch {
    return undefined;
  }
}
