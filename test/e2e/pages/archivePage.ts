import type { Locator, Page } from 'playwright-core';

export async function openArchives(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Archives' }).click();
  await page.getByRole('heading', { name: 'Archives', exact: true }).waitFor();
}

export async function searchArchives(page: Page, query: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Date, nom ou commune' }).fill(query);
}

/** `label` is any part of the row: the name, the date, the commune or the tag. */
export function getArchiveRow(page: Page, label: string | RegExp): Locator {
  return page.getByRole('button', { name: label });
}

export async function openArchiveDetail(page: Page, label: string | RegExp): Promise<void> {
  await getArchiveRow(page, label).click();
  await page.getByText('Dossier scellé · lecture seule').filter({ visible: true }).waitFor();
  await page.getByRole('progressbar', { name: 'Vérification du scellé' }).waitFor({ state: 'detached' });
}

/** From the archive detail to the summary of the correction. */
export async function issueCorrection(page: Page, reason: string): Promise<void> {
  await page.getByRole('button', { name: 'Établir un rectificatif' }).click();
  await page.getByRole('button', { name: 'Ouvrir le rectificatif' }).click();
  await page.getByRole('textbox', { name: 'Motif du rectificatif' }).fill(reason);
}

/** From Home. */
export async function openWeeklyDeclaration(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Déclaration du' }).click();
  await page.getByRole('heading', { name: 'Déclaration hebdomadaire' }).waitFor();
}
