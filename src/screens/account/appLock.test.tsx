import { screen } from '@testing-library/react-native';

import { lockApp, openIdentityForm, openProfile, submitPassword } from '../../../test/support/accountSteps';
import { fillField, pressButton } from '../../../test/support/controls';
import { createFakeServices } from '../../../test/support/createFakeServices';
import { FAKE_ACCOUNT, renderApp } from '../../../test/support/renderApp';

test('the app is locked at start', async () => {
  const services = createFakeServices();
  services.localAuthentication.isAccepted = false;

  await renderApp({ services });

  expect(await screen.findByText(/Unlocking did not succeed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New dossier' })).toBeNull();
});

test('a sign-in is not followed by an unlock prompt', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  await submitPassword(FAKE_ACCOUNT);
  await screen.findByText('Welcome');

  expect(services.localAuthentication.promptMessages).toEqual([]);
});

test('unlocking returns to the same screen with its typed text', async () => {
  const { services } = await renderApp();
  await openIdentityForm();
  await fillField('Surname', 'Martin');
  await lockApp(services);
  services.localAuthentication.isAccepted = true;

  await pressButton('Unlock');

  expect(await screen.findByLabelText('Surname')).toHaveDisplayValue('Martin');
});

test('the lock covers an open sheet', async () => {
  const { services } = await renderApp();
  await openProfile();
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await lockApp(services);

  expect(screen.getByText('App locked')).toBeOnTheScreen();
  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('a phone without a passcode opens and advises setting one', async () => {
  const services = createFakeServices();
  services.localAuthentication.isPasscodeSet = false;
  await renderApp({ services });
  await screen.findByText('This phone has no passcode');

  await pressButton('Got it');

  expect(await screen.findByRole('button', { name: 'New dossier' })).toBeOnTheScreen();
});
