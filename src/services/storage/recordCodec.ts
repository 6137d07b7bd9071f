import { z } from 'zod';

import type { Cipher } from './cipher';

const STORAGE_VERSION = 1;

const envelopeSchema = z.strictObject({ version: z.literal(STORAGE_VERSION), value: z.unknown() });

export type DecodeResult<Value> = { isReadable: true; value: Value | null } | { isReadable: false };

export function encodeRecord(cipher: Cipher, value: unknown): string {
  return cipher.encryptText(JSON.stringify({ version: STORAGE_VERSION, value }));
}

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
  if (envelope.data.value === null) return { isReadable: true, value: null };
  const result = schema.safeParse(envelope.data.value);
  return result.success ? { isReadable: true, value: result.data } : { isReadable: false };
}
