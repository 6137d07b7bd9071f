import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getCollection } from './database';

const WINDOW_MS = 60 * 60 * 1000;

/** The number of hits that one key is allowed in any 60 minutes. */
export const HOURLY_LIMITS = {
  codeRequestsPerAddress: 5,
  codeRequestsPerCaller: 60,
  codeFailuresPerAddress: 5,
  codeRedemptionsPerCaller: 120,
  matchFailuresPerToken: 10,
  transcriptionsPerNurse: 60,
};
export type RateLimitName = keyof typeof HOURLY_LIMITS;

interface RateLimit {
  isExhausted: boolean;
  recordHit(): void;
}

const hitTimesSchema = z.array(z.number()).default([]);

/** Reads a rate limit inside `transaction`, so that concurrent requests cannot exceed it. */
export async function readRateLimit(
  transaction: Transaction,
  limitName: RateLimitName,
  key: string,
): Promise<RateLimit> {
  const snapshot = await transaction.get(getCollection('rateLimits').doc(`${limitName}:${key}`));
  const nowMs = Date.now();
  const hitTimesMs = hitTimesSchema
    .parse(snapshot.get('hitTimesMs'))
    .filter((hitTimeMs) => hitTimeMs > nowMs - WINDOW_MS);
  return {
    isExhausted: hitTimesMs.length >= HOURLY_LIMITS[limitName],
    recordHit: () => {
      // A TTL policy deletes the document after `expiresAt`.
      transaction.set(snapshot.ref, {
        hitTimesMs: [...hitTimesMs, nowMs],
        expiresAt: new Date(nowMs + WINDOW_MS),
      });
    },
  };
}
