import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import type { RefusalReason } from '../../../src/utils/server/contracts';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalid_request: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  role_missing: 'permission-denied',
  rate_limited: 'resource-exhausted',
  original_not_published: 'failed-precondition',
  unsupported_version: 'failed-precondition',
  content_too_large: 'invalid-argument',
  content_malformed: 'invalid-argument',
  content_not_canonical: 'invalid-argument',
  requirements_not_met: 'invalid-argument',
  inconsistent_supersession: 'invalid-argument',
  foreign_content: 'permission-denied',
  foreign_dossier: 'permission-denied',
  foreign_original: 'permission-denied',
  already_sealed: 'already-exists',
  already_superseded: 'already-exists',
  mail_unavailable: 'unavailable',
  invalid_code: 'permission-denied',
  too_many_attempts: 'resource-exhausted',
  audio_too_large: 'invalid-argument',
  audio_too_long: 'invalid-argument',
  provider_error: 'unavailable',
};

/** `message` reaches the caller: it names fields and never holds their values. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}

/** Validates the data of a callable request. Throws the `invalid_request` refusal. */
export function parseRequestData<Data>(schema: z.ZodType<Data>, data: unknown): Data {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const invalidPaths = result.error.issues.map((issue) => ['data', ...issue.path].join('.'));
  throw createRefusal('invalid_request', `Invalid request: ${invalidPaths.join(', ')}`);
}
