import { Directory, File, Paths } from 'expo-file-system';

import { fileService } from './files';
import type { FileLocation } from './types';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const BYTES = Uint8Array.of(1, 2, 3);
const LOCATION: FileLocation = { root: 'documents', path: 'account/attestation/dossier-1' };

function createCacheFile(path: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

test('reads back a file written in a new directory', async () => {
  await fileService.writeFile(LOCATION, BYTES);

  expect(await fileService.readFile(LOCATION)).toEqual(BYTES);
});

test('replaces a longer file entirely', async () => {
  await fileService.writeFile(LOCATION, new Uint8Array(10));
  await fileService.writeFile(LOCATION, BYTES);

  expect(await fileService.readFile(LOCATION)).toEqual(BYTES);
});

test('keeps the previous content when the disk is full', async () => {
  await fileService.writeFile(LOCATION, BYTES);
  const handlePrototype = Object.getPrototypeOf(createCacheFile('probe').open());
  jest.spyOn(handlePrototype, 'writeBytes').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileService.writeFile(LOCATION, Uint8Array.of(9))).rejects.toThrow('ENOSPC');
  expect(await fileService.readFile(LOCATION)).toEqual(BYTES);
});

test('leaves no temporary file after a write', async () => {
  await fileService.writeFile(LOCATION, BYTES);

  expect(new Directory(Paths.cache, 'egard').list()).toEqual([]);
});

test('reads a missing file as null', async () => {
  expect(await fileService.readFile(LOCATION)).toBeNull();
});

test('deletes a file', async () => {
  await fileService.writeFile(LOCATION, BYTES);

  await fileService.deleteFile(LOCATION);

  expect(await fileService.readFile(LOCATION)).toBeNull();
});

test('accepts the deletion of a missing file', async () => {
  await expect(fileService.deleteFile(LOCATION)).resolves.toBeUndefined();
});

test('lists the files of a directory without its subdirectories', async () => {
  await fileService.writeFile(LOCATION, BYTES);
  await fileService.writeFile({ root: 'documents', path: 'account/index' }, BYTES);

  expect(await fileService.listFiles({ root: 'documents', path: 'account' })).toEqual(['index']);
});

test('lists nothing in a missing directory', async () => {
  expect(await fileService.listFiles({ root: 'documents', path: 'missing' })).toEqual([]);
});

test('streams successive writes into one file', async () => {
  const writer = await fileService.openWriter(LOCATION);
  await writer.write(BYTES.subarray(0, 1));
  await writer.write(BYTES.subarray(1));
  await writer.close();

  expect(await fileService.readFile(LOCATION)).toEqual(BYTES);
});

test.each(['egard/attestation.pdf', 'Print/a.pdf', 'DocumentPicker/a.zip', 'Audio/a.m4a', 'ExpoAudio/a.m4a'])(
  'purges %s from the cache',
  async (path) => {
    const file = createCacheFile(path);

    await fileService.purgeCache();

    expect(file.exists).toBe(false);
  },
);

test('keeps the font assets that load during the purge', async () => {
  const font = createCacheFile('ExponentAsset-0123.ttf');

  await fileService.purgeCache();

  expect(font.exists).toBe(true);
});
