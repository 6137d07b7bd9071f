import type { Locator, Page } from 'playwright-core';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Also finds a password field, which has no role. */
export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

/** Earlier steps stay mounted below the current one; a query by role skips them. */
export function getTextField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function waitForHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).waitFor();
}

export async function selectOption(page: Page, question: string, option: string | RegExp): Promise<void> {
  await page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: option, exact: true })
    .click();
}
