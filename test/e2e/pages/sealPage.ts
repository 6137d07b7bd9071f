import type { Page } from 'playwright-core';

import type { PreviewPage, SharedFile } from '../support/previewPage';
import { getButton, getVisibleText, waitForHeading } from './controls';

export async function requestSeal(page: Page): Promise<void> {
  await getButton(page, 'Sceller le dossier').click();
}

/** From the summary. */
export async function openSealConfirmation(page: Page): Promise<void> {
  await requestSeal(page);
  await waitForHeading(page, 'Sceller ce dossier');
}

export async function confirmSeal(page: Page): Promise<void> {
  await getButton(page, 'Sceller définitivement').click();
  await waitForHeading(page, 'Dossier scellé');
}

/** Goes from the summary to the sealed screen. */
export async function sealDossier(page: Page): Promise<void> {
  await openSealConfirmation(page);
  await confirmSeal(page);
}

/** Returns the fingerprint of the visible screen, in lower-case hexadecimal. */
export async function readFingerprint(page: Page): Promise<string> {
  const text = await getVisibleText(page, /^([0-9A-F]{4} ){15}[0-9A-F]{4}$/).innerText();
  return text.replaceAll(' ', '').toLowerCase();
}

export async function waitForPublicationState(page: Page, state: 'pending' | 'published'): Promise<void> {
  const title = state === 'pending' ? 'En attente de publication' : 'Scellé publié';
  await page.getByText(title, { exact: true }).filter({ visible: true }).waitFor();
}

/** From the sealed screen or from the archive detail. */
export function shareAttestation({ page, waitForSharedFile }: PreviewPage): Promise<SharedFile> {
  return waitForSharedFile(() => getButton(page, 'Partager l’attestation').click());
}

export async function showQrCode(page: Page): Promise<void> {
  await getButton(page, 'Afficher le code QR').click();
  await page.getByRole('img', { name: 'Code QR de vérification' }).waitFor();
}

/** Leaves the sealed screen or the QR code. */
export async function closeScreen(page: Page): Promise<void> {
  await getButton(page, 'Fermer').click();
}
