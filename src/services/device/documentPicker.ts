import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { copyToTemporaryDirectory, deleteIfExists } from './filePaths';
import type { DocumentPicker, FileReader } from './types';

/** Mail and cloud apps label a ZIP file with any of these. */
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

function openTemporaryFile(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      handle.close();
      deleteIfExists(file);
    },
  };
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // On Android the picker would copy up to 2 GB on the UI thread.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory });
    const uri = assets?.[0]?.uri;
    if (uri === undefined) return null;
    const file = new File(uri);
    // A document provider's stream may not be seekable, so the reader always works on a local copy.
    return openTemporaryFile(
      copyToCacheDirectory ? file : await copyToTemporaryDirectory(file, 'import.zip'),
    );
  },
};
