import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { buildCertifiedDraft } from '../../../test/builders/dossiers';
import { lockApp, openIdentityForm } from '../../../test/support/accountSteps';
import { sealDossier } from '../../../test/support/archiveSteps';
import { fillField, pressButton } from '../../../test/support/controls';
import type { FakeServices } from '../../../test/support/createFakeServices';
import { renderDraft } from '../../../test/support/dossierSteps';
import { FAKE_ACCOUNT, renderApp } from '../../../test/support/renderApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

async function pressBackButton(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function renderIdentityForm(): Promise<FakeServices> {
  const { services } = await renderApp();
  await openIdentityForm();
  return services;
}

beforeEach(() => exitApp.mockClear());

test('leaves the app from Home', async () => {
  await renderApp();

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('closes a sheet and keeps its screen', async () => {
  await renderDraft(buildCertifiedDraft());
  await pressButton('Dossier options');
  await screen.findByText('Delete draft');

  await pressBackButton();

  expect(screen.queryByText('Delete draft')).toBeNull();
  expect(screen.getByRole('button', { name: 'Seal' })).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await renderIdentityForm();
  await fillField('Surname', 'Martin');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('goes to Home from a dossier that was just sealed', async () => {
  await renderDraft(buildCertifiedDraft());
  await sealDossier();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'New dossier' })).toBeOnTheScreen();
});

test('leaves the app from the lock', async () => {
  await lockApp(await renderIdentityForm());

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('pops no screen under the lock', async () => {
  const services = await renderIdentityForm();
  await lockApp(services);
  services.localAuthentication.isAccepted = true;

  await pressBackButton();
  await pressButton('Unlock');

  expect(await screen.findByLabelText('Surname')).toBeOnTheScreen();
});

test('returns from the emailed code to sign-in', async () => {
  await renderApp({ isSignedIn: false });
  await fillField('Email address', FAKE_ACCOUNT.email);
  await pressButton('Email me a code');
  await screen.findByLabelText('8-digit code');

  await pressBackButton();

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(FAKE_ACCOUNT.email);
});
