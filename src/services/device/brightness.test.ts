import { Platform } from 'react-native';

import { createBrightnessService } from './brightness';

/** `override` is null while the system controls the brightness. */
const mockScreen: { override: number | null } = { override: null };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.override ?? 0.3,
  setBrightnessAsync: async (level: number) => void (mockScreen.override = level),
  restoreSystemBrightnessAsync: async () => void (mockScreen.override = null),
}));

const RESTORED_OVERRIDE = Platform.OS === 'android' ? null : 0.3;

beforeEach(() => {
  mockScreen.override = null;
});

test('raises the brightness to its maximum', async () => {
  await createBrightnessService().raiseBrightness();

  expect(mockScreen.override).toBe(1);
});

test('restores the level that preceded two raises', async () => {
  const service = createBrightnessService();
  await service.raiseBrightness();
  await service.raiseBrightness();

  await service.restoreBrightness();

  expect(mockScreen.override).toBe(RESTORED_OVERRIDE);
});

test('restores the level when the QR code closes during the raise', async () => {
  const service = createBrightnessService();

  await Promise.all([service.raiseBrightness(), service.restoreBrightness()]);

  expect(mockScreen.override).toBe(RESTORED_OVERRIDE);
});

test('does not take the raised level for the original one when reopened at once', async () => {
  const service = createBrightnessService();
  await service.raiseBrightness();

  await Promise.all([service.restoreBrightness(), service.raiseBrightness(), service.restoreBrightness()]);

  expect(mockScreen.override).toBe(RESTORED_OVERRIDE);
});

test('changes nothing when restored without a raise', async () => {
  mockScreen.override = 0.6;

  await createBrightnessService().restoreBrightness();

  expect(mockScreen.override).toBe(0.6);
});
