import type { Services } from '../../src/services/types';
import type { Credentials } from '../emulators/createEmulatorAccount';
import { type DeviceSeed, seedDevice } from '../seed/seedDevice';
import { type DeviceSettings, updateDeviceSettings } from './deviceSettings';
import { openedUrls } from './fakes/previewOutputs';

/** The state of the phone that a test sets before the app starts. */
export interface PreviewSetup {
  settings: Partial<DeviceSettings>;
  signIn?: { credentials: Credentials; seed: DeviceSeed };
}

declare global {
  interface Window {
    /** For tests and the browser console. */
    egard: { updateDeviceSettings: typeof updateDeviceSettings; openedUrls: string[] };
    /** Defined by the test runner. Returns null after a reload. */
    takePreviewSetup?(): Promise<PreviewSetup | null>;
  }
}

export async function installPreviewControls(services: Services): Promise<void> {
  window.egard = { updateDeviceSettings, openedUrls };
  const setup = await window.takePreviewSetup?.();
  if (!setup) return;
  const { settings, signIn } = setup;
  const { clockOffsetMs = 0, isOffline = false } = settings;
  updateDeviceSettings({ clockOffsetMs });
  if (signIn) {
    await seedDevice(services, signIn.credentials, signIn.seed, () => updateDeviceSettings({ isOffline }));
  }
  updateDeviceSettings(settings);
}
