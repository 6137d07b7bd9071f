import { logger } from 'firebase-functions/logger';

import { raceWithTimeout } from '../../../src/utils/raceWithTimeout';
import { verifyTokenSchema } from '../../../src/utils/seal/v1/fields';
import { getErrorCode } from '../getErrorCode';
import type { LookupResult } from './lookupResult';

/** Firestore retries an outage for longer than the 60 s after which Hosting shows its own error. */
export const LOOKUP_TIMEOUT_MS = 25_000;

/** Returns the token of `/v/{verifyToken}` or `/v/{verifyToken}/match`, or null for any other path. */
export function parseVerifyToken(urlPath: string): string | null {
  const candidate = /^\/v\/([^/]+)(?:\/match)?\/?$/.exec(urlPath)?.[1];
  return verifyTokenSchema.safeParse(candidate).data ?? null;
}

/** Runs `lookUp`. A failure or a timeout gives the error page, never a seal status. */
export async function runLookup(
  verifyToken: string | null,
  lookUp: (verifyToken: string) => Promise<LookupResult>,
): Promise<LookupResult> {
  if (verifyToken === null) return { status: 'malformed_link' };
  try {
    const timeoutError = new DOMException('Lookup timed out', 'TimeoutError');
    return await raceWithTimeout(lookUp(verifyToken), LOOKUP_TIMEOUT_MS, timeoutError);
  } catch (error) {
    logger.error('Seal lookup failed', { errorCode: getErrorCode(error) });
    return { status: 'unavailable' };
  }
}
