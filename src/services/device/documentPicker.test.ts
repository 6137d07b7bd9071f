import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPicker } from './documentPicker';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Like the native picker, answers with the user's own file or with a copy in the cache. */
function mockPickedFile(): File {
  const original = new File(Paths.document, 'export.zip');
  original.write(Uint8Array.of(10, 11, 12, 13));
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    const picked = options?.copyToCacheDirectory ? new File(Paths.cache, 'picked.zip') : original;
    picked.write(await original.bytes());
    return { canceled: false, assets: [{ uri: picked.uri, name: 'export.zip', lastModified: 0 }] };
  });
  return original;
}

function listFilesRecursively(directory: Directory): File[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFilesRecursively(entry)));
}

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

test('reads ranges in any order', async () => {
  mockPickedFile();

  const reader = (await documentPicker.pickFile())!;

  expect(reader.byteCount).toBe(4);
  expect(await reader.read(2, 2)).toEqual(Uint8Array.of(12, 13));
  expect(await reader.read(0, 1)).toEqual(Uint8Array.of(10));
});

test('deletes its copy on close, and never the original', async () => {
  const original = mockPickedFile();

  await (await documentPicker.pickFile())!.close();

  expect(listFilesRecursively(Paths.cache)).toEqual([]);
  expect(original.exists).toBe(true);
});

test('keeps the copy off the UI thread of Android', async () => {
  mockPickedFile();

  await documentPicker.pickFile();

  expect(jest.mocked(getDocumentAsync).mock.lastCall?.[0]?.copyToCacheDirectory).toBe(
    Platform.OS !== 'android',
  );
});
