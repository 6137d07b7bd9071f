import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DOSSIER_ID } from '../builders/dossiers';
import { buildExport, editZipEntry, EXPORT_FIXTURE_PATH, flipLastBit, PASSPHRASE } from '../builders/exports';
import { nodeKeyDerivation } from '../fakes/device/nodeKeyDerivation';

const PDF_PATH = `attestations/${DOSSIER_ID}.pdf`;
const fixture = new Uint8Array(readFileSync(EXPORT_FIXTURE_PATH));
const damagedFixture = editZipEntry(fixture, 'entries/000003.bin', flipLastBit);
let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'egard-decrypt-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

/** Runs the npm script from `directory`, with relative paths. */
function runCommand(
  zip: Uint8Array,
  { input = `${PASSPHRASE}\n`, options = [] as string[] } = {},
): SpawnSyncReturns<string> {
  writeFileSync(path.join(directory, 'export.zip'), zip);
  const args = [
    '--prefix',
    process.cwd(),
    'run',
    '--silent',
    'decrypt-export',
    '--',
    'export.zip',
    'output',
    ...options,
  ];
  return spawnSync('npm', args, { cwd: directory, input, encoding: 'utf8' });
}

test('writes the files of an export, readable by their owner only', () => {
  const { status } = runCommand(fixture);

  const pdfPath = path.join(directory, 'output', PDF_PATH);
  expect(status).toBe(0);
  expect(readFileSync(pdfPath, 'latin1')).toMatch(/^%PDF/);
  expect(statSync(pdfPath).mode & 0o777).toBe(0o600);
});

test('reads a passphrase file saved on Windows', () => {
  expect(runCommand(fixture, { input: `\ufeff${PASSPHRASE}\r\n` }).status).toBe(0);
});

test('fails with one line on a wrong passphrase', () => {
  expect(runCommand(fixture, { input: 'wrong\n' })).toMatchObject({
    status: 1,
    stderr: 'Wrong passphrase, or damaged manifest.bin\n',
  });
});

test('writes nothing when an entry is damaged', () => {
  expect(runCommand(damagedFixture).stderr).toContain(PDF_PATH);
  expect(readdirSync(directory)).toEqual(['export.zip']);
});

test('recovers the intact files with --skip-damaged, and still fails', () => {
  const { status } = runCommand(damagedFixture, { options: ['--skip-damaged'] });

  expect(status).toBe(1);
  expect(readdirSync(path.join(directory, 'output/dossiers'))).toHaveLength(4);
  expect(readdirSync(path.join(directory, 'output/attestations'))).toHaveLength(1);
});

test('writes nothing when the manifest names a path outside the output directory', async () => {
  const zip = await buildExport(
    { '../outside.json': new Uint8Array(1) },
    { deriveKey: nodeKeyDerivation.deriveScryptKey },
  );

  expect(runCommand(zip).stderr).toContain('invalid file list');
  expect(readdirSync(directory)).toEqual(['export.zip']);
});

test('does not follow a symbolic link out of the output directory', () => {
  ['output', 'outside'].forEach((name) => mkdirSync(path.join(directory, name)));
  symlinkSync('../outside', path.join(directory, 'output/dossiers'));

  expect(runCommand(fixture).stderr).toContain('must be new or empty');
  expect(readdirSync(path.join(directory, 'outside'))).toEqual([]);
});
