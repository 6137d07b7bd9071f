import type { Page } from 'playwright-core';

import type { PreviewPage, SharedFile } from '../support/previewPage';

/** From the summary. */
export async function openSealConfirmation(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sceller le dossier' }).click();
  await page.getByRole('heading', { name: 'Sceller ce dossier' }).waitFor();
}

export async function confirmSeal(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sceller définitivement' }).click();
  await page.getByRole('heading', { name: 'Dossier scellé' }).waitFor();
}

/** Returns the fingerprint of the visible screen, in lower-case hexadecimal. */
export async function readFingerprint(page: Page): Promise<string> {
  const text = await page
    .getByText(/^([0-9A-F]{4} ){15}[0-9A-F]{4}$/)
    .filter({ visible: true })
    .innerText();
  return text.replaceAll(' ', '').toLowerCase();
}

export async function waitForPublicationState(page: Page, state: 'pending' | 'published'): Promise<void> {
  const title = state === 'pending' ? 'En attente de publication' : 'Scellé publié';
  await page.getByText(title, { exact: true }).filter({ visible: true }).waitFor();
}

/** From the sealed screen or from the archive detail. */
export function shareAttestation({ page, waitForSharedFile }: PreviewPage): Promise<SharedFile> {
  return waitForSharedFile(() => page.getByRole('button', { name: 'Partager l’attestation' }).click());
}

export async function showQrCode(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Afficher le code QR' }).click();
  await page.getByRole('img', { name: 'Code QR de vérification' }).waitFor();
}

/** Leaves the sealed screen or the QR code. */
export async function closeScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Fermer' }).click();
}
