import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { act } from 'react';

import type { Credentials } from '../../dev/emulators/createEmulatorAccount';
import { LOCK_TIMEOUT_MS } from '../../src/utils/auth/appLock';
import type { Point } from '../../src/utils/signature/strokes';
import { fillField, pressButton, selectTab } from './controls';
import type { FakeServices } from './createFakeServices';
import { FAKE_ACCOUNT } from './renderApp';

export async function submitPassword({ email, password }: Credentials): Promise<void> {
  await fillField('Email address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function submitCode(code: string): Promise<void> {
  await fillField('8-digit code', code);
  await pressButton('Confirm the code');
}

export async function openProfile(): Promise<void> {
  await selectTab('Profile');
}

export async function openIdentityForm(): Promise<void> {
  await openProfile();
  await pressButton(/Claire Bonnet/);
}

export async function confirmSignOut(): Promise<void> {
  await screen.findByText('Sign out?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
}

export async function signOut(): Promise<void> {
  await openProfile();
  await pressButton('Sign out');
  await confirmSignOut();
  await screen.findByLabelText('Email address');
}

/** Removes the role on the server, then triggers the check of a reconnection. */
export async function revokeRole(services: FakeServices): Promise<void> {
  services.auth.addAccount({ ...FAKE_ACCOUNT, hasRole: false });
  await act(async () => services.network.setConnected(true));
}

/** Returns from a long stay in the background, and refuses the unlock prompt. */
export async function lockApp(services: FakeServices): Promise<void> {
  services.localAuthentication.isAccepted = false;
  await act(async () => {
    services.appState.setStatus('background');
    services.clock.advanceByMs(LOCK_TIMEOUT_MS);
    services.appState.setStatus('active');
  });
}

/** `points` are in the signature's coordinate space. */
export async function drawStroke(points: Point[]): Promise<void> {
  const pad = await screen.findByRole('img', { name: 'Signature pad' });
  await act(async () => fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 900, height: 400 } } }));
  const events = points.map(([x, y], index) => ({ x, y, state: index === 0 ? State.BEGAN : State.ACTIVE }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature-stroke'), events));
}
