import { screen } from '@testing-library/react-native';

import { AUTH_UID, buildNurse, buildPreparedDraft } from '../../../test/builders/dossiers';
import {
  confirmSignOut,
  openIdentityForm,
  signOut,
  submitPassword,
} from '../../../test/support/accountSteps';
import { fillField, pressButton } from '../../../test/support/controls';
import { FAKE_ACCOUNT, renderApp, restartApp } from '../../../test/support/renderApp';

const COLLEAGUE = { ...FAKE_ACCOUNT, authUid: 'nurse-2', email: 'samir@example.org' };

async function editSurname(): Promise<void> {
  await openIdentityForm();
  await fillField('Surname', 'Martin');
  await pressButton('Save');
}

test('sign-out warns with the pending count', async () => {
  const { services } = await renderApp();
  services.backend.setOnline(false);
  await editSurname();

  await pressButton('Sign out');

  expect(await screen.findByText('1 item has not been sent yet')).toBeOnTheScreen();
});

test('sign-out refuses while an edit cannot be saved', async () => {
  const { services } = await renderApp();
  services.failures.inject('database.setMany');
  await editSurname();

  await pressButton('Sign out');
  await confirmSignOut();

  expect(await screen.findByText(/The phone could not save. Free up/)).toBeOnTheScreen();
});

test('sign-out lasts across a restart', async () => {
  const { services } = await renderApp();
  await signOut();

  await restartApp(services);

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('');
});

test('a colleague on the same phone sees none of the dossiers', async () => {
  const { services } = await renderApp({ drafts: [buildPreparedDraft()] });
  services.auth.addAccount(COLLEAGUE);
  services.backend.documents.nurses.set(COLLEAGUE.authUid, buildNurse({ authUid: COLLEAGUE.authUid }));
  await signOut();

  await submitPassword(COLLEAGUE);

  expect(await screen.findByText('No dossier yet.')).toBeOnTheScreen();
});

test('a pending edit uploads when its owner signs in again', async () => {
  const { services } = await renderApp();
  services.backend.setOnline(false);
  await editSurname();
  await signOut();
  services.backend.setOnline(true);

  await submitPassword(FAKE_ACCOUNT);
  await screen.findByText('No dossier yet.');

  expect(services.backend.documents.nurses.get(AUTH_UID)?.surname).toBe('Martin');
});
