import type { Page } from 'playwright-core';

import { getButton } from './controls';

/** Starts a recording and waits until it has lasted one second. */
export async function startDictation(page: Page): Promise<void> {
  await getButton(page, 'Dicter').click();
  await page.getByRole('timer').filter({ hasNotText: '0:00 /' }).waitFor();
}

export async function recordDictation(page: Page): Promise<void> {
  await startDictation(page);
  await getButton(page, 'Terminer').click();
}

export async function discardDictation(page: Page): Promise<void> {
  await getButton(page, 'Supprimer la dictée').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Supprimer' }).click();
}
