import type {
  BrightnessService,
  ClipboardService,
  FileLocation,
  FileService,
  LinkingService,
  Printer,
  SharingService,
} from '../../../src/services/device/types';
import { encodeUtf8 } from '../../../src/utils/encoding/bytes';
import type { FailureInjector } from './failureInjector';

export interface FakePrinter extends Printer {
  printedHtml: string[];
}

export interface FakeSharing extends SharingService {
  /** `bytes` is the content of the file when it was shared. */
  sharedFiles: { location: FileLocation; mimeType: string; bytes: Uint8Array }[];
  sharedTexts: string[];
}

export interface FakeClipboard extends ClipboardService {
  copiedTexts: string[];
}

export interface FakeLinking extends LinkingService {
  openedUrls: string[];
  openSettingsCount: number;
}

export interface FakeBrightness extends BrightnessService {
  isRaised: boolean;
}

/** Its "PDF" is a PDF header followed by the HTML, so that a test can search it for text. */
export function createFakePrinter(failures: FailureInjector): FakePrinter {
  const printedHtml: string[] = [];
  return {
    printedHtml,
    async printToPdf(html) {
      failures.throwIfInjected('printer.printToPdf');
      printedHtml.push(html);
      return encodeUtf8(`%PDF-1.4\n${html}`);
    },
    loadFonts: async () => ({ serif: '', sansRegular: '', sansSemiBold: '' }),
  };
}

export function createFakeSharing(files: FileService, failures: FailureInjector): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(location, mimeType) {
      failures.throwIfInjected('sharing.shareFile');
      const bytes = await files.readFile(location);
      if (bytes === null) {
        throw new Error(`Cannot share a missing file: ${location.root}/${location.path}`);
      }
      sharing.sharedFiles.push({ location, mimeType, bytes });
    },
    async shareText(text) {
      failures.throwIfInjected('sharing.shareText');
      sharing.sharedTexts.push(text);
    },
  };
  return sharing;
}

export function createFakeClipboard(failures: FailureInjector): FakeClipboard {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    async copyText(text) {
      failures.throwIfInjected('clipboard.copyText');
      copiedTexts.push(text);
    },
  };
}

export function createFakeLinking(failures: FailureInjector): FakeLinking {
  const linking: FakeLinking = {
    openedUrls: [],
    openSettingsCount: 0,
    async openUrl(url) {
      failures.throwIfInjected('linking.openUrl');
      linking.openedUrls.push(url);
    },
    async openSettings() {
      linking.openSettingsCount += 1;
    },
  };
  return linking;
}

export function createFakeBrightness(failures: FailureInjector): FakeBrightness {
  const brightness: FakeBrightness = {
    isRaised: false,
    async raiseBrightness() {
      failures.throwIfInjected('brightness.raiseBrightness');
      brightness.isRaised = true;
    },
    async restoreBrightness() {
      brightness.isRaised = false;
    },
  };
  return brightness;
}
