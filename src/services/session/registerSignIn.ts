import { AuthError } from '../../utils/auth/authError';
import type { AuthUser } from '../firebase/authTypes';
import type { Services } from '../types';
import { createLocalSessionStore, type LocalSession } from './localSession';

/** Fetches the role of a user who has just authenticated, and stores the session for offline starts. */
export async function registerSignIn(services: Services, user: AuthUser): Promise<LocalSession> {
  const session = { ...user, hasRole: await services.auth.fetchHasRole(user.authUid) };
  try {
    await createLocalSessionStore(services).write(session);
  } catch (error) {
    throw new AuthError('storage_unavailable', error);
  }
  return session;
}
