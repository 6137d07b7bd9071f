import { type AxeResults, source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';

/** Runs every default rule of axe on the page as it is now. Returns one line per faulty element. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Evaluated rather than added as a script, which the verification page's CSP forbids.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeSource);
  const { violations } = await page.evaluate<AxeResults>("axe.run({ resultTypes: ['violations'] })");
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html }) => `${id} (${help}): ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
}

export async function assertAccessible(page: Page): Promise<void> {
  const violations = await listAccessibilityViolations(page);
  if (violations.length > 0) throw new Error(`axe found violations:\n${violations.join('\n')}`);
}
