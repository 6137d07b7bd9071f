import { randomUUID } from 'node:crypto';

import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { FIREBASE_OPTIONS } from '../../../dev/emulators/config';
import { connectEmulators } from '../../../dev/emulators/connectEmulators';
import type { Credentials } from '../../../dev/emulators/createEmulatorAccount';
import { createFirebaseBackend } from '../../../src/services/firebase/backend';
import { createFirebaseConnection } from '../../../src/services/firebase/connection';
import { createFakeDeviceServices } from '../../fakes/device/createFakeDeviceServices';

/** A fake phone whose real Firebase client is signed in on the emulators. */
export async function createEmulatorDevice({ email, password }: Credentials) {
  const connection = createFirebaseConnection(FIREBASE_OPTIONS, inMemoryPersistence, randomUUID());
  connectEmulators(connection);
  await signInWithEmailAndPassword(connection.auth, email, password);
  return { ...createFakeDeviceServices({ seed: randomUUID() }), backend: createFirebaseBackend(connection) };
}
