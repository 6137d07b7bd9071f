import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { localAuthentication } from './localAuthentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('with the security level %s, hasPasscode is %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await localAuthentication.hasPasscode()).toBe(expected);
});

test('prompts in the language of the app and keeps the passcode fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await localAuthentication.authenticate('Déverrouiller', 'Annuler')).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Déverrouiller',
    cancelLabel: 'Annuler',
    requireConfirmation: false,
  });
});

test('returns false when the user cancels', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await localAuthentication.authenticate('Déverrouiller', 'Annuler')).toBe(false);
});
