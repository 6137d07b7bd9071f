import { Directory, File, FileMode, Paths } from 'expo-file-system';

import {
  APP_CACHE_DIRECTORY_NAME,
  createTemporaryDirectory,
  deleteIfExists,
  resolveFile,
  resolveRoot,
} from './filePaths';
import type { FileLocation, FileService, FileWriter } from './types';

/** After the app's own: expo-print, expo-document-picker, expo-audio on Android and on iOS. */
const PURGED_DIRECTORY_NAMES = [APP_CACHE_DIRECTORY_NAME, 'Print', 'DocumentPicker', 'Audio', 'ExpoAudio'];

function openFileWriter(file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

/** Writes a temporary file and then moves it, so that a full disk leaves the previous content intact. */
async function writeFile(location: FileLocation, bytes: Uint8Array): Promise<void> {
  const destination = resolveFile(location);
  const temporaryDirectory = createTemporaryDirectory();
  try {
    const temporaryFile = new File(temporaryDirectory, destination.name);
    // Not `File.write`, which does not report a short write on Android.
    const writer = openFileWriter(temporaryFile);
    await writer.write(bytes).finally(writer.close);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
  } finally {
    deleteIfExists(temporaryDirectory);
  }
}

export const fileService: FileService = {
  writeFile,
  async readFile(location) {
    const file = resolveFile(location);
    return file.exists ? file.bytes() : null;
  },
  deleteFile: async (location) => deleteIfExists(resolveFile(location)),
  async listFiles({ root, path }) {
    const directory = new Directory(resolveRoot(root), path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
  openWriter: async (location) => openFileWriter(resolveFile(location)),
  async purgeCache() {
    PURGED_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  },
};
