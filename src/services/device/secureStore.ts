import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from './types';

/** Readable by the background sync while the screen is locked, and never restored on another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
};
