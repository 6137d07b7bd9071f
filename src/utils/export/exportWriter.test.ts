import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { buildExport, buildExportFiles, decryptAllFiles } from '../../../test/builders/exports';
import { decodeUtf8 } from '../encoding/bytes';
import { createZipWriter } from './zipWriter';

const filesArbitrary = fc.dictionary(
  fc.uuid().map((id) => `attestations/${id}.pdf`),
  fc.uint8Array({ maxLength: 300 }),
  { maxKeys: 5, noNullPrototype: true },
);

function createDiscardingZipWriter(): ReturnType<typeof createZipWriter> {
  return createZipWriter(async () => {}, new Date(2027, 0, 10));
}

test('reads back any files under any passphrase', async () => {
  await fc.assert(
    fc.asyncProperty(filesArbitrary, fc.string({ unit: 'grapheme' }), async (files, passphrase) => {
      expect(await decryptAllFiles(await buildExport(files, { passphrase }), { passphrase })).toEqual(files);
    }),
    { seed: 1 },
  );
});

test('writes the entries of format 1, without compression', async () => {
  const entries: [string, number][] = [];

  unzipSync(await buildExport(), {
    filter({ name, compression }) {
      entries.push([name, compression]);
      return false;
    },
  });

  expect(entries).toEqual([
    ['header.json', 0],
    ['README.txt', 0],
    ['entries/000001.bin', 0],
    ['entries/000002.bin', 0],
    ['manifest.bin', 0],
  ]);
});

test('states the version and the scrypt parameters in the header', async () => {
  const header = JSON.parse(decodeUtf8(unzipSync(await buildExport())['header.json']!));

  expect(header).toEqual({
    formatVersion: 1,
    scrypt: { N: 131072, r: 8, p: 1, salt: expect.stringMatching(/^[\w+/]{43}=$/) },
    manifestNonce: expect.stringMatching(/^[\w+/]{32}$/),
  });
});

test('shows no name and no dossier id in clear', async () => {
  expect(decodeUtf8(await buildExport(buildExportFiles()))).not.toMatch(/Delorme|Bonnet|nurse-1|00000000-/);
});

test('encrypts two identical files differently', async () => {
  const bytes = new Uint8Array(32);

  const entries = unzipSync(await buildExport({ 'dossiers/a.json': bytes, 'dossiers/b.json': bytes }));

  expect(entries['entries/000001.bin']).not.toEqual(entries['entries/000002.bin']);
});

test('refuses to write an entry that an import would refuse', async () => {
  const addition = createDiscardingZipWriter().addEntry('large', new Uint8Array(20_000_001));

  await expect(addition).rejects.toMatchObject({ reason: 'entry_too_large' });
});

test('refuses to write more entries than an import accepts', async () => {
  const writer = createDiscardingZipWriter();
  for (let index = 0; index < 60_000; index++) await writer.addEntry(String(index), new Uint8Array());

  await expect(writer.addEntry('last', new Uint8Array())).rejects.toMatchObject({
    reason: 'too_many_entries',
  });
});
