import { act, screen } from '@testing-library/react-native';

import { AUTH_UID, buildNurse, buildPreparedDraft } from '../../../test/builders/dossiers';
import { openProfile, revokeRole, submitPassword } from '../../../test/support/accountSteps';
import { pressButton } from '../../../test/support/controls';
import { FAKE_ACCOUNT, renderApp, restartApp } from '../../../test/support/renderApp';

const DRAFT_ROW = { name: /12 rue des Lacs/ };

function renderWithDraft() {
  return renderApp({ drafts: [buildPreparedDraft()] });
}

test('the start hides the app in the app switcher', async () => {
  const { services } = await renderApp();

  expect(services.screenPrivacy.isEnabled).toBe(true);
});

test('the start registers the background task', async () => {
  const { services } = await renderApp();

  expect(services.backgroundTask.isRegistered).toBe(true);
});

test('the start purges clear files from the cache', async () => {
  const { services } = await renderApp();
  const location = { root: 'cache', path: 'attestation.pdf' } as const;
  await services.files.writeFile(location, new Uint8Array([1]));

  await restartApp(services);

  expect(await services.files.readFile(location)).toBeNull();
});

test('a signed-in nurse starts offline without waiting for Firebase', async () => {
  const { services } = await renderWithDraft();
  services.auth.setOnline(false);
  services.backend.setOnline(false);

  await restartApp(services);

  expect(await screen.findByRole('button', DRAFT_ROW)).toBeOnTheScreen();
});

test('a locked keychain offers a retry that opens the same data', async () => {
  const { services } = await renderWithDraft();
  services.failures.inject('secureStore.getItem');
  await restartApp(services);
  await screen.findByText('Storage unavailable');
  services.failures.clear();

  await pressButton('Try again');

  expect(await screen.findByRole('button', DRAFT_ROW)).toBeOnTheScreen();
});

test('a new phone goes to Home when the server holds a profile', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.backend.documents.nurses.set(AUTH_UID, buildNurse());

  await submitPassword(FAKE_ACCOUNT);

  expect(await screen.findByRole('button', { name: 'New dossier' })).toBeOnTheScreen();
});

test('profile setup waits until the server has been asked for a profile', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.backend.setOnline(false);
  await submitPassword(FAKE_ACCOUNT);
  await screen.findByText('The restore is waiting for the network');
  services.backend.setOnline(true);

  await pressButton('Try again');

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

test('a profile from a later version asks for an update instead of a new setup', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  jest.spyOn(services.backend, 'fetchNurse').mockResolvedValue('unsupported');

  await submitPassword(FAKE_ACCOUNT);

  expect(await screen.findByText('Update Égard')).toBeOnTheScreen();
});

test('a revoked session hides the dossiers behind sign-in', async () => {
  const { services } = await renderWithDraft();

  act(() => services.auth.setCurrentUser(null));

  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', DRAFT_ROW)).toBeNull();
});

test('signing in after a revoked session finds the draft that the server never got', async () => {
  const { services } = await renderWithDraft();
  services.backend.documents.drafts.clear();
  act(() => services.auth.setCurrentUser(null));

  await submitPassword(FAKE_ACCOUNT);

  expect(await screen.findByRole('button', DRAFT_ROW)).toBeOnTheScreen();
});

test('a revoked role leaves the export and removes the edits', async () => {
  const { services } = await renderApp();

  await revokeRole(services);
  await openProfile();

  expect(screen.getByRole('button', { name: 'Export your dossiers' })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Claire Bonnet|Redraw signature|Import an export/ }),
  ).toBeNull();
});

test('a revoked role is remembered offline', async () => {
  const { services } = await renderApp();
  await revokeRole(services);
  services.auth.setOnline(false);

  await restartApp(services);
  await openProfile();

  expect(screen.getByText('Read only')).toBeOnTheScreen();
});

test('a nurse without the role still reaches her records on a new phone', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.auth.addAccount({ ...FAKE_ACCOUNT, hasRole: false });
  services.backend.documents.nurses.set(AUTH_UID, buildNurse());

  await submitPassword(FAKE_ACCOUNT);
  await openProfile();

  expect(screen.getByRole('button', { name: 'Export your dossiers' })).toBeOnTheScreen();
});
