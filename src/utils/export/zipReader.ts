/**
 * Random access to an uncompressed ZIP through its central directory (PKWARE APPNOTE 4.3).
 * fflate cannot do this job: `unzipSync` needs the whole file in memory, and `Unzip` finds the end
 * of a streamed entry by searching for a signature, which ciphertext can contain by chance.
 */
import { decodeUtf8 } from '../encoding/bytes';
import { ExportError } from './exportError';
import { assertWithinLimit } from './limits';

export interface ByteSource {
  byteCount: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

interface ZipEntry {
  isCompressed: boolean;
  byteCount: number;
  localHeaderOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  byteCount: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entryCount: 10,
  directoryLength: 12,
  directoryOffset: 16,
};
const MAX_COMMENT_LENGTH = 0xffff;

/** Little-endian fields of the record that starts at `recordOffset`. */
function viewRecord(
  bytes: Uint8Array,
  recordOffset = 0,
): Record<'uint16' | 'uint32', (offset: number) => number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset + recordOffset);
  return {
    uint16: (offset) => view.getUint16(offset, true),
    uint32: (offset) => view.getUint32(offset, true),
  };
}

async function readRange(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.byteCount) {
    throw new ExportError(
      'damaged',
      `ZIP range ends at ${offset + length}, past the file size ${source.byteCount}`,
    );
  }
  return source.read(offset, length);
}

async function findEndRecord(source: ByteSource): Promise<Uint8Array | null> {
  const tailLength = Math.min(source.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await source.read(source.byteCount - tailLength, tailLength);
  const { uint32 } = viewRecord(tail);
  for (let offset = tail.length - END_RECORD.length; offset >= 0; offset -= 1) {
    if (uint32(offset) === END_RECORD.signature) return tail.subarray(offset);
  }
  return null;
}

function parseDirectory(directory: Uint8Array, entryCount: number): Map<string, ZipEntry> {
  const entries = new Map<string, ZipEntry>();
  for (let index = 0, offset = 0; index < entryCount; index += 1) {
    const nameOffset = offset + DIRECTORY_HEADER.length;
    const header = nameOffset <= directory.length ? viewRecord(directory, offset) : null;
    if (header?.uint32(0) !== DIRECTORY_HEADER.signature) {
      throw new ExportError('damaged', `Invalid ZIP directory header at index ${index}`);
    }
    const nameEndOffset = nameOffset + header.uint16(DIRECTORY_HEADER.nameLength);
    entries.set(decodeUtf8(directory.subarray(nameOffset, nameEndOffset)), {
      isCompressed: header.uint16(DIRECTORY_HEADER.method) !== 0,
      byteCount: header.uint32(DIRECTORY_HEADER.byteCount),
      localHeaderOffset: header.uint32(DIRECTORY_HEADER.localHeaderOffset),
    });
    offset =
      nameEndOffset +
      header.uint16(DIRECTORY_HEADER.extraLength) +
      header.uint16(DIRECTORY_HEADER.commentLength);
  }
  return entries;
}

/** Returns the entries by name, or null when `source` does not end with a central directory. */
export async function readZipDirectory(source: ByteSource): Promise<Map<string, ZipEntry> | null> {
  const endRecord = await findEndRecord(source);
  if (endRecord === null) return null;
  const { uint16, uint32 } = viewRecord(endRecord);
  const entryCount = uint16(END_RECORD.entryCount);
  const directoryLength = uint32(END_RECORD.directoryLength);
  assertWithinLimit('too_many_entries', entryCount);
  assertWithinLimit('entry_too_large', directoryLength);
  return parseDirectory(
    await readRange(source, uint32(END_RECORD.directoryOffset), directoryLength),
    entryCount,
  );
}

export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const { uint16, uint32 } = viewRecord(
    await readRange(source, entry.localHeaderOffset, LOCAL_HEADER.length),
  );
  if (uint32(0) !== LOCAL_HEADER.signature) {
    throw new ExportError('damaged', `Invalid ZIP local header at offset ${entry.localHeaderOffset}`);
  }
  const headerLength =
    LOCAL_HEADER.length + uint16(LOCAL_HEADER.nameLength) + uint16(LOCAL_HEADER.extraLength);
  return readRange(source, entry.localHeaderOffset + headerLength, entry.byteCount);
}

/** Identifies a ZIP by its first entry, for when its central directory is missing. */
export async function startsWithZipEntry(source: ByteSource, entryName: string): Promise<boolean> {
  const bytes = await source.read(0, Math.min(source.byteCount, LOCAL_HEADER.length + entryName.length));
  return decodeUtf8(bytes.subarray(LOCAL_HEADER.length)) === entryName;
}
