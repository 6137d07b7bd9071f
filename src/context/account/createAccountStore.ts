import { createStore } from 'zustand/vanilla';

import { type AccountDatabase, openAccountDatabase } from '../../services/storage/accountDatabase';
import { deleteUnusedAudio } from '../../services/storage/audioCleanup';
import { createEncryptedFiles } from '../../services/storage/encryptedFiles';
import { loadState } from '../../services/storage/loadState';
import { createRepository } from '../../services/storage/repository';
import { startSyncEngine, type SyncServices } from '../../services/sync/syncEngine';
import type { Services } from '../../services/types';
import { INITIAL_RESTORE_PROGRESS } from '../../utils/sync/restoreProgress';
import type { AccountActions, AccountState, AccountStore } from './accountState';
import type { ActionContext } from './actionContext';
import { createArchiveActions } from './archiveActions';
import { createEditActions } from './editActions';
import { createImportActions } from './importActions';
import { sealDraft } from './sealDraft';

export type AccountServices = SyncServices & Pick<Services, 'databases' | 'secureStore' | 'files' | 'clock'>;

function buildEmptyState(authUid: string, database: AccountDatabase): AccountState {
  return {
    authUid,
    deviceId: database.deviceId,
    nurse: null,
    drafts: {},
    archiveStatus: 'idle',
    archiveEntries: [],
    hasSaveFailed: false,
    unreadableRecordCount: 0,
    hasQuarantinedData: database.hasQuarantinedPredecessor,
    isOffline: false,
    isSessionExpired: false,
    syncItems: [],
    restoreStatus: 'running',
    restoreProgress: INITIAL_RESTORE_PROGRESS,
    serverSealCount: null,
  };
}

function createActions(context: ActionContext): AccountActions {
  const { repository, files, sync } = context;
  return {
    ...createEditActions(context),
    ...createArchiveActions(context),
    ...createImportActions(context),
    sealDraft: (frozenDossier) => sealDraft(context, frozenDossier),
    flushWrites: repository.flush,
    retrySave: repository.flushInBackground,
    writeEncryptedFile: files.writeFile,
    readEncryptedFile: files.readFile,
    deleteEncryptedFile: files.deleteFile,
    syncNow: sync.syncNow,
    dismissStorageNotice: () =>
      repository.save({
        updateState: (state) => ({ ...state, unreadableRecordCount: 0, hasQuarantinedData: false }),
      }),
  };
}

/** Loads the account from its database and starts its sync. Callers go through `openAccount`. */
export async function createAccountStore(services: AccountServices, authUid: string): Promise<AccountStore> {
  const database = await openAccountDatabase(services, authUid);
  const store = createStore(() => buildEmptyState(authUid, database));
  const repository = createRepository(database, store);
  await repository.read((reader) => loadState(repository, reader));
  const { nurse, restoreProgress } = store.getState();
  // A missing profile may have been set up on another device since the last pass.
  if (restoreProgress.isComplete && nurse !== null) store.setState({ restoreStatus: 'complete' });

  const files = createEncryptedFiles(services.files, database);
  // A failure to delete unused audio must not prevent the account from opening.
  void Promise.allSettled([files.listIds('audio').then((ids) => deleteUnusedAudio(repository, files, ids))]);

  const sync = startSyncEngine(services, repository, store);
  let closePromise: Promise<void> | null = null;
  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    actions: createActions({ repository, files, sync, clock: services.clock, random: services.random }),
    close() {
      sync.stop();
      closePromise ??= repository.close();
      return closePromise;
    },
  };
}
