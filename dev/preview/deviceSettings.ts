import type { AppStatus, PermissionStatus } from '../../src/services/device/types';
import { createEmitter } from '../../test/fakes/device/emitter';

/** The state of the simulated phone. It survives a reload. */
export interface DeviceSettings {
  /** Airplane mode: every request to the emulators fails. */
  isOffline: boolean;
  /** `searching` keeps the request pending until the status changes. */
  locationStatus: 'recorded' | 'denied' | 'unavailable' | 'searching';
  isDiskFull: boolean;
  isKeychainLocked: boolean;
  hasPasscode: boolean;
  isUnlockAccepted: boolean;
  isPrinterFailing: boolean;
  /** Applies to the dictations recorded while it is set. */
  isSpeechProviderFailing: boolean;
  /** Applies while the page is visible. A hidden page is always in the background. */
  appStatus: AppStatus;
  cameraPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  clockOffsetMs: number;
}

const STORAGE_KEY = 'preview-device-settings';
const DEFAULT_SETTINGS: DeviceSettings = {
  isOffline: false,
  locationStatus: 'recorded',
  isDiskFull: false,
  isKeychainLocked: false,
  hasPasscode: true,
  isUnlockAccepted: true,
  isPrinterFailing: false,
  isSpeechProviderFailing: false,
  appStatus: 'active',
  cameraPermission: 'granted',
  microphonePermission: 'granted',
  clockOffsetMs: 0,
};

const changeEmitter = createEmitter<DeviceSettings>();

export const subscribeToDeviceSettings = changeEmitter.subscribe;

export function getDeviceSettings(): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  const settings = { ...getDeviceSettings(), ...changes };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  changeEmitter.emit(settings);
}
