import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { fileService } from './files';
import { ANDROID_COPY_LIFETIME_MS, sharingService } from './sharing';
import type { FileLocation } from './types';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.useFakeTimers();

const BYTES = Uint8Array.of(1, 2, 3);
const LOCATION: FileLocation = { root: 'cache', path: 'attestation.pdf' };

/** Returns the file that the receiving app is given. */
async function sharePdf(): Promise<File> {
  await fileService.writeFile(LOCATION, BYTES);
  await sharingService.shareFile(LOCATION, 'application/pdf');
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('shares the content under its own file name', async () => {
  const sharedFile = await sharePdf();

  expect(sharedFile.name).toBe('attestation.pdf');
  expect(await sharedFile.bytes()).toEqual(BYTES);
});

test('keeps the shared file past its deletion by the caller on Android only', async () => {
  const sharedFile = await sharePdf();

  await fileService.deleteFile(LOCATION);

  expect(sharedFile.exists).toBe(Platform.OS === 'android');
});

test('leaves no shared file once the receiving app has had time to read it', async () => {
  const sharedFile = await sharePdf();
  await fileService.deleteFile(LOCATION);

  jest.advanceTimersByTime(ANDROID_COPY_LIFETIME_MS);

  expect(sharedFile.exists).toBe(false);
});

test('leaves no shared file after the purge of the next start', async () => {
  const sharedFile = await sharePdf();

  await fileService.purgeCache();

  expect(sharedFile.exists).toBe(false);
});

test('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingService.shareText('Semaine 2');

  expect(share).toHaveBeenCalledWith({ message: 'Semaine 2' });
});
