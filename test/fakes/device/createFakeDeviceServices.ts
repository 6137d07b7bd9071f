import type { DeviceServices } from '../../../src/services/device/types';
import { createFailureInjector, type FailureInjector } from './failureInjector';
import { createFakeAudio, createFakeTextCamera, type FakeAudio, type FakeTextCamera } from './fakeCapture';
import { createFakeClock, type FakeClock } from './fakeClock';
import {
  createFakeDocumentPicker,
  createFakeFiles,
  type FakeDocumentPicker,
  type FakeFiles,
} from './fakeFiles';
import { createFakeKeyDerivation } from './fakeKeyDerivation';
import * as outputs from './fakeOutputs';
import { createFakeRandom } from './fakeRandom';
import {
  createFakeDatabases,
  createFakeSecureStore,
  type FakeDatabases,
  type FakeSecureStore,
} from './fakeStorage';
import * as system from './fakeSystem';

export interface FakeDeviceServices extends DeviceServices {
  failures: FailureInjector;
  clock: FakeClock;
  databases: FakeDatabases;
  secureStore: FakeSecureStore;
  files: FakeFiles;
  documentPicker: FakeDocumentPicker;
  printer: outputs.FakePrinter;
  sharing: outputs.FakeSharing;
  clipboard: outputs.FakeClipboard;
  linking: outputs.FakeLinking;
  brightness: outputs.FakeBrightness;
  keepAwake: system.FakeKeepAwake;
  location: system.FakeLocation;
  network: system.FakeNetwork;
  appState: system.FakeAppState;
  localAuthentication: system.FakeLocalAuthentication;
  screenPrivacy: system.FakeScreenPrivacy;
  backgroundTask: system.FakeBackgroundTask;
  audio: FakeAudio;
  textCamera: FakeTextCamera;
}

export interface FakeDeviceOptions {
  /** Differs for each device by default, so that two devices never generate the same id. */
  seed?: string | number;
  timestamp?: string;
  languageCode?: string;
}

/** One in-memory phone. Passing the same object to a new app instance simulates a restart. */
export function createFakeDeviceServices({
  seed = Math.random(),
  timestamp,
  languageCode = 'fr',
}: FakeDeviceOptions = {}): FakeDeviceServices {
  const failures = createFailureInjector();
  const files = createFakeFiles(failures);
  return {
    failures,
    files,
    clock: createFakeClock(timestamp),
    random: createFakeRandom(seed),
    databases: createFakeDatabases(failures),
    secureStore: createFakeSecureStore(failures),
    documentPicker: createFakeDocumentPicker(failures),
    printer: outputs.createFakePrinter(failures),
    sharing: outputs.createFakeSharing(files, failures),
    clipboard: outputs.createFakeClipboard(failures),
    linking: outputs.createFakeLinking(failures),
    brightness: outputs.createFakeBrightness(failures),
    keepAwake: system.createFakeKeepAwake(),
    location: system.createFakeLocation(),
    network: system.createFakeNetwork(),
    appState: system.createFakeAppState(),
    localAuthentication: system.createFakeLocalAuthentication(),
    screenPrivacy: system.createFakeScreenPrivacy(),
    backgroundTask: system.createFakeBackgroundTask(),
    keyDerivation: createFakeKeyDerivation(),
    locale: { getLanguageCode: () => languageCode },
    audio: createFakeAudio(failures),
    textCamera: createFakeTextCamera(),
  };
}
