import { Zip, ZipPassThrough } from 'fflate';

import { assertWithinLimit } from './limits';

interface ZipWriter {
  addEntry(entryName: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/** Streams an uncompressed ZIP to `write`, holding one entry in memory at a time. */
export function createZipWriter(write: (bytes: Uint8Array) => Promise<void>, modifiedAt: Date): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let entryCount = 0;
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      assertWithinLimit('file_too_large', byteCount);
      await write(chunk);
    }
  }

  return {
    async addEntry(entryName, bytes) {
      entryCount += 1;
      assertWithinLimit('too_many_entries', entryCount);
      assertWithinLimit('entry_too_large', bytes.length);
      const entry = new ZipPassThrough(entryName);
      entry.mtime = modifiedAt;
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
