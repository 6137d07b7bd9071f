import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import type { DeviceSettings } from '../../../dev/preview/deviceSettings';

export interface SharedFile {
  fileName: string;
  bytes: Uint8Array;
}

/** The preview, with the controls of its simulated phone. */
export interface PreviewPage {
  page: Page;
  setDevice(settings: Partial<DeviceSettings>): Promise<void>;
  /** The clock keeps running from `timestamp`. */
  setTime(timestamp: string): Promise<void>;
  /** Restarts the app on the same storage. */
  reload(): Promise<void>;
  waitForSharedFile(shareFile: () => Promise<void>): Promise<SharedFile>;
  pickFile(bytes: Uint8Array, openPicker: () => Promise<void>): Promise<void>;
  readOpenedUrls(): Promise<string[]>;
}

export function getClockOffsetMs(timestamp: string): number {
  return Date.parse(timestamp) - Date.now();
}

export async function waitForAppMount(page: Page): Promise<void> {
  await page.locator('#root > *').first().waitFor({ state: 'attached', timeout: 90_000 });
}

export function createPreviewPage(page: Page): PreviewPage {
  const setDevice = (settings: Partial<DeviceSettings>): Promise<void> =>
    page.evaluate((changes) => window.egard.updateDeviceSettings(changes), settings);
  return {
    page,
    setDevice,
    setTime: (timestamp) => setDevice({ clockOffsetMs: getClockOffsetMs(timestamp) }),
    async reload() {
      await page.reload();
      await waitForAppMount(page);
    },
    async waitForSharedFile(shareFile) {
      const [download] = await Promise.all([page.waitForEvent('download', { timeout: 90_000 }), shareFile()]);
      return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
    async pickFile(bytes, openPicker) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await fileChooser.setFiles({
        name: 'export.zip',
        mimeType: 'application/zip',
        buffer: Buffer.from(bytes),
      });
    },
    readOpenedUrls: () => page.evaluate(() => window.egard.openedUrls),
  };
}
