import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { REPOSITORY_ROOT } from '../stack/backgroundProcess';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../stack/expo';
import { SetupError } from '../stack/prerequisites';
import { runCommand } from '../stack/runCommand';
import { listBundleLeaks } from './listBundleLeaks';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const ENTRY_SOURCE_PATH = '/index.ts';

function exportBundles(): void {
  const placeholderSettings = parseEnv(readFileSync(path.join(REPOSITORY_ROOT, '.env.example'), 'utf8'));
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Without bytecode, the strings of a bundle can be searched.
  const args = [EXPO_CLI_PATH, 'export', ...platformArgs, '--no-bytecode', '--source-maps'];
  const { status } = spawnSync(process.execPath, [...args, '--output-dir', OUTPUT_DIRECTORY], {
    cwd: REPOSITORY_ROOT,
    env: { ...placeholderSettings, ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
  if (status !== 0) throw new SetupError(`expo export exited with code ${status}.`);
}

function checkPlatform(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const readFiles = (extension: string): string[] =>
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith(extension))
      .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  const sourcePaths = readFiles('.map').flatMap((json): string[] => JSON.parse(json).sources);
  // Were the paths written another way, the search for dev/ would find nothing and pass.
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    throw new Error(`Invalid ${platform} source map: expected ${ENTRY_SOURCE_PATH} among its sources`);
  }
  const leaks = listBundleLeaks(readFiles('.js').join('\n'), sourcePaths);
  if (leaks.length > 0) throw new SetupError(`The ${platform} bundle contains: ${leaks.join(', ')}`);
  console.log(`${platform}: ${sourcePaths.length} modules, no test login, nothing from dev/ or test/.`);
}

runCommand(async () => {
  exportBundles();
  PLATFORMS.forEach(checkPlatform);
});
