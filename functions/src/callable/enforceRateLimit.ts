import { getFirestore } from 'firebase-admin/firestore';

import { HOURLY_LIMITS, type RateLimitName, readRateLimit } from '../rateLimit';
import { createRefusal } from './refusal';

/** Counts one request for `key`. Throws the `rate_limited` refusal when the limit is exhausted. */
export async function enforceRateLimit(limitName: RateLimitName, key: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const rateLimit = await readRateLimit(transaction, limitName, key);
    if (rateLimit.isExhausted) {
      throw createRefusal('rate_limited', `Exceeded ${limitName}: ${HOURLY_LIMITS[limitName]} per hour`);
    }
    rateLimit.recordHit();
  });
}
