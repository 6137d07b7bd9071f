import { screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../../../test/fakes/fakeAuth';
import { submitCode, submitPassword } from '../../../test/support/accountSteps';
import { fillField, pressButton } from '../../../test/support/controls';
import { FAKE_ACCOUNT, renderApp } from '../../../test/support/renderApp';

function renderSignIn() {
  return renderApp({ isSignedIn: false });
}

async function requestCode(buttonName = 'Email me a code'): Promise<void> {
  await fillField('Email address', FAKE_ACCOUNT.email);
  await pressButton(buttonName);
}

test('the first password sign-in leads to profile setup', async () => {
  await renderSignIn();

  await submitPassword({ ...FAKE_ACCOUNT, email: ' Claire.Bonnet@example.org ' });

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

test('a wrong password is refused and the typed address stays', async () => {
  await renderSignIn();

  await submitPassword({ ...FAKE_ACCOUNT, password: 'another password' });

  expect(await screen.findByText('Wrong email address or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(FAKE_ACCOUNT.email);
});

test('an incomplete address requests no code', async () => {
  const { services } = await renderSignIn();

  await fillField('Email address', 'claire@');
  await pressButton('Email me a code');

  expect(screen.getByText(/Enter a full email address/)).toBeOnTheScreen();
  expect(services.auth.codeRecipients).toEqual([]);
});

test('offline, sign-in says that it needs the network', async () => {
  const { services } = await renderSignIn();
  services.auth.setOnline(false);

  await submitPassword(FAKE_ACCOUNT);

  expect(await screen.findByText(/needs the network/)).toBeOnTheScreen();
});

test('a sign-in that cannot be stored says so', async () => {
  const { services } = await renderSignIn();
  services.failures.inject('database.setMany');

  await submitPassword(FAKE_ACCOUNT);

  expect(await screen.findByText(/The phone could not save/)).toBeOnTheScreen();
});

test('an emailed code signs in', async () => {
  await renderSignIn();

  await requestCode();
  await submitCode(FAKE_SIGN_IN_CODE);

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

test('a wrong code gets one plain message', async () => {
  await renderSignIn();

  await requestCode();
  await submitCode('00000000');

  expect(await screen.findByText(/This code is wrong or no longer valid/)).toBeOnTheScreen();
});

test('a code can be sent again', async () => {
  const { services } = await renderSignIn();
  await requestCode();

  await pressButton('Send a new code');

  expect(await screen.findByText(/A new code has been sent/)).toBeOnTheScreen();
  expect(services.auth.codeRecipients).toHaveLength(2);
});

test('going back from the code keeps the typed address', async () => {
  await renderSignIn();
  await requestCode();

  await pressButton('Back');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(FAKE_ACCOUNT.email);
});

test('a forgotten password is replaced after an emailed code', async () => {
  const { services } = await renderSignIn();
  await requestCode('Forgot your password?');
  await submitCode(FAKE_SIGN_IN_CODE);

  await fillField('New password', 'a brand new password');
  await pressButton('Save the password');
  await pressButton('Continue');

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  await expect(
    services.auth.signInWithPassword(FAKE_ACCOUNT.email, 'a brand new password'),
  ).resolves.toBeDefined();
});

test('an account without the role is not authorised yet', async () => {
  const { services } = await renderSignIn();
  services.auth.addAccount({ ...FAKE_ACCOUNT, hasRole: false });

  await submitPassword(FAKE_ACCOUNT);

  expect(await screen.findByText('Not authorised yet')).toBeOnTheScreen();
});

test('a role granted meanwhile opens the account at the next check', async () => {
  const { services } = await renderSignIn();
  services.auth.addAccount({ ...FAKE_ACCOUNT, hasRole: false });
  await submitPassword(FAKE_ACCOUNT);
  await screen.findByText('Not authorised yet');
  services.auth.addAccount(FAKE_ACCOUNT);

  await pressButton('Check again');

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});
