import { randomUUID } from 'node:crypto';

import { createEmulatorAccount, type EmulatorAccount } from '../../dev/emulators/createEmulatorAccount';

/** Creates an account that no other test uses, so that tests never have to clear the emulators. */
export function createAccount(options: { hasRole?: boolean } = {}): Promise<EmulatorAccount> {
  const email = `nurse-${randomUUID().slice(0, 8)}@example.org`;
  return createEmulatorAccount({ email, password: randomUUID() }, options);
}
