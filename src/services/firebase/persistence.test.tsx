import { deleteApp } from 'firebase/app';
import { type Auth, signInWithEmailAndPassword } from 'firebase/auth';

import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../../test/fakes/device/createFakeDeviceServices';
import { createFirebaseConnection } from './connection';
import { createPhonePersistence } from './persistence';

// These tests need the React Native build of Firebase Auth, which only the phone presets resolve.

const REFRESH_TOKEN = 'secret-refresh-token';
const SIGN_IN_RESPONSE = {
  localId: 'nurse-1',
  idToken: 'id-token',
  refreshToken: REFRESH_TOKEN,
  expiresIn: '3600',
};

const startedAuths: Auth[] = [];

async function stopFirebase(): Promise<void> {
  await Promise.all(startedAuths.splice(0).map((auth) => deleteApp(auth.app)));
}

function startFirebase(device: FakeDeviceServices): Auth {
  const { auth } = createFirebaseConnection(
    { apiKey: 'key', projectId: 'demo-egard' },
    createPhonePersistence(device),
  );
  startedAuths.push(auth);
  return auth;
}

/** Signs in once, then leaves the device stopped and offline. */
async function createSignedInDevice(): Promise<FakeDeviceServices> {
  const device = createFakeDeviceServices();
  const body = { ...SIGN_IN_RESPONSE, users: [{ localId: 'nurse-1' }] };
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  fetchSpy.mockResolvedValue({ ok: true, json: async () => body } as Response);
  await signInWithEmailAndPassword(startFirebase(device), 'claire@example.org', 'password');
  await stopFirebase();
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
  return device;
}

// Firebase leaves its request timeout running after a failed request.
beforeEach(() => jest.useFakeTimers());
afterEach(stopFirebase);

test('the Firebase session survives an offline restart', async () => {
  const auth = startFirebase(await createSignedInDevice());

  await auth.authStateReady();

  expect(auth.currentUser?.uid).toBe('nurse-1');
});

test('the Firebase session survives the error page of a gateway or a captive portal', async () => {
  const device = await createSignedInDevice();
  const errorPage = { ok: false, json: async () => JSON.parse('<html>502 Bad Gateway</html>') };
  jest.mocked(fetch).mockResolvedValue(errorPage as Response);
  const auth = startFirebase(device);

  await auth.authStateReady();

  expect(auth.currentUser?.uid).toBe('nurse-1');
});

test('the refresh token is not stored in clear', async () => {
  const device = await createSignedInDevice();

  const storedValues = [...(device.databases.contents.get('firebase-session')?.values() ?? [])];

  expect(storedValues).toHaveLength(1);
  expect(storedValues.flatMap((value) => [value, atob(value)]).join()).not.toContain(REFRESH_TOKEN);
});

test('a background start with a locked keychain finds the session at the foreground', async () => {
  const device = await createSignedInDevice();
  device.appState.setStatus('background');
  device.failures.inject('secureStore.getItem');
  const auth = startFirebase(device);
  await jest.runAllTimersAsync();

  device.failures.clear();
  device.appState.setStatus('active');
  await auth.authStateReady();

  expect(auth.currentUser?.uid).toBe('nurse-1');
});
