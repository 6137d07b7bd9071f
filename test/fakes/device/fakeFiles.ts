import type {
  DocumentPicker,
  FileLocation,
  FileReader,
  FileService,
} from '../../../src/services/device/types';
import { concatenateBytes } from '../../../src/utils/encoding/bytes';
import type { FailureInjector } from './failureInjector';

export interface FakeFiles extends FileService {
  /** File contents by `<root>/<path>`. */
  contents: Map<string, Uint8Array>;
  listCacheKeys(): string[];
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** The file that the user picks; null cancels. */
  selectedFile: Uint8Array | null;
}

export function getFileKey({ root, path }: FileLocation): string {
  return `${root}/${path}`;
}

export function createMemoryReader(bytes: Uint8Array): FileReader {
  return {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => {},
  };
}

export function createFakeFiles(failures: FailureInjector): FakeFiles {
  const contents = new Map<string, Uint8Array>();
  const listKeys = (prefix: string): string[] => [...contents.keys()].filter((key) => key.startsWith(prefix));
  return {
    contents,
    listCacheKeys: () => listKeys('cache/'),
    async readFile(location) {
      return contents.get(getFileKey(location))?.slice() ?? null;
    },
    async writeFile(location, bytes) {
      failures.throwIfInjected('files.writeFile');
      contents.set(getFileKey(location), bytes.slice());
    },
    async deleteFile(location) {
      failures.throwIfInjected('files.deleteFile');
      contents.delete(getFileKey(location));
    },
    async listFiles(directory) {
      const prefix = `${getFileKey(directory)}/`;
      return listKeys(prefix)
        .map((key) => key.slice(prefix.length))
        .filter((name) => !name.includes('/'));
    },
    async openWriter(location) {
      const chunks: Uint8Array[] = [];
      contents.set(getFileKey(location), new Uint8Array());
      return {
        async write(bytes) {
          failures.throwIfInjected('files.write');
          chunks.push(bytes.slice());
        },
        close: async () => void contents.set(getFileKey(location), concatenateBytes(chunks)),
      };
    },
    async purgeCache() {
      listKeys('cache/').forEach((key) => contents.delete(key));
    },
  };
}

export function createFakeDocumentPicker(failures: FailureInjector): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    selectedFile: null,
    async pickFile() {
      failures.throwIfInjected('documentPicker.pickFile');
      return picker.selectedFile && createMemoryReader(picker.selectedFile);
    },
  };
  return picker;
}
