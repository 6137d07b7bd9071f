import type { Credentials } from '../emulators/createEmulatorAccount';

const PASSWORD = 'egard-demo-password';

/** The test logins. They exist in the Auth emulator only. */
export const LOGINS = {
  newNurse: { email: 'new@egard.test', password: PASSWORD, description: 'a new nurse, without a profile' },
  experiencedNurse: { email: 'claire@egard.test', password: PASSWORD, description: 'drafts and an archive' },
  withoutRole: { email: 'no-role@egard.test', password: PASSWORD, description: 'not authorised' },
} satisfies Record<string, Credentials & { description: string }>;
