import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import { SERVER_REGION } from '../../utils/server/contracts';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseConnection(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  // Firestore logs the whole payload of a failed write, which is patient data.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, SERVER_REGION),
  };
}
