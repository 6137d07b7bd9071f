import type { ComponentType } from 'react';

import type { DeriveKey } from '../../utils/export/passphrase';

export type Unsubscribe = () => void;
export type PermissionStatus = 'granted' | 'denied';

export interface Clock {
  /** Current time in ISO 8601, to the second, with the UTC offset of the device. */
  getTimestamp(): string;
  getEpochMs(): number;
  /** UTC offset of the device's time zone at any instant, positive to the east. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export interface RandomSource {
  /** Cryptographically secure. */
  getBytes(byteCount: number): Uint8Array;
}

export interface KeyValueDatabase {
  /** A missing key maps to null. Rejects when the read fails. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface DatabaseService {
  openDatabase(databaseName: string): KeyValueDatabase;
}

export interface SecureStore {
  /** Rejects while the keychain is locked. Null when the entry is missing or undecryptable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** `documents` persists and holds encrypted files only. `cache` is purged at every start. */
export interface FileLocation {
  root: 'documents' | 'cache';
  /** Relative to `root`; parent directories are created on write. */
  path: string;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileReader {
  byteCount: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileService {
  /** Null when the file does not exist. */
  readFile(location: FileLocation): Promise<Uint8Array | null>;
  writeFile(location: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
  /** Names of the files in a directory; empty when it does not exist. */
  listFiles(directory: FileLocation): Promise<string[]>;
  openWriter(location: FileLocation): Promise<FileWriter>;
  /** Deletes every clear file that the app or its libraries left in the cache. */
  purgeCache(): Promise<void>;
}

export interface DocumentPicker {
  /** Picks a ZIP file. Null when the user cancels. */
  pickFile(): Promise<FileReader | null>;
}

export interface Printer {
  /** Renders `html` to A4 PDF bytes and leaves no file behind. */
  printToPdf(html: string): Promise<Uint8Array>;
  /** The attestation's fonts, as base64 TrueType. */
  loadFonts(): Promise<{ serif: string; sansRegular: string; sansSemiBold: string }>;
}

export interface SharingService {
  /** The caller may delete the file as soon as this resolves. It cannot tell whether the user cancelled. */
  shareFile(location: FileLocation, mimeType: 'application/pdf' | 'application/zip'): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type PositionResult =
  | { status: 'recorded'; latitude: number; longitude: number; accuracyM: number | null }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for the permission, then waits at most 15 s for a fresh fix. Never rejects. */
  getPosition(): Promise<PositionResult>;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export interface LinkingService {
  /** Opens an `https:` or `tel:` URL outside the app. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface BrightnessService {
  raiseBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
}

export interface KeepAwakeService {
  /** Suspends the screen's automatic lock until the returned function is called. */
  keepScreenOn(): () => void;
}

export interface NetworkService {
  /** Connectivity is a hint that can be wrong: it triggers requests and never gates them. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `inactive` covers the iOS app switcher, Android's blur and system dialogs. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface LocalAuthentication {
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics or the passcode. False when the user fails or cancels. */
  authenticate(promptMessage: string, cancelLabel: string): Promise<boolean>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. */
  enableProtection(): Promise<void>;
}

export interface BackgroundTaskService {
  /** Asks the system to run the background sync periodically. */
  registerSyncTask(): Promise<void>;
}

export interface KeyDerivation {
  /** Returns 32 bytes. */
  deriveScryptKey: DeriveKey;
}

export interface LocaleService {
  /** Language code of the device, such as `fr`. */
  getLanguageCode(): string | null;
}

export interface RecordingStatus {
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
  /** True once the system has stopped the recording, as for a phone call. */
  isInterrupted: boolean;
}

export interface Recording {
  getStatus(): RecordingStatus;
  /** Returns the mono AAC (m4a) bytes, which can be empty, and deletes the clear file. */
  stop(): Promise<Uint8Array>;
}

export interface AudioService {
  requestPermission(): Promise<PermissionStatus>;
  startRecording(): Promise<Recording>;
  /** Plays `audio` and returns a function that stops it. The clear file is deleted afterwards. */
  playAudio(audio: Uint8Array, onEnd: () => void): Promise<() => void>;
}

export interface TextCameraProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Receives the text of each analysed frame. Frames stay in memory. */
  onText(recognizedText: string): void;
  onError(): void;
}

export interface TextCameraService {
  requestPermission(): Promise<PermissionStatus>;
  /** A live camera view that fills its parent. */
  TextCamera: ComponentType<TextCameraProps>;
}

/** Every device API that the app uses. Tests and the browser preview pass fakes. */
export interface DeviceServices {
  clock: Clock;
  random: RandomSource;
  databases: DatabaseService;
  secureStore: SecureStore;
  files: FileService;
  documentPicker: DocumentPicker;
  printer: Printer;
  sharing: SharingService;
  location: LocationService;
  clipboard: ClipboardService;
  linking: LinkingService;
  brightness: BrightnessService;
  keepAwake: KeepAwakeService;
  network: NetworkService;
  appState: AppStateService;
  localAuthentication: LocalAuthentication;
  screenPrivacy: ScreenPrivacy;
  backgroundTask: BackgroundTaskService;
  keyDerivation: KeyDerivation;
  locale: LocaleService;
  audio: AudioService;
  textCamera: TextCameraService;
}
