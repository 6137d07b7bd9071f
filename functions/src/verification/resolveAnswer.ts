import { logger } from 'firebase-functions/logger';

import { verifyTokenSchema } from '../../../src/utils/seal/v1/fields';
import { getErrorCode } from '../getErrorCode';
import type { Answer } from './answer';

/** Firestore retries an outage for longer than the 60 s after which Hosting shows its own error. */
export const LOOKUP_TIMEOUT_MS = 25_000;

/** Returns the token of `/v/{verifyToken}` or `/v/{verifyToken}/match`, or null for any other path. */
export function parseVerifyToken(urlPath: string): string | null {
  const candidate = /^\/v\/([^/]+)(?:\/match)?\/?$/.exec(urlPath)?.[1];
  return verifyTokenSchema.safeParse(candidate).data ?? null;
}

/** Runs `lookUp`. A failure or a timeout gives the error page, never a seal status. */
export async function resolveAnswer(
  verifyToken: string | null,
  lookUp: (verifyToken: string) => Promise<Answer>,
): Promise<Answer> {
  if (verifyToken === null) return { status: 'malformed_link' };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new DOMException('Lookup timed out', 'TimeoutError')), LOOKUP_TIMEOUT_MS);
  });
  try {
    return await Promise.race([lookUp(verifyToken), timeout]);
  } catch (error) {
    logger.error('Seal lookup failed', { errorCode: getErrorCode(error) });
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
