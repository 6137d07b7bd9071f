import { randomInt, timingSafeEqual } from 'node:crypto';

import { type DocumentReference, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../src/utils/server/contracts';
import { getCollection } from '../database';
import { readRateLimit } from '../rateLimit';
import { computeKeyedHash } from './keyedHash';

type RedemptionResult = 'redeemed' | 'invalid_code' | 'too_many_attempts';

const storedCodeSchema = z
  .object({ codeHash: z.string(), expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp) })
  .optional();

function getCodeReference(email: string): DocumentReference {
  return getCollection('signInCodes').doc(computeKeyedHash(email));
}

/** Creates the code of `email`, which replaces any earlier one. */
export async function issueSignInCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await getCodeReference(email).set({
    codeHash: computeKeyedHash(email, code),
    expiresAt: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60 * 1000),
  });
  return code;
}

/**
 * Checks and deletes the code in one transaction. Failures count per address, not per code: a resend
 * does not reset them, and an address without an account behaves like any other.
 */
export function consumeSignInCode(email: string, code: string): Promise<RedemptionResult> {
  return getFirestore().runTransaction(async (transaction): Promise<RedemptionResult> => {
    const failureLimit = await readRateLimit(transaction, 'codeFailuresPerAddress', computeKeyedHash(email));
    if (failureLimit.isExhausted) return 'too_many_attempts';
    const snapshot = await transaction.get(getCodeReference(email));
    const storedCode = storedCodeSchema.parse(snapshot.data());
    const isValid =
      storedCode !== undefined &&
      storedCode.expiresAt.toMillis() > Date.now() &&
      timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(computeKeyedHash(email, code)));
    if (!isValid) {
      failureLimit.recordHit();
      return 'invalid_code';
    }
    transaction.delete(snapshot.ref);
    return 'redeemed';
  });
}
