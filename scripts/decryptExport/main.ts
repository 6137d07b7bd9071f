import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { decryptExport } from './decryptExport';
import { readPassphrase } from './readPassphrase';

const USAGE = `Usage: npm run decrypt-export -- <file> <outputDirectory> [--skip-damaged]
The passphrase is prompted for, or read from the first line of standard input.`;

/** npm runs a script at the project's root, and records the caller's directory in INIT_CWD. */
function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'skip-damaged': { type: 'boolean', default: false }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const [exportPath, outputDirectory] = positionals.map(resolveArgumentPath);
  if (exportPath === undefined || outputDirectory === undefined || positionals.length > 2)
    throw new Error(USAGE);

  const { writtenFileCount, damagedFilePaths } = await decryptExport({
    exportPath,
    outputDirectory,
    skipsDamagedFiles: values['skip-damaged'],
    readPassphrase,
  });
  console.log(`Files decrypted to ${outputDirectory}: ${writtenFileCount}. They hold patient data in clear.`);
  if (damagedFilePaths.length > 0) throw new Error(`Damaged files skipped: ${damagedFilePaths.join(', ')}`);
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
