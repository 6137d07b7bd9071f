import type { LocalSession } from '../../services/session/localSession';
import type { AccountStore } from '../account/accountState';

export interface SignedInState {
  status: 'signed_in';
  session: LocalSession;
  accountStore: AccountStore;
  /** `stored` when the app started from the local session, without any authentication. */
  origin: 'stored' | 'sign_in';
  /** True from a "forgot your password" sign-in until a password is chosen or declined. */
  isPasswordResetPending: boolean;
  /** True once the server session has ended. The account stays open, so unsaved edits survive. */
  isExpired: boolean;
}

export type SessionState = { status: 'loading' | 'storage_locked' | 'signed_out' } | SignedInState;

/** The asynchronous actions reject with an `AuthError`, except `start`. */
export interface SessionActions {
  /** Opens the account of the local session, without the network. Also retries after `storage_locked`. */
  start(): Promise<void>;
  stop(): void;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithCode(email: string, code: string, options: { isPasswordReset: boolean }): Promise<void>;
  finishPasswordReset(): void;
  /** Asks the server for the role and caches the answer. */
  refreshRole(): Promise<void>;
  /** Keeps the account's encrypted data. Refuses while an edit cannot be saved. */
  signOut(): Promise<void>;
}
