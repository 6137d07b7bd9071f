import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

const mockWindow = { isSecure: false, blurIntensity: 0 };

// Only the native module is replaced, since the library's JavaScript deduplicates calls.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => void (mockWindow.isSecure = true),
  allowScreenCapture: async () => void (mockWindow.isSecure = false),
  enableAppSwitcherProtection: async (intensity: number) => void (mockWindow.blurIntensity = intensity),
}));

const PROTECTED_WINDOW =
  Platform.OS === 'android' ? { isSecure: true, blurIntensity: 0 } : { isSecure: false, blurIntensity: 1 };

test('sets FLAG_SECURE on Android and the full blur on iOS', async () => {
  await screenPrivacy.enableProtection();

  expect(mockWindow).toEqual(PROTECTED_WINDOW);
});

test('protects the window of a recreated activity', async () => {
  await screenPrivacy.enableProtection();
  mockWindow.isSecure = false;

  await screenPrivacy.enableProtection();

  expect(mockWindow).toEqual(PROTECTED_WINDOW);
});
