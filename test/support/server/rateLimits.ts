import { adminFirestore } from '../../../dev/emulators/admin';
import { HOURLY_LIMITS, type RateLimitName } from '../../../functions/src/rateLimit';

const HOUR_MS = 60 * 60 * 1000;

/** Stores as many hits as the limit allows, all at `hitTimeMs`. */
export async function exhaustRateLimit(
  limitName: RateLimitName,
  key: string,
  hitTimeMs = Date.now(),
): Promise<void> {
  const hitTimesMs = Array(HOURLY_LIMITS[limitName]).fill(hitTimeMs);
  await adminFirestore.doc(`rateLimits/${limitName}:${key}`).set({ hitTimesMs });
}

/** Moves the hits of an exhausted limit an hour into the past. */
export function expireRateLimit(limitName: RateLimitName, key: string): Promise<void> {
  return exhaustRateLimit(limitName, key, Date.now() - HOUR_MS);
}
