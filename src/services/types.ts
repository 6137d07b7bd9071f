import type { DeviceServices } from './device/types';
import type { AuthService } from './firebase/authTypes';
import type { Backend } from './firebase/backendTypes';
import type { TranscriptionService } from './firebase/transcriptionTypes';

export interface AppConfig {
  /** Origin of the verification page, without a trailing slash. It is printed in every QR code. */
  verificationBaseUrl: string;
  appVersion: string;
}

/** Everything outside the app's own logic. An entry point builds it and passes it to `<App>`. */
export interface Services extends DeviceServices {
  config: AppConfig;
  auth: AuthService;
  backend: Backend;
  transcription: TranscriptionService;
}
