import type { CallableRequest } from 'firebase-functions/https';

import { getCollection } from '../database';
import { createRefusal } from './refusal';

/** Returns the caller's `authUid`. Throws unless the caller holds the nurse role at this moment. */
export async function requireNurse({ auth }: CallableRequest<unknown>): Promise<string> {
  if (auth === undefined) throw createRefusal('unauthenticated', 'The request has no valid ID token');
  const roleSnapshot = await getCollection('roles').doc(auth.uid).get();
  if (roleSnapshot.get('role') !== 'nurse') {
    throw createRefusal('role_missing', 'The account does not have the nurse role');
  }
  return auth.uid;
}
