import type { Locator, Page } from 'playwright-core';

import { getButton, getTextField, getVisibleText, waitForHeading } from './controls';

export async function openArchives(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Archives' }).click();
  await page.getByRole('heading', { name: 'Archives', exact: true }).waitFor();
}

export async function searchArchives(page: Page, query: string): Promise<void> {
  await getTextField(page, 'Date, nom ou commune').fill(query);
}

/** `label` is any part of the row: the name, the date, the commune or the tag. */
export function getArchiveRow(page: Page, label: string | RegExp): Locator {
  return page.getByRole('button', { name: label });
}

export async function openArchiveDetail(page: Page, label: string | RegExp): Promise<void> {
  await getArchiveRow(page, label).click();
  await getVisibleText(page, 'Dossier scellé · lecture seule').waitFor();
  await page.getByRole('progressbar', { name: 'Vérification du scellé' }).waitFor({ state: 'detached' });
}

/** From the archive detail to the summary of the correction. */
export async function issueCorrection(page: Page, reason: string): Promise<void> {
  await page.getByRole('button', { name: 'Établir un rectificatif' }).click();
  await getButton(page, 'Ouvrir le rectificatif').click();
  await getTextField(page, 'Motif du rectificatif').fill(reason);
}

/** From Home. */
export async function openWeeklyDeclaration(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Déclaration du' }).click();
  await waitForHeading(page, 'Déclaration hebdomadaire');
}
