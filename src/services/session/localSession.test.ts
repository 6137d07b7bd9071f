import { createFakeDeviceServices } from '../../../test/fakes/device/createFakeDeviceServices';
import { createLocalSessionStore } from './localSession';

const SESSION = { authUid: 'nurse-1', email: 'claire.bonnet@example.org', hasRole: true };

async function createSignedInDevice() {
  const device = createFakeDeviceServices();
  await createLocalSessionStore(device).write(SESSION);
  return device;
}

test('the session survives a restart', async () => {
  const device = await createSignedInDevice();

  expect(await createLocalSessionStore(device).read()).toEqual(SESSION);
});

test('the stored session holds no clear text', async () => {
  const device = await createSignedInDevice();

  const [storedValue = ''] = device.databases.contents.get('local-session')?.values() ?? [];

  expect(storedValue).not.toBe('');
  expect(storedValue + Buffer.from(storedValue, 'base64').toString()).not.toContain('claire');
});

test('a locked keychain is a failure, not a sign-out', async () => {
  const device = await createSignedInDevice();
  device.failures.inject('secureStore.getItem');

  await expect(createLocalSessionStore(device).read()).rejects.toThrow('keychain');
});

test('a session whose key is lost reads as signed out', async () => {
  const device = await createSignedInDevice();
  device.secureStore.items.clear();

  expect(await createLocalSessionStore(device).read()).toBeNull();
});

test('a reinstall, which keeps the iOS keychain, reads as signed out', async () => {
  const device = await createSignedInDevice();
  device.databases.contents.clear();

  expect(await createLocalSessionStore(device).read()).toBeNull();
});
