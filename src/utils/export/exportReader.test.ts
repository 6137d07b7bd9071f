import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import {
  buildExport,
  decryptAllFiles,
  editHeader,
  editZipEntry,
  FIRST_ENTRY_NAME,
  flipLastBit,
  PASSPHRASE,
} from '../../../test/builders/exports';
import { createMemoryReader } from '../../../test/fakes/device/fakeFiles';
import { encodeUtf8 } from '../encoding/bytes';
import { ExportError } from './exportError';
import { inspectExport } from './exportReader';

const FILES = { 'profile.json': encodeUtf8('{"a":1}'), 'dossiers/a.json': encodeUtf8('{"b":2}') };
let zip: Uint8Array;

beforeAll(async () => {
  zip = await buildExport(FILES);
});

/** Returns `opened` when the export decrypts to `FILES`. */
async function getOutcome(bytes: Uint8Array, passphrase = PASSPHRASE): Promise<string> {
  try {
    expect(await decryptAllFiles(bytes, { passphrase })).toEqual(FILES);
    return 'opened';
  } catch (error) {
    if (error instanceof ExportError) return error.reason;
    throw error;
  }
}

describe('passphrase', () => {
  test('opens with accents that another keyboard decomposes', async () => {
    expect(await getOutcome(zip, PASSPHRASE.normalize('NFD'))).toBe('opened');
  });

  test('refuses a wrong one', async () => {
    expect(await getOutcome(zip, 'egard fixture passphrase')).toBe('wrong_passphrase');
  });

  test('cannot tell a damaged manifest from a wrong one', async () => {
    expect(await getOutcome(editZipEntry(zip, 'manifest.bin', flipLastBit))).toBe('wrong_passphrase');
  });
});

describe('damage', () => {
  test.each([
    ['altered', flipLastBit],
    ['truncated', (bytes: Uint8Array) => bytes.slice(0, -1)],
    ['emptied', () => new Uint8Array()],
    ['removed', () => null],
    ['replaced by another', () => unzipSync(zip)['entries/000002.bin']!],
  ])('detects an entry that was %s', async (_label, edit) => {
    expect(await getOutcome(editZipEntry(zip, FIRST_ENTRY_NAME, edit))).toBe('damaged');
  });

  test('detects a header that is not JSON', async () => {
    expect(await getOutcome(editZipEntry(zip, 'header.json', (bytes) => bytes.slice(1)))).toBe('damaged');
  });

  test('detects a file cut at any length past its first entry name', async () => {
    for (let length = 41; length < zip.length; length += 7) {
      expect(await getOutcome(zip.slice(0, length))).toBe('truncated');
    }
  });

  test('never crashes or returns other content, whichever byte changes', async () => {
    const outcomes = new Set<string>();
    for (let offset = 0; offset < zip.length; offset++) {
      outcomes.add(await getOutcome(zip.map((byte, index) => (index === offset ? ~byte : byte))));
    }

    expect([...outcomes]).toEqual(expect.arrayContaining(['damaged', 'wrong_passphrase', 'truncated']));
  });

  test.each([
    '../outside.json',
    '/etc/passwd',
    'dossiers/../../a.json',
    'dossiers\\..\\a.json',
    'dossiers/a.json\n',
  ])('refuses the file path %j', async (filePath) => {
    expect(await getOutcome(await buildExport({ [filePath]: new Uint8Array(1) }))).toBe('damaged');
  });
});

describe('other files', () => {
  test('opens an export that another tool stored again', async () => {
    expect(
      await getOutcome(zipSync(unzipSync(zip), { level: 0, extra: { 0x5455: new Uint8Array(5) } })),
    ).toBe('opened');
  });

  test('refuses any bytes that are not an export', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.uint8Array({ maxLength: 200 }),
        async (bytes) => (await getOutcome(bytes)) === 'not_an_export',
      ),
      { seed: 1 },
    );
  });

  test('refuses another ZIP file', async () => {
    expect(await getOutcome(zipSync({ 'word/document.xml': encodeUtf8('<xml/>') }))).toBe('not_an_export');
  });

  test('refuses an export that was compressed again', async () => {
    expect(await getOutcome(zipSync(unzipSync(zip)))).toBe('not_an_export');
  });

  test('asks for an update on a newer format, whatever its other fields', async () => {
    const newerZip = zipSync({ 'header.json': encodeUtf8('{"formatVersion":2}') }, { level: 0 });

    expect(await getOutcome(newerZip)).toBe('newer_version');
  });
});

describe('limits', () => {
  test('refuses a file over 2 GB without reading it', async () => {
    const read = jest.fn();

    await expect(inspectExport({ byteCount: 2_000_000_001, read })).rejects.toMatchObject({
      reason: 'file_too_large',
    });
    expect(read).not.toHaveBeenCalled();
  });

  test('refuses 60,001 entries', async () => {
    const entries = Array.from({ length: 60_001 }, (_, index) => [`entry-${index}`, new Uint8Array()]);

    expect(await getOutcome(zipSync(Object.fromEntries(entries), { level: 0 }))).toBe('too_many_entries');
  });

  test('refuses an entry over 20 MB', async () => {
    const largeZip = editZipEntry(zip, FIRST_ENTRY_NAME, () => new Uint8Array(20_000_001));

    expect(await getOutcome(largeZip)).toBe('entry_too_large');
  });

  test.each([{ N: 2 ** 19 }, { N: 100_000 }, { N: 1 }, { N: -2 }, { r: 16 }, { p: 2 }])(
    'refuses the scrypt parameter %j before any derivation',
    async (scrypt) => {
      const inspection = inspectExport(createMemoryReader(editHeader(zip, { scrypt })));

      await expect(inspection).rejects.toMatchObject({ reason: 'unsupported_scrypt' });
    },
  );

  test('accepts a scrypt cost of 2^18', async () => {
    expect(await getOutcome(editHeader(zip, { scrypt: { N: 2 ** 18 } }))).toBe('opened');
  });
});
