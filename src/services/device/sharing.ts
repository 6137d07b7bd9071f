import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createTemporaryDirectory, deleteIfExists, resolveFile } from './filePaths';
import type { SharingService } from './types';

/**
 * Android resolves `shareAsync` when the chooser returns, while a mail or cloud app may still be
 * reading the file. iOS resolves once the activity has finished with it.
 */
export const ANDROID_DELETION_DELAY_MS = 10 * 60 * 1000;

export const sharingService: SharingService = {
  async shareFile(location, mimeType) {
    // A directory for each share keeps the file name, and isolates two shares of the same name.
    const directory = createTemporaryDirectory();
    const file = resolveFile(location);
    try {
      await file.move(directory);
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      deleteIfExists(directory);
      throw error;
    }
    if (Platform.OS === 'android') setTimeout(() => deleteIfExists(directory), ANDROID_DELETION_DELAY_MS);
    else deleteIfExists(directory);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
