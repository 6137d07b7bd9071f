import { PORTS, PREVIEW_URL } from '../emulators/config';
import { type BackgroundProcess, startBackgroundProcess } from './backgroundProcess';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo';

/** Metro bundles on the first request, which would otherwise delay the first page by a minute. */
async function warmUpBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`No script element in the page at ${PREVIEW_URL}`);
  await (await fetch(new URL(bundlePath, PREVIEW_URL))).arrayBuffer();
}

export async function startPreview(): Promise<BackgroundProcess> {
  const preview = await startBackgroundProcess({
    name: 'preview',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', 'dev/preview', '--web', '--localhost', '--port', String(PORTS.preview)],
    environment: {
      ...EXPO_ENVIRONMENT,
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      NODE_ENV: 'development',
    },
    readyPattern: /Waiting on http/,
  });
  await warmUpBundle();
  return preview;
}
