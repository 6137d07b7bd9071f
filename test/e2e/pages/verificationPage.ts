import type { Page } from 'playwright-core';

import { verification } from '../../../src/locales/fr/verification';

export type VerificationStatus = keyof typeof verification.screens;

export async function waitForStatus(page: Page, status: VerificationStatus): Promise<void> {
  await page
    .getByRole('heading', { level: 1, name: verification.screens[status].title, exact: true })
    .waitFor();
}

export async function openPaperForm(page: Page): Promise<void> {
  await page.getByText(verification.form.open).click();
}

export async function submitIdentity(
  page: Page,
  identity: { surname: string; birthDate: string },
): Promise<void> {
  await page.getByLabel(verification.form.surname).fill(identity.surname);
  await page.getByLabel(verification.form.birthDate).fill(identity.birthDate);
  await page.getByRole('button', { name: verification.form.submit }).click();
}

export async function checkPaper(
  page: Page,
  identity: { surname: string; birthDate: string },
): Promise<void> {
  await openPaperForm(page);
  await submitIdentity(page, identity);
}
