import { createAppStateService } from './appState';
import { audioService } from './audio';
import { backgroundTaskService } from './backgroundTask';
import { createBrightnessService } from './brightness';
import { clipboardService } from './clipboard';
import { createClock } from './clock';
import { databaseService } from './databases';
import { documentPicker } from './documentPicker';
import { fileService } from './files';
import { createKeepAwakeService } from './keepAwake';
import { keyDerivation } from './keyDerivation';
import { linkingService } from './linking';
import { localAuthentication } from './localAuthentication';
import { localeService } from './locale';
import { locationService } from './location';
import { networkService } from './network';
import { printer } from './printer';
import { randomSource } from './random';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { sharingService } from './sharing';
import { textCameraService } from './textCamera';
import type { DeviceServices } from './types';

/** The phone's real services. Importing this module loads their native modules. */
export function createDeviceServices(): DeviceServices {
  return {
    clock: createClock(),
    random: randomSource,
    databases: databaseService,
    secureStore,
    files: fileService,
    documentPicker,
    printer,
    sharing: sharingService,
    location: locationService,
    clipboard: clipboardService,
    linking: linkingService,
    brightness: createBrightnessService(),
    keepAwake: createKeepAwakeService(),
    network: networkService,
    appState: createAppStateService(),
    localAuthentication,
    screenPrivacy,
    backgroundTask: backgroundTaskService,
    keyDerivation,
    locale: localeService,
    audio: audioService,
    textCamera: textCameraService,
  };
}
