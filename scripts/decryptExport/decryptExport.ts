import { scrypt } from 'node:crypto';
import { existsSync } from 'node:fs';
import { type FileHandle, mkdir, open, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { createScryptKeyDerivation } from '../../src/services/device/scryptKeyDerivation';
import { ExportError } from '../../src/utils/export/exportError';
import { type ExportFile, inspectExport, unlockExport } from '../../src/utils/export/exportReader';
import type { ByteSource } from '../../src/utils/export/zipReader';

interface DecryptOptions {
  exportPath: string;
  outputDirectory: string;
  /** Recovers the intact files of a damaged export. By default, nothing is written. */
  skipsDamagedFiles: boolean;
  readPassphrase(): Promise<string>;
}

interface DecryptResult {
  writtenFileCount: number;
  damagedFilePaths: string[];
}

async function createFileSource(handle: FileHandle): Promise<ByteSource> {
  return {
    byteCount: (await handle.stat()).size,
    async read(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
  };
}

/** An empty directory holds no file to overwrite and no symbolic link that could lead out of it. */
async function assertEmptyDirectory(outputDirectory: string): Promise<void> {
  if (existsSync(outputDirectory) && (await readdir(outputDirectory)).length > 0) {
    throw new Error(`outputDirectory must be new or empty: ${outputDirectory}`);
  }
}

async function findDamagedFiles(files: ExportFile[], skipsDamagedFiles: boolean): Promise<Set<ExportFile>> {
  const damagedFiles = new Set<ExportFile>();
  for (const file of files) {
    await file.decrypt().catch((error: unknown) => {
      if (!skipsDamagedFiles || !(error instanceof ExportError)) throw error;
      damagedFiles.add(file);
    });
  }
  return damagedFiles;
}

/** Checks the whole export, then writes its files in clear, readable by the current user only. */
export async function decryptExport(options: DecryptOptions): Promise<DecryptResult> {
  const { exportPath, outputDirectory, skipsDamagedFiles, readPassphrase } = options;
  await assertEmptyDirectory(outputDirectory);
  const handle = await open(exportPath);
  try {
    const lockedExport = await inspectExport(await createFileSource(handle));
    const { deriveScryptKey } = createScryptKeyDerivation(scrypt);
    const files = await unlockExport(lockedExport, await readPassphrase(), deriveScryptKey);
    const damagedFiles = await findDamagedFiles(files, skipsDamagedFiles);
    const intactFiles = files.filter((file) => !damagedFiles.has(file));
    for (const file of intactFiles) {
      const outputPath = join(outputDirectory, file.filePath);
      await mkdir(dirname(outputPath), { recursive: true, mode: 0o700 });
      await writeFile(outputPath, await file.decrypt(), { flag: 'wx', mode: 0o600 });
    }
    return {
      writtenFileCount: intactFiles.length,
      damagedFilePaths: [...damagedFiles].map((file) => file.filePath),
    };
  } finally {
    await handle.close();
  }
}
