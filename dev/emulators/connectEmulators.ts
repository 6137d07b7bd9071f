import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseConnection } from '../../src/services/firebase/connection';
import { EMULATOR_HOST, PORTS } from './config';

/** Must be called before the first request of `connection`. */
export function connectEmulators(connection: FirebaseConnection, host = EMULATOR_HOST): void {
  connectAuthEmulator(connection.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(connection.functions, host, PORTS.functions);
}
