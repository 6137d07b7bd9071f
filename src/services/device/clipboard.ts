import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from './types';

export const clipboardService: ClipboardService = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false: nothing was copied');
  },
};
