import { sha256 } from 'js-sha256';

import type { AccountDatabase } from './accountDatabase';
import { decodeRecord, encodeRecord } from './recordCodec';
import { getRecordKey, type RecordType, type RecordWrite } from './records';

export interface RecordReader {
  /** Undefined when `id` has no record. Rejects when the database read fails. */
  readRecord<Value>(type: RecordType<Value>, id: string): Promise<Value | undefined>;
  /** Omits the ids that have no record. Rejects when the database read fails. */
  readRecords<Value>(type: RecordType<Value>, ids: string[]): Promise<Map<string, Value>>;
  /** Scans every key of the database, so start-up must not call it. */
  listIds(type: RecordType<unknown>): Promise<string[]>;
}

/** Encrypted records behind a write buffer. The caller runs one read or write at a time. */
export interface RecordStore extends RecordReader {
  /** Buffers `writes`. Reads see them at once. */
  stage(writes: RecordWrite[]): void;
  /** Writes the buffer and `writes` in one `setMany`. A failure keeps the buffer and drops `writes`. */
  write(writes: RecordWrite[]): Promise<void>;
  isStaged(key: string): boolean;
  /** Changes whenever the record changes. */
  getRevision(key: string): number;
}

export function createRecordStore(
  { database, cipher }: AccountDatabase,
  onUnreadableRecord: () => void,
): RecordStore {
  const stagedWrites = new Map<string, RecordWrite>();
  const revisions = new Map<string, number>();

  const getRevision = (key: string): number => revisions.get(key) ?? 0;

  function stage(writes: RecordWrite[]): void {
    for (const recordWrite of writes) {
      stagedWrites.set(recordWrite.key, recordWrite);
      revisions.set(recordWrite.key, getRevision(recordWrite.key) + 1);
    }
  }

  /** Moves the stored text to a key of its own, which frees `key` for a copy from the server. */
  function quarantineRecord(key: string, storedText: string): void {
    stage([
      { key: `unreadable/${key}/${sha256.hex(storedText)}`, value: storedText },
      { key, value: null },
    ]);
    onUnreadableRecord();
  }

  function resolveValue<Value>(
    type: RecordType<Value>,
    key: string,
    storedText: string | null,
  ): Value | null {
    const stagedWrite = stagedWrites.get(key);
    if (stagedWrite) return stagedWrite.value === null ? null : type.schema.parse(stagedWrite.value);
    if (storedText === null) return null;
    const result = decodeRecord(cipher, type.schema, storedText);
    if (result.isReadable) return result.value;
    if (!type.isDerived) quarantineRecord(key, storedText);
    return null;
  }

  async function readRecords<Value>(type: RecordType<Value>, ids: string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    if (ids.length === 0) return values;
    const storedTexts = await database.getMany(ids.map((id) => getRecordKey(type, id)));
    for (const id of ids) {
      const key = getRecordKey(type, id);
      const value = resolveValue(type, key, storedTexts[key] ?? null);
      if (value !== null) values.set(id, value);
    }
    return values;
  }

  return {
    stage,
    getRevision,
    isStaged: (key) => stagedWrites.has(key),
    readRecords,
    readRecord: async (type, id) => (await readRecords(type, [id])).get(id),

    async listIds(type) {
      const keyPrefix = getRecordKey(type, '');
      const keys = await database.getAllKeys();
      return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
    },

    async write(writes) {
      const batch = new Map(stagedWrites);
      for (const recordWrite of writes) batch.set(recordWrite.key, recordWrite);
      if (batch.size === 0) return;
      const entries = [...batch.values()].map(
        ({ key, value }) => [key, encodeRecord(cipher, value)] as const,
      );
      await database.setMany(Object.fromEntries(entries));
      // `writes` outranks what was staged meanwhile: a late edit must not turn a seal back into a draft.
      stage(writes);
      for (const [key, recordWrite] of batch) {
        if (stagedWrites.get(key) === recordWrite) stagedWrites.delete(key);
      }
    },
  };
}
