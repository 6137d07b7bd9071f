import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { DARK_COLORS, LIGHT_COLORS } from '../../components/theme/tokens';
import { listAccessibilityViolations } from '../e2e/support/accessibility';
import { PHONE_VIEWPORT } from '../e2e/support/browser';
import { rasterizePdf } from '../e2e/support/pdf';

/** The last variant is the page's usual state, in which the scenario continues. */
const VARIANTS = [
  { suffix: '320x568', colorScheme: 'light', viewport: { width: 320, height: 568 }, isAudited: false },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, isAudited: true },
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, isAudited: true },
] as const;

/** Time for the insets' CSS transition and the lists to follow a new viewport. */
const LAYOUT_DELAY_MS = 300;

export interface ScreenshotWriter {
  /** Writes `<name>-<light|dark|320x568>.png` and checks the state with axe. */
  captureScreen(page: Page, name: string, options?: { scrollTo?: Locator }): Promise<void>;
  /** Writes `<name>-light.png`. */
  capturePdf(pdf: Uint8Array, name: string): Promise<void>;
}

/** Runs in the page. */
function hasBackgroundColor(color: string): boolean {
  // The browser normalises the colour to the notation of computed styles.
  const { style } = document.createElement('div');
  style.backgroundColor = color;
  return [...document.querySelectorAll('html, body, div')].some(
    (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
  );
}

async function waitForLayout(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.waitForFunction(hasBackgroundColor, (colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS).page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate('document.fonts.ready.then(() => new Promise(requestAnimationFrame))');
}

export function createScreenshotWriter(
  outputDirectory: string,
  onViolation: (violation: string) => void,
): ScreenshotWriter {
  const getPath = (name: string, suffix: string): string =>
    path.join(outputDirectory, `${name}-${suffix}.png`);
  return {
    async captureScreen(page, name, { scrollTo } = {}) {
      const violations = new Set<string>();
      await page.evaluate("document.getElementById('preview-notice')?.setAttribute('hidden', '')");
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      for (const { suffix, colorScheme, viewport, isAudited } of VARIANTS) {
        await page.setViewportSize(viewport);
        // Chromium drops the scheme's change event if a render, such as that of a resize, reads the query first.
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page, colorScheme);
        await scrollTo?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await page.screenshot({ path: getPath(name, suffix), animations: 'disabled' });
        if (isAudited) (await listAccessibilityViolations(page)).forEach((line) => violations.add(line));
      }
      violations.forEach((violation) => onViolation(`${name}: ${violation}`));
    },
    capturePdf: (pdf, name) => writeFile(getPath(name, 'light'), rasterizePdf(pdf)),
  };
}
