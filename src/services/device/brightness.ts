import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import { createMutex } from '../mutex';
import type { BrightnessService } from './types';

const MAX_BRIGHTNESS = 1;

export function createBrightnessService(): BrightnessService {
  const { runExclusive } = createMutex();
  /** The level before the raise; null while the brightness is not raised. */
  let savedBrightness: number | null = null;
  return {
    raiseBrightness: () =>
      runExclusive(async () => {
        savedBrightness ??= await getBrightnessAsync();
        await setBrightnessAsync(MAX_BRIGHTNESS);
      }),
    restoreBrightness: () =>
      runExclusive(async () => {
        if (savedBrightness === null) return;
        // Setting a level on Android would keep automatic brightness off for the app's window.
        await (Platform.OS === 'android'
          ? restoreSystemBrightnessAsync()
          : setBrightnessAsync(savedBrightness));
        savedBrightness = null;
      }),
  };
}
