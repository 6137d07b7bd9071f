import { z } from 'zod';

import { ExportError } from './exportError';
import {
  EXPORT_FORMAT_VERSION,
  type ExportHeader,
  HEADER_ENTRY_NAME,
  headerSchema,
  parseJsonBytes,
  SCRYPT_PARAMETERS,
  type ScryptParameters,
} from './format';

/** 256 MiB of working memory, which a phone can still allocate. */
const MAX_SCRYPT_COST = 2 ** 18;

const laterVersionSchema = z.object({ formatVersion: z.int().gt(EXPORT_FORMAT_VERSION) });

function assertSupportedScrypt({ N, r, p }: ScryptParameters): void {
  const isCostSupported = N > 1 && N <= MAX_SCRYPT_COST && Number.isInteger(Math.log2(N));
  if (isCostSupported && r === SCRYPT_PARAMETERS.r && p === SCRYPT_PARAMETERS.p) return;
  throw new ExportError(
    'unsupported_scrypt',
    `Unsupported scrypt parameters: expected N a power of 2 up to ${MAX_SCRYPT_COST}, ` +
      `r=${SCRYPT_PARAMETERS.r}, p=${SCRYPT_PARAMETERS.p}; received N=${N}, r=${r}, p=${p}`,
  );
}

export function parseExportHeader(bytes: Uint8Array): ExportHeader {
  const json = parseJsonBytes(bytes);
  const laterVersion = laterVersionSchema.safeParse(json).data?.formatVersion;
  if (laterVersion !== undefined) {
    throw new ExportError(
      'newer_version',
      `Export from a newer version of the app: expected formatVersion ${EXPORT_FORMAT_VERSION}, received ${laterVersion}`,
    );
  }
  const header = headerSchema.safeParse(json).data;
  if (header === undefined) throw new ExportError('damaged', `Damaged export: invalid ${HEADER_ENTRY_NAME}`);
  assertSupportedScrypt(header.scrypt);
  return header;
}
