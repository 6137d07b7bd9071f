import type { DocumentPicker, FileLocation, FileService } from '../../../src/services/device/types';
import { concatenateBytes, decodeBase64, encodeBase64 } from '../../../src/utils/encoding/bytes';
import { createMemoryReader, getFileKey } from '../../../test/fakes/device/fakeFiles';
import { previewDatabases } from './previewStorage';

const database = previewDatabases.openDatabase('preview-files');

async function listKeys(prefix: string): Promise<string[]> {
  return (await database.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function writeFile(location: FileLocation, bytes: Uint8Array): Promise<void> {
  return database.setMany({ [getFileKey(location)]: encodeBase64(bytes) });
}

/** Stores each file as one base64 value of a database. */
export const previewFiles: FileService = {
  writeFile,
  async readFile(location) {
    const [base64] = Object.values(await database.getMany([getFileKey(location)]));
    return typeof base64 === 'string' ? decodeBase64(base64) : null;
  },
  deleteFile: (location) => database.removeMany([getFileKey(location)]),
  async listFiles(directory) {
    const prefix = `${getFileKey(directory)}/`;
    const relativePaths = (await listKeys(prefix)).map((key) => key.slice(prefix.length));
    return relativePaths.filter((relativePath) => !relativePath.includes('/'));
  },
  async openWriter(location) {
    const chunks: Uint8Array[] = [];
    return {
      write: async (bytes) => void chunks.push(bytes.slice()),
      close: () => writeFile(location, concatenateBytes(chunks)),
    };
  },
  purgeCache: async () => database.removeMany(await listKeys('cache/')),
};

export const previewDocumentPicker: DocumentPicker = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.zip' });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file === undefined ? null : createMemoryReader(new Uint8Array(await file.arrayBuffer()));
  },
};
