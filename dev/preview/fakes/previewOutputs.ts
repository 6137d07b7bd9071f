import type { LinkingService, SharingService } from '../../../src/services/device/types';
import { showNotice } from '../showNotice';
import { previewFiles } from './previewFiles';

/** The URLs that the app has opened since the page loaded. */
export const openedUrls: string[] = [];

export const previewSharing: SharingService = {
  async shareFile(location, mimeType) {
    const bytes = await previewFiles.readFile(location);
    if (bytes === null) throw new Error(`Cannot share a missing file: ${location.root}/${location.path}`);
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: location.path.split('/').pop() }).click();
    showNotice('file downloaded in place of the share sheet');
  },
  async shareText(text) {
    console.info(text);
    showNotice('shared text written to the browser console');
  },
};

export const previewLinking: LinkingService = {
  async openUrl(url) {
    openedUrls.push(url);
    if (url.startsWith('tel:')) showNotice(`a phone would dial ${url}`);
    else window.open(url, '_blank', 'noopener');
  },
  openSettings: async () => showNotice('a phone would open its settings'),
};
