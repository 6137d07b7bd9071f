import type { Language } from '../../utils/server/contracts';
import type { Unsubscribe } from '../device/types';

export interface AuthUser {
  authUid: string;
  email: string;
}

/** Sign-in and the nurse's role. A refused or failed request rejects with an `AuthError`. */
export interface AuthService {
  /**
   * Reports who holds the server session, then each change; null once it is revoked.
   * Offline, the first report can take 60 s.
   */
  subscribe(listener: (authUid: string | null) => void): Unsubscribe;
  signInWithPassword(email: string, password: string): Promise<AuthUser>;
  /** Resolves alike for known and unknown addresses. */
  requestSignInCode(email: string, language: Language): Promise<void>;
  signInWithCode(email: string, code: string): Promise<AuthUser>;
  /** Rejects with `recent_sign_in_required` a few minutes after sign-in. */
  setPassword(password: string): Promise<void>;
  /** Checks the session with the server, then tells whether `authUid` has the nurse role. */
  fetchHasRole(authUid: string): Promise<boolean>;
  signOut(): Promise<void>;
}
