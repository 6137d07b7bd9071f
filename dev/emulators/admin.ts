import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_HOST, PORTS, PROJECT_ID } from './config';

// The Admin SDK takes the emulator addresses from the environment only.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const adminApp = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');

export const adminAuth = getAuth(adminApp);
/** Bypasses the security rules. */
export const adminFirestore = getFirestore(adminApp);
