import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

import type { AppStateService, DeviceServices } from '../device/types';
import { createEncryptedStorage } from '../session/encryptedStorage';

declare module 'firebase/auth' {
  /** Exported by the React Native build only, which the package's published types omit. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

function waitUntilForeground(appState: AppStateService): Promise<void> {
  if (appState.getStatus() !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((status) => {
      if (status === 'background') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Keeps the Firebase session encrypted on the phone. */
export function createPhonePersistence(device: DeviceServices): Persistence {
  const storage = createEncryptedStorage(device, 'firebase-session');
  return getReactNativePersistence({
    ...storage,
    // Firebase reads its session once and takes a failure for a sign-out. The system can start the
    // app in the background while the keychain is locked, so that read is retried in the foreground.
    getItem: (key) =>
      storage.getItem(key).catch(async () => {
        await waitUntilForeground(device.appState);
        return storage.getItem(key);
      }),
  });
}
