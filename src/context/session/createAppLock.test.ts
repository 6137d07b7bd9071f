import { setImmediate } from 'node:timers/promises';

import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../../test/fakes/device/createFakeDeviceServices';
import { LOCK_TIMEOUT_MS } from '../../utils/auth/appLock';
import { type AppLock, createAppLock } from './createAppLock';

let device: FakeDeviceServices;

beforeEach(() => {
  device = createFakeDeviceServices();
  device.localAuthentication.isAccepted = false;
});

async function startAppLock(isInitiallyLocked: boolean): Promise<AppLock> {
  const appLock = createAppLock(device, {
    isInitiallyLocked,
    promptMessage: 'Unlock',
    cancelLabel: 'Cancel',
  });
  appLock.start();
  await setImmediate();
  return appLock;
}

async function leaveApp(status: 'inactive' | 'background', durationMs: number): Promise<void> {
  device.appState.setStatus(status);
  device.clock.advanceByMs(durationMs);
  device.appState.setStatus('active');
  await setImmediate();
}

test('stays open just under 5 minutes in the background', async () => {
  const { store } = await startAppLock(false);

  await leaveApp('background', LOCK_TIMEOUT_MS - 1000);

  expect(store.getState().status).toBe('unlocked');
});

test('locks after 5 minutes in the background', async () => {
  const { store } = await startAppLock(false);

  await leaveApp('background', LOCK_TIMEOUT_MS);

  expect(store.getState().status).toBe('failed');
});

test('locks when the clock was set back in the background', async () => {
  const { store } = await startAppLock(false);

  await leaveApp('background', -60_000);

  expect(store.getState().status).toBe('failed');
});

test('a long system dialog does not lock', async () => {
  const { store } = await startAppLock(false);

  await leaveApp('inactive', LOCK_TIMEOUT_MS);

  expect(store.getState().status).toBe('unlocked');
});

test('a start in the background prompts only at the foreground', async () => {
  device.appState.setStatus('background');
  await startAppLock(true);
  expect(device.localAuthentication.promptMessages).toHaveLength(0);

  await leaveApp('background', 0);

  expect(device.localAuthentication.promptMessages).toHaveLength(1);
});

test('the return from a cancelled passcode screen does not prompt again', async () => {
  await startAppLock(true);

  await leaveApp('background', 2000);

  expect(device.localAuthentication.promptMessages).toHaveLength(1);
});

test('a failed passcode check does not open the app', async () => {
  device.localAuthentication.hasPasscode = () => Promise.reject(new Error('Injected failure'));

  const { store } = await startAppLock(true);

  expect(store.getState().status).toBe('failed');
});
