import { randomUUID } from 'node:crypto';

import { adminAuth, adminFirestore } from '../../dev/emulators/admin';
import { isSignatureDrawn } from '../../src/utils/signature/strokes';
import { createAccount } from '../support/accounts';
import { waitUntil } from '../support/waitUntil';
import { completeProfileSetup, requestCode, signInWithPassword, submitCode } from './pages/accountPage';
import { getButton, getField, waitForHeading } from './pages/controls';
import { openSignedOutApp } from './support/openApp';

test('a new nurse signs in with her password and sets up her profile', async () => {
  const account = await createAccount();
  const { page } = await openSignedOutApp();

  await signInWithPassword(page, account);
  await completeProfileSetup(page);
  await waitForHeading(page, 'Dossiers en cours');

  const profileReference = adminFirestore.doc(`nurses/${account.authUid}`);
  const nurse = await waitUntil(async () => (await profileReference.get()).data(), 'the profile upload');
  expect(nurse).toMatchObject({ surname: 'Bonnet', rpps: '99700123450', city: { name: 'Saint-Flour' } });
  expect(nurse.signatureStrokes).toHaveLength(2);
  expect(isSignatureDrawn(nurse.signatureStrokes)).toBe(true);
});

test('a nurse signs in with the code read from the SMTP server', async () => {
  const { email } = await createAccount();
  const { page } = await openSignedOutApp();

  const code = await requestCode(page, email, 'Recevoir un code par e-mail');
  await submitCode(page, `${code.slice(0, 4)} ${code.slice(4)}`);

  await waitForHeading(page, 'Bienvenue');
  expect(await getField(page, 'Prénom').inputValue()).toBe('');
});

test('an account that has no password sets one after an emailed code', async () => {
  const email = `nurse-${randomUUID()}@example.org`;
  const { uid } = await adminAuth.createUser({ email });
  await adminFirestore.doc(`roles/${uid}`).set({ role: 'nurse' });

  const { page } = await openSignedOutApp();
  const password = randomUUID();

  await submitCode(page, await requestCode(page, email, /Mot de passe oublié/));
  await getField(page, 'Nouveau mot de passe').fill(password);
  await getButton(page, 'Enregistrer le mot de passe').click();
  await waitForHeading(page, 'Mot de passe enregistré');

  const otherPhone = await openSignedOutApp();
  await signInWithPassword(otherPhone.page, { email, password });
  await waitForHeading(otherPhone.page, 'Bienvenue');
});

test('offline, sign-in says that it needs the network', async () => {
  const { page } = await openSignedOutApp({ device: { isOffline: true } });

  await signInWithPassword(page, { email: 'claire@example.org', password: 'any password' });

  expect(await page.getByRole('alert').innerText()).toContain('Il faut du réseau');
});
