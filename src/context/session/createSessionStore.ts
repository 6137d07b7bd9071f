import { createStore, type StoreApi } from 'zustand';

import type { Unsubscribe } from '../../services/device/types';
import type { AuthUser } from '../../services/firebase/authTypes';
import { createLocalSessionStore, type LocalSession } from '../../services/session/localSession';
import { registerSignIn } from '../../services/session/registerSignIn';
import type { Services } from '../../services/types';
import { AuthError } from '../../utils/auth/authError';
import { openAccount } from '../account/openAccount';
import type { SessionActions, SessionState, SignedInState } from './sessionState';
import { watchSession } from './watchSession';

export interface SessionStore {
  store: StoreApi<SessionState>;
  actions: SessionActions;
}

type SessionEntry = Pick<SignedInState, 'origin' | 'isPasswordResetPending'>;

export function createSessionStore(services: Services): SessionStore {
  const { auth } = services;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const localSessions = createLocalSessionStore(services);
  let stopWatching: Unsubscribe | null = null;
  let isStopped = false;

  function getSignedInState(): SignedInState | null {
    const state = store.getState();
    return state.status === 'signed_in' ? state : null;
  }

  function updateSignedInState(changes: Partial<SignedInState>): void {
    const state = getSignedInState();
    if (state !== null) store.setState({ ...state, ...changes }, true);
  }

  function closeAccount(nextStatus: Exclude<SessionState['status'], 'signed_in'>): void {
    stopWatching?.();
    // Sign-out flushes first and reports a failure. Elsewhere no screen is left to report it on.
    void Promise.allSettled([getSignedInState()?.accountStore.close()]);
    store.setState({ status: nextStatus }, true);
  }

  async function refreshRole(): Promise<void> {
    const authUid = getSignedInState()?.session.authUid;
    if (authUid === undefined) return;
    const hasRole = await auth.fetchHasRole(authUid);
    const state = getSignedInState();
    if (state?.session.authUid !== authUid || state.session.hasRole === hasRole) return;
    const session = { ...state.session, hasRole };
    updateSignedInState({ session });
    if (hasRole) void state.accountStore.actions.syncNow();
    await localSessions.write(session);
  }

  /** Failing is the normal case offline: the cached role then stands. */
  function refreshRoleInBackground(): void {
    void Promise.allSettled([refreshRole()]);
  }

  async function openSession(session: LocalSession, entry: SessionEntry): Promise<void> {
    const previousState = getSignedInState();
    const keptStore = previousState?.session.authUid === session.authUid ? previousState.accountStore : null;
    if (keptStore === null) closeAccount('loading');
    else stopWatching?.();
    const accountStore = keptStore ?? (await openAccount(services, session.authUid));
    store.setState({ status: 'signed_in', session, accountStore, isExpired: false, ...entry }, true);
    if (isStopped) return closeAccount('loading');
    stopWatching = watchSession(services, session.authUid, {
      onExpired: () => updateSignedInState({ isExpired: true }),
      onRoleStale: refreshRoleInBackground,
    });
    void keptStore?.actions.syncNow();
  }

  async function openStoredSession(): Promise<void> {
    const session = await localSessions.read();
    if (session === null) {
      closeAccount('signed_out');
      // Completes a sign-out, or undoes a sign-in, that the last run left halfway.
      void Promise.allSettled([auth.signOut()]);
      return;
    }
    await openSession(session, { origin: 'stored', isPasswordResetPending: false });
    refreshRoleInBackground();
  }

  async function completeSignIn(user: AuthUser, isPasswordResetPending: boolean): Promise<void> {
    const session = await registerSignIn(services, user);
    await openSession(session, { origin: 'sign_in', isPasswordResetPending }).catch(() =>
      closeAccount('storage_locked'),
    );
  }

  async function signOut(): Promise<void> {
    try {
      await getSignedInState()?.accountStore.actions.flushWrites();
      await localSessions.remove();
    } catch (error) {
      throw new AuthError('storage_unavailable', error);
    }
    closeAccount('signed_out');
    await auth.signOut();
  }

  const actions: SessionActions = {
    async start() {
      isStopped = false;
      store.setState({ status: 'loading' }, true);
      await openStoredSession().catch(() => closeAccount('storage_locked'));
    },
    stop() {
      isStopped = true;
      closeAccount('loading');
    },
    signInWithPassword: async (email, password) =>
      completeSignIn(await auth.signInWithPassword(email, password), false),
    signInWithCode: async (email, code, { isPasswordReset }) =>
      completeSignIn(await auth.signInWithCode(email, code), isPasswordReset),
    finishPasswordReset: () => updateSignedInState({ isPasswordResetPending: false }),
    refreshRole,
    signOut,
  };

  return { store, actions };
}
