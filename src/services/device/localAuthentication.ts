import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { LocalAuthentication } from './types';

export const localAuthentication: LocalAuthentication = {
  // Not `isEnrolledAsync`, which is false on a phone that has a passcode and no biometrics.
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate(promptMessage, cancelLabel) {
    // Without `cancelLabel` the library shows "Cancel" in every language.
    const result = await authenticateAsync({ promptMessage, cancelLabel, requireConfirmation: false });
    return result.success;
  },
};
