import type { StoreApi } from 'zustand/vanilla';

import type { AccountState } from '../../context/account/accountState';
import { INITIAL_RESTORE_PROGRESS } from '../../utils/sync/restoreProgress';
import { coalesceCalls, createMutex } from '../mutex';
import type { AccountDatabase } from './accountDatabase';
import { buildManifestWrites } from './manifest';
import type { RecordWrite } from './records';
import { createRecordStore, type RecordReader, type RecordStore } from './recordStore';

/** Records to write, and the state transition that goes with them. */
export interface Change {
  writes?: RecordWrite[];
  updateState?: (state: AccountState) => AccountState;
}

/** Keeps the account's state and its database in step. Each write carries the matching manifest. */
export interface Repository extends Pick<RecordStore, 'isStaged' | 'getRevision'> {
  getState(): AccountState;
  /** Sets fields that are not stored. */
  setState(fields: Partial<AccountState>): void;
  /** Applies `change` to the state now and leaves it for the next write. */
  stage(change: Change): void;
  /** Applies `change` to the state now and writes it in the background. */
  save(change: Change): void;
  /** Writes the changes first and applies them only on success. Other reads and writes wait. */
  commit(buildChanges: (reader: RecordReader) => Promise<Change[]>): Promise<void>;
  /** Runs `operation` while no other read or write runs. */
  read<Result>(operation: (reader: RecordReader) => Promise<Result>): Promise<Result>;
  flush(): Promise<void>;
  /** Reports a failure through `hasSaveFailed` only. */
  flushInBackground(): void;
  /** Flushes, then refuses every later write. */
  close(): Promise<void>;
}

function applyChanges(initialState: AccountState, changes: Change[]): AccountState {
  return changes.reduce((state, { updateState }) => updateState?.(state) ?? state, initialState);
}

export function createRepository(
  accountDatabase: AccountDatabase,
  store: StoreApi<AccountState>,
): Repository {
  const mutex = createMutex();
  const records = createRecordStore(accountDatabase, () =>
    store.setState((state) => ({
      unreadableRecordCount: state.unreadableRecordCount + 1,
      restoreProgress: INITIAL_RESTORE_PROGRESS,
    })),
  );
  /** The JSON of the manifest and of its queue buckets as they are on disk, by key. */
  let writtenJson = new Map<string, string>();
  let isClosed = false;

  async function writeChanges(changes: Change[]): Promise<void> {
    const state = applyChanges(store.getState(), changes);
    if (isClosed) throw new Error(`Cannot write to the closed database ${accountDatabase.name}`);
    const manifestWrites = buildManifestWrites(state);
    const nextJson = new Map(manifestWrites.map(({ key, value }) => [key, JSON.stringify(value)]));
    try {
      await records.write([
        ...changes.flatMap((change) => change.writes ?? []),
        ...manifestWrites.filter(({ key }) => nextJson.get(key) !== writtenJson.get(key)),
      ]);
    } catch (error) {
      // The retry then has something to write even when the buffer is empty.
      writtenJson.clear();
      store.setState({ hasSaveFailed: true });
      throw error;
    }
    writtenJson = nextJson;
    store.setState((currentState) => ({ ...applyChanges(currentState, changes), hasSaveFailed: false }));
  }

  const flush = coalesceCalls(mutex, () => writeChanges([]));

  function flushInBackground(): void {
    flush().catch(() => store.setState({ hasSaveFailed: true }));
  }

  function stage(change: Change): void {
    records.stage(change.writes ?? []);
    store.setState((state) => applyChanges(state, [change]));
  }

  return {
    getState: store.getState,
    setState: store.setState,
    isStaged: records.isStaged,
    getRevision: records.getRevision,
    stage,
    flush,
    flushInBackground,
    save(change) {
      stage(change);
      flushInBackground();
    },
    commit: (buildChanges) =>
      mutex.runExclusive(async () => {
        const changes = await buildChanges(records);
        if (changes.length > 0) await writeChanges(changes);
      }),
    read: (operation) => mutex.runExclusive(() => operation(records)),
    close: () =>
      mutex.runExclusive(async () => {
        try {
          await writeChanges([]);
        } finally {
          isClosed = true;
        }
      }),
  };
}
