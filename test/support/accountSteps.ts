import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { act } from 'react';

import { LOCK_TIMEOUT_MS } from '../../src/utils/auth/appLock';
import type { Point } from '../../src/utils/signature/strokes';
import type { FakeServices } from './createFakeServices';

/** Steps of the sign-in and profile screens, for the screen tests. */

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitPassword({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  await fillField('Email address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function submitCode(code: string): Promise<void> {
  await fillField('8-digit code', code);
  await pressButton('Confirm the code');
}

export async function openProfile(): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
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
