import { randomUUID } from 'node:crypto';

import { adminAuth, adminFirestore } from '../../../dev/emulators/admin';
import { buildPreparedDraft } from '../../builders/dossiers';
import {
  drawSignature,
  fillIdentity,
  openProfile,
  requestCode,
  signInWithPassword,
  submitCode,
} from '../../e2e/pages/accountPage';
import { getButton, getField, waitForHeading } from '../../e2e/pages/controls';
import { openApp, openSignedOutApp } from '../../e2e/support/openApp';
import { createAccount } from '../../support/accounts';
import type { ScreenshotWriter } from '../screenshotWriter';

export async function captureSignIn({ captureScreen }: ScreenshotWriter): Promise<void> {
  const account = await createAccount({ hasRole: false });
  const { page, setDevice } = await openSignedOutApp({ device: { isOffline: true } });
  await getField(page, 'Adresse e-mail').waitFor();
  await captureScreen(page, 'sign-in-empty');
  await getButton(page, 'Se connecter').click();
  await captureScreen(page, 'sign-in-invalid');
  await signInWithPassword(page, account);
  await page.getByText('Il faut du réseau').waitFor();
  await captureScreen(page, 'sign-in-offline');
  await setDevice({ isOffline: false });
  await signInWithPassword(page, account);
  await waitForHeading(page, 'Accès pas encore autorisé');
  await captureScreen(page, 'not-authorised');
}

export async function capturePasswordReset({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { email } = await createAccount();
  const { page } = await openSignedOutApp();
  const code = await requestCode(page, email, /Mot de passe oublié/);
  await waitForHeading(page, 'Saisissez le code');
  await captureScreen(page, 'sign-in-code');
  await submitCode(page, code === '00000000' ? '11111111' : '00000000');
  await page.getByText('Ce code est incorrect').waitFor();
  await captureScreen(page, 'sign-in-code-refused');
  await submitCode(page, code);
  await getField(page, 'Nouveau mot de passe').fill(randomUUID());
  await captureScreen(page, 'password-reset');
  await getButton(page, 'Enregistrer le mot de passe').click();
  await waitForHeading(page, 'Mot de passe enregistré');
  await captureScreen(page, 'password-saved');
}

export async function captureProfileSetup({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page, setDevice, reload } = await openApp({ nurse: null });
  await waitForHeading(page, 'Bienvenue');
  await captureScreen(page, 'profile-setup-empty');
  await fillIdentity(page);
  await getButton(page, 'Continuer').click();
  await captureScreen(page, 'signature-empty');
  await drawSignature(page);
  await captureScreen(page, 'signature-drawn');
  await setDevice({ isOffline: true });
  await reload();
  await waitForHeading(page, 'La récupération attend le réseau');
  await captureScreen(page, 'first-restore-interrupted');
}

export async function captureProfile({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({ drafts: [buildPreparedDraft()], device: { isOffline: true } });
  await openProfile(page);
  await captureScreen(page, 'profile-complete');
  await captureScreen(page, 'profile-account', { scrollTo: getButton(page, 'Se déconnecter') });
  await getButton(page, 'Se déconnecter').click();
  await captureScreen(page, 'sign-out-pending');
  await getButton(page, 'Annuler').click();
  await getButton(page, /^Claire Bonnet/).click();
  await getField(page, 'Numéro RPPS').fill('99700123451');
  await captureScreen(page, 'profile-edit-rpps-warning', { scrollTo: getField(page, 'Numéro RPPS') });
  await getButton(page, 'Retour').click();
  await captureScreen(page, 'profile-edit-discard');
}

export async function captureIncompleteProfile({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({
    nurse: {
      firstName: 'Marie-Éléonore',
      surname: 'de La Rochefoucauld-Montbel',
      rpps: null,
      signatureVersion: 1,
    },
  });
  await openProfile(page);
  await captureScreen(page, 'profile-outdated-signature');
  await getButton(page, 'Refaire la signature').first().click();
  await drawSignature(page, ['300,200']);
  await getButton(page, 'Enregistrer la signature').click();
  await captureScreen(page, 'signature-refused');
}

export async function captureRevocation({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page, account, reload } = await openApp();
  await adminFirestore.doc(`roles/${account.authUid}`).delete();
  await reload();
  await openProfile(page);
  await page.getByText('Consultation seule').last().waitFor();
  await captureScreen(page, 'profile-read-only');
  await adminAuth.revokeRefreshTokens(account.authUid);
  await reload();
  await page.getByText('Votre session a pris fin').waitFor();
  await captureScreen(page, 'session-expired');
}

export async function captureLock({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page, setDevice, reload } = await openApp({ device: { isUnlockAccepted: false } });
  await waitForHeading(page, 'Application verrouillée');
  await captureScreen(page, 'lock-failed');
  await setDevice({ hasPasscode: false });
  await getButton(page, 'Déverrouiller').click();
  await waitForHeading(page, 'Ce téléphone n’a pas de code');
  await captureScreen(page, 'no-passcode');
  await setDevice({ isKeychainLocked: true });
  await reload();
  await getButton(page, 'Réessayer').waitFor();
  await captureScreen(page, 'storage-locked');
}
