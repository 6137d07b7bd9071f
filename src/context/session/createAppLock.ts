import { createStore, type StoreApi } from 'zustand';

import type { DeviceServices, Unsubscribe } from '../../services/device/types';
import { subscribeToForeground } from '../../services/session/subscribeToForeground';
import { isLockRequired } from '../../utils/auth/appLock';

export interface AppLockState {
  /** `unlocking` while the system prompt is open, `failed` after it was cancelled or refused. */
  status: 'unlocked' | 'locked' | 'unlocking' | 'failed';
  isPasscodeMissing: boolean;
}

export interface AppLock {
  store: StoreApi<AppLockState>;
  /** Prompts if the app is locked, then locks and prompts after each long stay in the background. */
  start(): Unsubscribe;
  unlock(): Promise<void>;
}

interface AppLockOptions {
  isInitiallyLocked: boolean;
  promptMessage: string;
  cancelLabel: string;
}

export function createAppLock(
  services: Pick<DeviceServices, 'appState' | 'clock' | 'localAuthentication'>,
  { isInitiallyLocked, promptMessage, cancelLabel }: AppLockOptions,
): AppLock {
  const { appState, localAuthentication } = services;
  const store = createStore<AppLockState>(() => ({
    status: isInitiallyLocked ? 'locked' : 'unlocked',
    isPasscodeMissing: false,
  }));

  async function checkPasscode(): Promise<boolean> {
    // A failed check counts as a passcode, so that it cannot open the app.
    const hasPasscode = await localAuthentication.hasPasscode().catch(() => true);
    store.setState({ isPasscodeMissing: !hasPasscode });
    return hasPasscode;
  }

  async function unlock(): Promise<void> {
    if (store.getState().status === 'unlocking') return;
    store.setState({ status: 'unlocking' });
    const isAccepted =
      !(await checkPasscode()) ||
      (await localAuthentication.authenticate(promptMessage, cancelLabel).catch(() => false));
    store.setState({ status: isAccepted ? 'unlocked' : 'failed' });
  }

  function start(): Unsubscribe {
    if (store.getState().status === 'unlocked') void checkPasscode();
    else if (appState.getStatus() !== 'background') void unlock();
    // Android's passcode screen sends the app to the background: a failed attempt must not prompt again.
    return subscribeToForeground(services, (backgroundDurationMs) => {
      if (store.getState().status === 'locked' || isLockRequired(backgroundDurationMs)) void unlock();
    });
  }

  return { store, start, unlock };
}
