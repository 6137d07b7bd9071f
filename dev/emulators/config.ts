import type { FirebaseOptions } from 'firebase/app';

import { emulators } from '../../firebase.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-egard';
export const FIREBASE_OPTIONS: FirebaseOptions = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
export const EMULATOR_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  hosting: emulators.hosting.port,
};

export const PORTS = {
  ...EMULATOR_PORTS,
  smtp: 2525,
  speechProvider: 8090,
  devServer: 8091,
  preview: 8081,
  phoneBundler: 8082,
};

export const VERIFICATION_BASE_URL = `http://${EMULATOR_HOST}:${PORTS.hosting}`;
export const DEV_SERVER_URL = `http://${EMULATOR_HOST}:${PORTS.devServer}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
