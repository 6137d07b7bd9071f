import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { copyToTemporaryDirectory, deleteIfExists, resolveFile } from './filePaths';
import type { SharingService } from './types';

export const ANDROID_COPY_LIFETIME_MS = 10 * 60 * 1000;

/**
 * Android resolves `shareAsync` when the chooser returns, while a mail or cloud app may still be
 * reading the file. That app therefore gets a copy, which outlives the caller's file.
 */
async function shareTemporaryCopy(file: File, mimeType: string): Promise<void> {
  const copy = await copyToTemporaryDirectory(file, file.name);
  try {
    await shareAsync(copy.uri, { mimeType });
  } finally {
    setTimeout(() => deleteIfExists(copy), ANDROID_COPY_LIFETIME_MS);
  }
}

export const sharingService: SharingService = {
  async shareFile(location, mimeType) {
    const file = resolveFile(location);
    await (Platform.OS === 'android' ? shareTemporaryCopy(file, mimeType) : shareAsync(file.uri));
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
