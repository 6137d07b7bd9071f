import type {
  AppStateService,
  AppStatus,
  BackgroundTaskService,
  KeepAwakeService,
  LocalAuthentication,
  LocationService,
  NetworkService,
  PositionResult,
  ScreenPrivacy,
} from '../../../src/services/device/types';
import { createEmitter } from './emitter';

export interface FakeNetwork extends NetworkService {
  /** Notifies the subscribers. It does not cut any request. */
  setConnected(isConnected: boolean): void;
}

export interface FakeAppState extends AppStateService {
  setStatus(status: AppStatus): void;
}

export interface FakeLocation extends LocationService {
  /** A pending promise simulates a slow fix. */
  result: PositionResult | Promise<PositionResult>;
}

export interface FakeLocalAuthentication extends LocalAuthentication {
  isPasscodeSet: boolean;
  isAccepted: boolean;
  promptMessages: string[];
}

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isEnabled: boolean;
}

export interface FakeBackgroundTask extends BackgroundTaskService {
  isRegistered: boolean;
}

export interface FakeKeepAwake extends KeepAwakeService {
  isScreenKeptOn: boolean;
}

export function createFakeNetwork(): FakeNetwork {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setConnected: emit };
}

export function createFakeAppState(): FakeAppState {
  const { subscribe, emit } = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    subscribe,
    getStatus: () => currentStatus,
    setStatus(status) {
      currentStatus = status;
      emit(status);
    },
  };
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    result: { status: 'recorded', latitude: 47.32204, longitude: 5.04148, accuracyM: 12 },
    getPosition: async () => location.result,
  };
  return location;
}

export function createFakeLocalAuthentication(): FakeLocalAuthentication {
  const authentication: FakeLocalAuthentication = {
    isPasscodeSet: true,
    isAccepted: true,
    promptMessages: [],
    hasPasscode: async () => authentication.isPasscodeSet,
    async authenticate(promptMessage) {
      authentication.promptMessages.push(promptMessage);
      return authentication.isAccepted;
    },
  };
  return authentication;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isEnabled: false,
    async enableProtection() {
      screenPrivacy.isEnabled = true;
    },
  };
  return screenPrivacy;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  const backgroundTask: FakeBackgroundTask = {
    isRegistered: false,
    async registerSyncTask() {
      backgroundTask.isRegistered = true;
    },
  };
  return backgroundTask;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isScreenKeptOn: false,
    keepScreenOn() {
      keepAwake.isScreenKeptOn = true;
      return () => void (keepAwake.isScreenKeptOn = false);
    },
  };
  return keepAwake;
}
