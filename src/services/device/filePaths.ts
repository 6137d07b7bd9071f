import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileLocation } from './types';

/** The app's own part of the cache, which it shares with font assets and the HTTP cache. */
export const APP_CACHE_DIRECTORY_NAME = 'egard';

/** Resolved on each call: the absolute paths change between iOS installs. */
export function resolveRoot(root: FileLocation['root']): Directory {
  return root === 'documents' ? Paths.document : new Directory(Paths.cache, APP_CACHE_DIRECTORY_NAME);
}

export function resolveFile({ root, path }: FileLocation): File {
  return new File(resolveRoot(root), path);
}

/** Creates an empty directory that the next cache purge removes at the latest. */
export function createTemporaryDirectory(): Directory {
  const directory = new Directory(resolveRoot('cache'), randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function copyToTemporaryDirectory(file: File, fileName: string): Promise<File> {
  const copy = new File(createTemporaryDirectory(), fileName);
  try {
    await file.copy(copy);
    return copy;
  } catch (error) {
    deleteIfExists(copy);
    throw error;
  }
}
