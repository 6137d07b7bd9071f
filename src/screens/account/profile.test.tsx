import { screen } from '@testing-library/react-native';

import { buildNurse } from '../../../test/builders/dossiers';
import { FAKE_SIGN_IN_CODE } from '../../../test/fakes/fakeAuth';
import { openIdentityForm, openProfile, submitCode } from '../../../test/support/accountSteps';
import { fillField, pressButton } from '../../../test/support/controls';
import { renderApp } from '../../../test/support/renderApp';

async function fillIdentity(): Promise<void> {
  await fillField('First name', 'Inès');
  await fillField('Surname', 'da Silva');
  await fillField('Practice city', 'Murat');
}

async function renderIdentityForm(): Promise<void> {
  await renderApp();
  await openIdentityForm();
}

async function renderPasswordForm() {
  const { services } = await renderApp();
  await openProfile();
  await pressButton('Password');
  return services;
}

describe('setup', () => {
  test('names each required field that is empty', async () => {
    await renderApp({ nurse: null });

    await pressButton('Continue');

    expect(screen.getAllByText(/^Enter your (first name|surname|practice city)\.$/)).toHaveLength(3);
  });

  test('lets the registry number and the signature wait', async () => {
    await renderApp({ nurse: null });
    await fillIdentity();

    await pressButton('Continue');
    await pressButton('Sign later');
    await openProfile();

    expect(
      screen.getByRole('button', { name: 'Inès da Silva, Murat, Registry number to enter' }),
    ).toBeOnTheScreen();
  });

  test('keeps the identity when going back from the signature', async () => {
    await renderApp({ nurse: null });
    await fillIdentity();
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('da Silva');
  });
});

describe('identity', () => {
  test('a registry number of the wrong length is refused', async () => {
    await renderIdentityForm();

    await fillField('Registry number (RPPS)', '997 001');
    await pressButton('Save');

    expect(screen.getByText('The registry number has 11 digits.')).toBeOnTheScreen();
  });

  test('a wrong check digit warns and is still saved', async () => {
    await renderIdentityForm();

    await fillField('Registry number (RPPS)', '997 001 234 51');
    expect(screen.getByText(/may contain a typing mistake/)).toBeOnTheScreen();
    await pressButton('Save');

    expect(await screen.findByText('RPPS 99700123451')).toBeOnTheScreen();
  });

  test('leaving with an edit asks first, and the edit can be kept', async () => {
    await renderIdentityForm();
    await fillField('Surname', 'Martin');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Martin');
  });

  test('a discarded edit leaves the profile as it was', async () => {
    await renderIdentityForm();
    await fillField('Surname', 'Martin');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Claire Bonnet')).toBeOnTheScreen();
  });

  test('an old signature gets the redraw banner', async () => {
    await renderApp({ nurse: buildNurse({ signatureVersion: 1 }) });

    await openProfile();

    expect(screen.getByText(/drawn before strokes were smoothed/)).toBeOnTheScreen();
  });
});

describe('password', () => {
  test('a short password is refused', async () => {
    await renderPasswordForm();

    await fillField('New password', 'too short');
    await pressButton('Save the password');

    expect(screen.getByText('Enter at least 12 characters.')).toBeOnTheScreen();
  });

  test('long after sign-in, an emailed code confirms the change', async () => {
    const services = await renderPasswordForm();
    services.auth.expireRecentSignIn();

    await fillField('New password', 'a brand new password');
    await pressButton('Save the password');
    await submitCode(FAKE_SIGN_IN_CODE);

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  });
});
