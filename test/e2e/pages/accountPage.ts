import type { Page } from 'playwright-core';

import type { Credentials } from '../../../dev/emulators/createEmulatorAccount';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../src/utils/seal/v1/signer';
import { parseStroke } from '../../../src/utils/signature/strokes';
import { buildSignatureStrokes } from '../../builders/dossiers';
import { waitForSignInCode } from '../../support/inbox';
import { getButton, getField } from './controls';

export async function signInWithPassword(page: Page, { email, password }: Credentials): Promise<void> {
  await getField(page, 'Adresse e-mail').fill(email);
  await getField(page, 'Mot de passe').fill(password);
  await getButton(page, 'Se connecter').click();
}

/** Returns the code, as read from the SMTP server. */
export async function requestCode(page: Page, email: string, buttonName: string | RegExp): Promise<string> {
  await getField(page, 'Adresse e-mail').fill(email);
  await getButton(page, buttonName).click();
  return waitForSignInCode(email);
}

export async function submitCode(page: Page, code: string): Promise<void> {
  await getField(page, 'Code à 8 chiffres').fill(code);
  await getButton(page, 'Valider le code').click();
}

export async function fillIdentity(page: Page): Promise<void> {
  await getField(page, 'Prénom').fill('Claire');
  await getField(page, 'Nom').fill('Bonnet');
  await getField(page, 'Commune d’exercice').fill('saint flour');
  await getButton(page, /^Saint-Flour, Cantal/).click();
  await getField(page, 'Numéro RPPS').fill('997 001 234 50');
}

/** Draws with the mouse. `strokes` are in the signature's coordinate space. */
export async function drawSignature(page: Page, strokes = buildSignatureStrokes()): Promise<void> {
  const pad = page.getByRole('img', { name: 'Zone de signature' });
  await pad.hover();
  const box = await pad.boundingBox();
  if (box === null) throw new Error('The signature pad has no bounding box');
  for (const stroke of strokes) {
    // Every third point is enough, and each mouse move is a round trip to the browser.
    const points = parseStroke(stroke).filter((_, index) => index % 3 === 0);
    for (const [index, [x, y]] of points.entries()) {
      await page.mouse.move(
        box.x + (x * box.width) / SIGNATURE_WIDTH,
        box.y + (y * box.height) / SIGNATURE_HEIGHT,
      );
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
}

/** Fills both steps of the setup that follows a first sign-in. */
export async function completeProfileSetup(page: Page): Promise<void> {
  await fillIdentity(page);
  await getButton(page, 'Continuer').click();
  await drawSignature(page);
  await getButton(page, 'Terminer').click();
}

export async function openProfile(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profil' }).click();
}

export async function confirmSignOut(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Se déconnecter' }).click();
  await getField(page, 'Adresse e-mail').waitFor();
}

export async function signOut(page: Page): Promise<void> {
  await openProfile(page);
  await getButton(page, 'Se déconnecter').click();
  await confirmSignOut(page);
}
