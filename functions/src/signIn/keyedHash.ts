import { createHmac } from 'node:crypto';

import { signInCodeKey } from '../parameters';

const MIN_KEY_LENGTH = 32;

/** Firestore holds addresses, IP addresses and codes only in this form. */
export function computeKeyedHash(...values: string[]): string {
  const key = signInCodeKey.value();
  if (key.length < MIN_KEY_LENGTH) {
    throw new Error(
      `Invalid SIGN_IN_CODE_KEY length: expected at least ${MIN_KEY_LENGTH}, received ${key.length}`,
    );
  }
  return createHmac('sha256', key).update(JSON.stringify(values)).digest('hex');
}
