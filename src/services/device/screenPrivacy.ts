import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './types';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  async enableProtection() {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    // FLAG_SECURE belongs to the activity, which Android can recreate while JavaScript keeps running.
    // The library ignores a second `preventScreenCaptureAsync` unless the first one is released.
    await allowScreenCaptureAsync();
    await preventScreenCaptureAsync();
  },
};
