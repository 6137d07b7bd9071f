import type { Persistence } from 'firebase/auth';

import { version } from '../../package.json';
import { createServices } from '../../src/services/createServices';
import type { DeviceServices } from '../../src/services/device/types';
import { createFirebaseConnection } from '../../src/services/firebase/connection';
import type { Services } from '../../src/services/types';
import { EMULATOR_HOST, FIREBASE_OPTIONS, PORTS } from './config';
import { connectEmulators } from './connectEmulators';

export interface EmulatorServicesOptions {
  device: DeviceServices;
  persistence: Persistence;
  host?: string;
  /** Must differ for each device of one process. */
  appName?: string;
}

/** The app's real Firebase services, pointed at the emulators. */
export function createEmulatorServices(options: EmulatorServicesOptions): Services {
  const { device, persistence, host = EMULATOR_HOST, appName } = options;
  const connection = createFirebaseConnection(FIREBASE_OPTIONS, persistence, appName);
  connectEmulators(connection, host);
  const config = { verificationBaseUrl: `http://${host}:${PORTS.hosting}`, appVersion: version };
  return createServices({ device, connection, config });
}
