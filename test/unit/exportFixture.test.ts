import { scryptSync } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import { secretbox } from 'tweetnacl';

import { importAccount } from '../../src/context/export/importAccount';
import { inspectExport } from '../../src/utils/export/exportReader';
import { AUTH_UID } from '../builders/dossiers';
import { decryptAllFiles, EXPORT_FIXTURE_PATH, PASSPHRASE } from '../builders/exports';
import { createMemoryReader } from '../fakes/device/fakeFiles';
import { nodeKeyDerivation } from '../fakes/device/nodeKeyDerivation';
import { closeAccounts, createTestDevice, startAccount } from '../support/testDevice';

const fixture = new Uint8Array(readFileSync(EXPORT_FIXTURE_PATH));

afterEach(closeAccounts);

test('imports the format 1 fixture', async () => {
  const { actions } = await startAccount(createTestDevice());

  const result = await importAccount({ keyDerivation: nodeKeyDerivation }, actions, {
    lockedExport: await inspectExport(createMemoryReader(fixture)),
    passphrase: PASSPHRASE,
    authUid: AUTH_UID,
    signal: new AbortController().signal,
    onProgress: () => {},
  });

  expect(result).toEqual({ addedSealCount: 3, addedDraftCount: 1, skippedCount: 0, alteredCount: 0 });
});

test('gives the same files to a reader that only follows its README', async () => {
  const entries = unzipSync(fixture);
  const parseJson = (bytes: Uint8Array) => JSON.parse(Buffer.from(bytes).toString());
  const { scrypt, manifestNonce } = parseJson(entries['header.json']!);
  const key = scryptSync(PASSPHRASE.normalize('NFKC'), Buffer.from(scrypt.salt, 'base64'), 32, {
    ...scrypt,
    maxmem: 2 ** 28,
  });
  const openEntry = (entryName: string, nonce: string) =>
    secretbox.open(entries[entryName]!, new Uint8Array(Buffer.from(nonce, 'base64')), new Uint8Array(key))!;

  const files: Record<string, Uint8Array> = {};
  for (const { entryName, filePath, nonce } of parseJson(openEntry('manifest.bin', manifestNonce)).files) {
    files[filePath] = openEntry(entryName, nonce);
  }

  expect(files).toEqual(await decryptAllFiles(fixture, { deriveKey: nodeKeyDerivation.deriveScryptKey }));
});
