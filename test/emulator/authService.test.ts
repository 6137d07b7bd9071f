import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';

import { adminAuth } from '../../dev/emulators/admin';
import { createEmulatorServices } from '../../dev/emulators/createEmulatorServices';
import type { AuthService } from '../../src/services/firebase/authTypes';
import { createFakeDeviceServices } from '../fakes/device/createFakeDeviceServices';
import { createAccount } from '../support/accounts';

function createAuthService(): AuthService {
  const device = createFakeDeviceServices();
  return createEmulatorServices({ device, persistence: inMemoryPersistence, appName: randomUUID() }).auth;
}

test.each([true, false])('reads hasRole = %p from the server', async (hasRole) => {
  const { authUid, email, password } = await createAccount({ hasRole });
  const auth = createAuthService();

  await auth.signInWithPassword(email, password);

  expect(await auth.fetchHasRole(authUid)).toBe(hasRole);
});

test('a wrong password and an unknown address get the same refusal', async () => {
  const { email } = await createAccount();
  const auth = createAuthService();
  const refusal = { reason: 'invalid_credentials' };

  await expect(auth.signInWithPassword(email, 'wrong password')).rejects.toMatchObject(refusal);
  await expect(auth.signInWithPassword(`unknown-${email}`, 'wrong password')).rejects.toMatchObject(refusal);
});

test('a disabled account is refused as such', async () => {
  const { authUid, email, password } = await createAccount();
  await adminAuth.updateUser(authUid, { disabled: true });

  await expect(createAuthService().signInWithPassword(email, password)).rejects.toMatchObject({
    reason: 'account_disabled',
  });
});

test('a code that was never sent is refused as invalid', async () => {
  const { email } = await createAccount();

  await expect(createAuthService().signInWithCode(email, '00000000')).rejects.toMatchObject({
    reason: 'invalid_code',
  });
});

test('the session that sets a password stays valid', async () => {
  const { authUid, email, password } = await createAccount();
  const auth = createAuthService();
  await auth.signInWithPassword(email, password);

  await auth.setPassword(randomUUID());

  expect(await auth.fetchHasRole(authUid)).toBe(true);
});
