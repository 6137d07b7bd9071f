import { z } from 'zod';

import type { Cipher } from './cipher';

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

type DecodeResult<Value> = { isReadable: true; value: Value | null } | { isReadable: false };

export function encodeRecord(cipher: Cipher, value: unknown): string {
  return cipher.encryptText(JSON.stringify({ version: STORAGE_VERSION, value }));
}

/** Throws on a value from a later version of the app: it is intact, and must stay as it is. */
export function decodeRecord<Value>(
  cipher: Cipher,
  schema: z.ZodType<Value>,
  storedText: string,
): DecodeResult<Value> {
  const json = cipher.decryptText(storedText);
  if (json === null) return { isReadable: false };
  // An authenticated plaintext was written by encodeRecord, so it is JSON.
  const envelope = envelopeSchema.safeParse(JSON.parse(json));
  if (!envelope.success) return { isReadable: false };
  const { version, value } = envelope.data;
  if (version > STORAGE_VERSION) {
    throw new RangeError(
      `Unsupported record version: expected at most ${STORAGE_VERSION}, received ${version}`,
    );
  }
  if (value === null) return { isReadable: true, value: null };
  const result = schema.safeParse(value);
  return result.success ? { isReadable: true, value: result.data } : { isReadable: false };
}
