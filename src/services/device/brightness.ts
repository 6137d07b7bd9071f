import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import type { BrightnessService } from './types';

const MAX_BRIGHTNESS = 1;

export function createBrightnessService(): BrightnessService {
  /** The level before the raise; null while the brightness is not raised. */
  let savedBrightness: Promise<number> | null = null;
  return {
    async raiseBrightness() {
      savedBrightness ??= getBrightnessAsync();
      await savedBrightness;
      await setBrightnessAsync(MAX_BRIGHTNESS);
    },
    async restoreBrightness() {
      if (savedBrightness === null) return;
      const currentRaise = savedBrightness;
      savedBrightness = null;
      // Awaiting the same promise orders this call after a raise that is still reading the level.
      const brightness = await currentRaise;
      // Setting a level on Android would keep automatic brightness off for the app's window.
      await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(brightness));
    },
  };
}
