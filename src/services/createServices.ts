import type { DeviceServices } from './device/types';
import { createFirebaseAuthService } from './firebase/authService';
import { createFirebaseBackend } from './firebase/backend';
import type { FirebaseConnection } from './firebase/connection';
import { createFirebaseTranscription } from './firebase/transcription';
import type { AppConfig, Services } from './types';

interface ServiceDependencies {
  device: DeviceServices;
  connection: FirebaseConnection;
  config: AppConfig;
}

/** Assembles `Services`. Each entry point chooses the device and the Firebase project. */
export function createServices({ device, connection, config }: ServiceDependencies): Services {
  return {
    ...device,
    config,
    auth: createFirebaseAuthService(connection),
    backend: createFirebaseBackend(connection),
    transcription: createFirebaseTranscription(connection.functions),
  };
}
