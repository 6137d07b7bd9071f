import type { AuthService, AuthUser } from '../../src/services/firebase/authTypes';
import { AuthError } from '../../src/utils/auth/authError';

export const FAKE_SIGN_IN_CODE = '12345678';

export interface FakeAccount extends AuthUser {
  password: string | null;
  hasRole: boolean;
}

export interface FakeAuth extends AuthService {
  /** Addresses that a code was requested for, oldest first. */
  codeRecipients: string[];
  /** Adds an account, or replaces the one with the same `authUid`. */
  addAccount(account: FakeAccount): void;
  /** Null revokes the session. */
  setCurrentUser(authUid: string | null): void;
  /** Offline, requests fail and a new subscriber gets no first report, as with Firebase. */
  setOnline(isOnline: boolean): void;
  /** Makes `setPassword` ask for a new sign-in. */
  expireRecentSignIn(): void;
}

export function createFakeAuth(): FakeAuth {
  const accounts = new Map<string, FakeAccount>();
  const listeners = new Set<(authUid: string | null) => void>();
  const codeRecipients: string[] = [];
  let currentAuthUid: string | null = null;
  let isOnline = true;
  let isSignInRecent = true;

  function assertOnline(): void {
    if (!isOnline) throw new AuthError('offline');
  }

  function setCurrentUser(authUid: string | null): void {
    currentAuthUid = authUid;
    listeners.forEach((listener) => listener(authUid));
  }

  function findAccount(email: string): FakeAccount | undefined {
    return [...accounts.values()].find((account) => account.email === email);
  }

  function getCurrentAccount(): FakeAccount {
    const account = accounts.get(currentAuthUid ?? '');
    if (account === undefined) throw new AuthError('session_expired');
    return account;
  }

  function signIn({ authUid, email }: FakeAccount): AuthUser {
    isSignInRecent = true;
    setCurrentUser(authUid);
    return { authUid, email };
  }

  return {
    codeRecipients,
    setCurrentUser,
    addAccount: (account) => void accounts.set(account.authUid, { ...account }),
    setOnline(value) {
      isOnline = value;
    },
    expireRecentSignIn() {
      isSignInRecent = false;
    },
    subscribe(listener) {
      listeners.add(listener);
      if (isOnline || currentAuthUid === null) listener(currentAuthUid);
      return () => void listeners.delete(listener);
    },
    async signInWithPassword(email, password) {
      assertOnline();
      const account = findAccount(email);
      if (account?.password !== password) throw new AuthError('invalid_credentials');
      return signIn(account);
    },
    async requestSignInCode(email) {
      assertOnline();
      codeRecipients.push(email);
    },
    async signInWithCode(email, code) {
      assertOnline();
      const account = findAccount(email);
      const isValid = codeRecipients.includes(email) && code === FAKE_SIGN_IN_CODE;
      if (account === undefined || !isValid) throw new AuthError('invalid_code');
      return signIn(account);
    },
    async setPassword(password) {
      assertOnline();
      if (!isSignInRecent) throw new AuthError('recent_sign_in_required');
      getCurrentAccount().password = password;
    },
    async fetchHasRole(authUid) {
      assertOnline();
      if (authUid !== currentAuthUid) throw new AuthError('session_expired');
      return getCurrentAccount().hasRole;
    },
    signOut: async () => setCurrentUser(null),
  };
}
