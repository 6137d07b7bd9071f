import moment from 'moment';

import { createClock, TIMESTAMP_FORMAT } from '../../../src/services/device/clock';
import type {
  AppStateService,
  Clock,
  LocalAuthentication,
  LocationService,
} from '../../../src/services/device/types';
import { createFakeAppState } from '../../../test/fakes/device/fakeSystem';
import { getDeviceSettings, subscribeToDeviceSettings } from '../deviceSettings';
import { showNotice } from '../showNotice';

const SAINT_FLOUR_POSITION = { latitude: 45.0336, longitude: 3.0928, accuracyM: 12 };

function getEpochMs(): number {
  return Date.now() + getDeviceSettings().clockOffsetMs;
}

export const previewClock: Clock = {
  ...createClock(),
  getEpochMs,
  getTimestamp: () => moment(getEpochMs()).format(TIMESTAMP_FORMAT),
};

function waitForSettingsChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToDeviceSettings(() => {
      unsubscribe();
      resolve();
    });
  });
}

export const previewLocation: LocationService = {
  async getPosition() {
    const status = getDeviceSettings().locationStatus;
    if (status === 'searching') return waitForSettingsChange().then(previewLocation.getPosition);
    if (status !== 'recorded') return { status };
    showNotice('simulated GPS position');
    return { status, ...SAINT_FLOUR_POSITION };
  },
};

export const previewLocalAuthentication: LocalAuthentication = {
  hasPasscode: async () => getDeviceSettings().hasPasscode,
  async authenticate() {
    showNotice('simulated unlock prompt');
    return getDeviceSettings().isUnlockAccepted;
  },
};

export function createPreviewAppState(): AppStateService {
  const appState = createFakeAppState();
  const reportChange = (): void => {
    const status = document.hidden ? 'background' : getDeviceSettings().appStatus;
    if (status !== appState.getStatus()) appState.setStatus(status);
  };
  reportChange();
  subscribeToDeviceSettings(reportChange);
  document.addEventListener('visibilitychange', reportChange);
  return appState;
}
