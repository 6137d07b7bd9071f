import type { Page } from 'playwright-core';

import { PASSPHRASE } from '../../builders/exports';
import type { PreviewPage, SharedFile } from '../support/previewPage';
import { openProfile } from './accountPage';
import { getButton, getField } from './controls';

export async function openExport(page: Page): Promise<void> {
  await openProfile(page);
  await getButton(page, 'Exporter vos dossiers').click();
}

export async function startExport(
  page: Page,
  passphrase = PASSPHRASE,
  confirmation = passphrase,
): Promise<void> {
  await getField(page, 'Phrase secrète').fill(passphrase);
  await getField(page, 'Confirmez la phrase secrète').fill(confirmation);
  await getButton(page, /^(Créer l’export|Exporter quand même)$/).click();
}

export function shareExport({ page, waitForSharedFile }: PreviewPage): Promise<SharedFile> {
  return waitForSharedFile(() => getButton(page, 'Enregistrer ou envoyer').click({ timeout: 90_000 }));
}

export async function openImport(page: Page): Promise<void> {
  await openProfile(page);
  await getButton(page, 'Importer un export').click();
}

export function pickExport({ page, pickFile }: PreviewPage, bytes: Uint8Array): Promise<void> {
  return pickFile(bytes, () => getButton(page, /^Choisir .*fichier$/).click());
}

export async function startImport(page: Page, passphrase = PASSPHRASE): Promise<void> {
  await getField(page, 'Phrase secrète').fill(passphrase);
  await getButton(page, 'Importer').click();
}
