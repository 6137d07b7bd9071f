import { openSettings, openURL } from 'expo-linking';

import type { LinkingService } from './types';

export const linkingService: LinkingService = {
  // No `canOpenURL` check: Android 11 answers false for any scheme that the manifest does not query.
  async openUrl(url) {
    await openURL(url);
  },
  openSettings: () => openSettings(),
};
