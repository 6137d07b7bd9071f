import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';
import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** Accepts surrounding spaces and any case. */
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

export async function findAccount(email: string): Promise<UserRecord | null> {
  try {
    return await getAuth().getUserByEmail(email);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}
