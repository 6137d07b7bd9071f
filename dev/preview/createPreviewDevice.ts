import { clipboardService } from '../../src/services/device/clipboard';
import { localeService } from '../../src/services/device/locale';
import { randomSource } from '../../src/services/device/random';
import type { DeviceServices } from '../../src/services/device/types';
import { createFailureInjector } from '../../test/fakes/device/failureInjector';
import { createFakeBrightness } from '../../test/fakes/device/fakeOutputs';
import {
  createFakeBackgroundTask,
  createFakeKeepAwake,
  createFakeScreenPrivacy,
} from '../../test/fakes/device/fakeSystem';
import { createJavaScriptKeyDerivation } from '../../test/fakes/device/javaScriptKeyDerivation';
import { createPreviewAudio } from './fakes/previewAudio';
import { previewDocumentPicker, previewFiles } from './fakes/previewFiles';
import { createPreviewNetwork } from './fakes/previewNetwork';
import { previewLinking, previewSharing } from './fakes/previewOutputs';
import { previewPrinter } from './fakes/previewPrinter';
import { previewDatabases, previewSecureStore } from './fakes/previewStorage';
import {
  createPreviewAppState,
  previewClock,
  previewLocalAuthentication,
  previewLocation,
} from './fakes/previewSystem';
import { createPreviewTextCamera } from './fakes/previewTextCamera';

/** The phone's own service where its library supports browsers, and a fake everywhere else. */
export function createPreviewDevice(): DeviceServices {
  return {
    random: randomSource,
    clipboard: clipboardService,
    locale: localeService,
    clock: previewClock,
    databases: previewDatabases,
    secureStore: previewSecureStore,
    files: previewFiles,
    documentPicker: previewDocumentPicker,
    printer: previewPrinter,
    sharing: previewSharing,
    location: previewLocation,
    linking: previewLinking,
    brightness: createFakeBrightness(createFailureInjector()),
    keepAwake: createFakeKeepAwake(),
    network: createPreviewNetwork(),
    appState: createPreviewAppState(),
    localAuthentication: previewLocalAuthentication,
    screenPrivacy: createFakeScreenPrivacy(),
    backgroundTask: createFakeBackgroundTask(),
    keyDerivation: createJavaScriptKeyDerivation(),
    audio: createPreviewAudio(),
    textCamera: createPreviewTextCamera(),
  };
}
