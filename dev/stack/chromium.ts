import { type Browser, chromium } from 'playwright-core';

import { findExecutable, SetupError } from './prerequisites';

const DEFAULT_EXECUTABLES = [
  // It has no browser UI, which saves a second of CPU time for each profile.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = findExecutable(configuredPath ? [configuredPath] : DEFAULT_EXECUTABLES);
  if (executablePath === undefined) {
    throw new SetupError('Chromium is missing: install it on PATH, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Launches a headless Chromium that can reach this machine only. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Playwright's handler would exit before the emulators have stopped.
    handleSIGINT: false,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
}
