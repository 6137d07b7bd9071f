import type { Locator, Page } from 'playwright-core';

import { waitForHeading } from './controls';

export function getSyncBadge(page: Page, status: string): Locator {
  return page.getByRole('button', { name: `Synchronisation\u00a0: ${status}` });
}

/** Needs a tab to be visible, since the badge is in the tabs' header. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await getSyncBadge(page, 'À jour').waitFor();
}

export async function openSyncStatus(page: Page, status: string): Promise<void> {
  await getSyncBadge(page, status).click();
  await waitForHeading(page, 'Synchronisation');
}
