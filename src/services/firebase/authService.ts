import {
  onAuthStateChanged,
  reload,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { AuthError } from '../../utils/auth/authError';
import { raceWithTimeout } from '../../utils/raceWithTimeout';
import type {
  RedeemSignInCodeRequest,
  RedeemSignInCodeResponse,
  RequestSignInCodeRequest,
} from '../../utils/server/contracts';
import { convertToAuthError } from './authFailures';
import type { AuthService } from './authTypes';
import type { FirebaseConnection } from './connection';

/** Firestore Lite has no timeout of its own. */
const AUTH_TIMEOUT_MS = 45_000;

async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await raceWithTimeout(request(), AUTH_TIMEOUT_MS, new AuthError('offline'));
  } catch (error) {
    throw convertToAuthError(error);
  }
}

export function createFirebaseAuthService({ auth, firestore, functions }: FirebaseConnection): AuthService {
  const requestCode = httpsCallable<RequestSignInCodeRequest>(functions, 'requestSignInCode');
  const redeemCode = httpsCallable<RedeemSignInCodeRequest, RedeemSignInCodeResponse>(
    functions,
    'redeemSignInCode',
  );

  async function getCurrentUser(): Promise<User> {
    await auth.authStateReady();
    if (auth.currentUser === null) throw new AuthError('session_expired');
    return auth.currentUser;
  }

  return {
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    signInWithPassword: (email, password) =>
      sendRequest(async () => {
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        return { authUid: user.uid, email };
      }),

    requestSignInCode: (email, language) =>
      sendRequest(async () => {
        await requestCode({ email, language });
      }),

    signInWithCode: (email, code) =>
      sendRequest(async () => {
        const { data } = await redeemCode({ email, code });
        const { user } = await signInWithCustomToken(auth, data.customToken);
        return { authUid: user.uid, email };
      }),

    setPassword: (password) => sendRequest(async () => updatePassword(await getCurrentUser(), password)),

    fetchHasRole: (authUid) =>
      sendRequest(async () => {
        // Unlike a cached token, this call notices a revoked session, and Firebase then signs out.
        await reload(await getCurrentUser());
        const snapshot = await getDoc(doc(firestore, 'roles', authUid));
        return snapshot.get('role') === 'nurse';
      }),

    signOut: () => sendRequest(() => signOut(auth)),
  };
}
