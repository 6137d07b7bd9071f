import type { Browser, BrowserContextOptions, ConsoleMessage, Page } from 'playwright-core';

import { launchChromium } from '../../../dev/stack/chromium';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 45_000;

/** Console output that says nothing about the app on a phone. */
const IGNORED_MESSAGES = [
  // Chromium logs every refused request, including those that the app handles.
  /^Failed to load resource/,
  // The pages ask for reduced motion, which Reanimated reports in development.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // Libraries that use React Native APIs which react-native-web has deprecated or lacks.
  /props\.pointerEvents is deprecated|"shadow\*" style props are deprecated|`useNativeDriver` is not supported/,
];

let browserLaunch: Promise<Browser> | null = null;
const pageProblems: string[] = [];

function recordConsoleProblem(message: ConsoleMessage): void {
  const isProblem = message.type() === 'error' || message.type() === 'warning';
  if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
    pageProblems.push(`console.${message.type()}: ${message.text()}`);
  }
}

/** Opens a blank page in a new browser profile, as a phone in France. */
export async function createPage(options: BrowserContextOptions = {}): Promise<Page> {
  browserLaunch ??= launchChromium();
  const browser = await browserLaunch;
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Paris',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    locale: 'fr-FR',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  page.on('console', recordConsoleProblem);
  page.on('pageerror', (error) => pageProblems.push(error.stack ?? error.message));
  return page;
}

export async function openPage(url: string, options?: BrowserContextOptions): Promise<Page> {
  const page = await createPage(options);
  await page.goto(url);
  return page;
}

export async function listOpenPages(): Promise<Page[]> {
  return (await browserLaunch)?.contexts().flatMap((context) => context.pages()) ?? [];
}

/** Closes every page. Throws when one of them had an uncaught error or logged a warning. */
export async function closePages(): Promise<void> {
  const problems = new Set(pageProblems);
  await Promise.all((await listOpenPages()).map((page) => page.context().close()));
  pageProblems.length = 0;
  if (problems.size > 0) throw new Error(`The page reported problems:\n${[...problems].join('\n')}`);
}

export async function closeBrowser(): Promise<void> {
  await (await browserLaunch)?.close();
  browserLaunch = null;
}
