import type { StoreApi } from 'zustand/vanilla';

import type { AccountState } from '../../context/account/accountState';
import type { Repository } from '../storage/repository';
import type { Services } from '../types';
import { createRequestSender } from './requestSender';
import { restoreAccount } from './restoreAccount';
import { createRetryingTask } from './retryingTask';
import { createUploader } from './uploader';

export const UPLOAD_DEBOUNCE_MS = 1_500;

export type SyncServices = Pick<Services, 'backend' | 'network' | 'appState' | 'random'>;

export interface SyncEngine {
  /** Uploads after `delayMs` without another call, by default once the edits pause. */
  scheduleUpload(delayMs?: number): void;
  syncNow(): Promise<void>;
  stop(): void;
}

/** Syncs now, then on reconnection, on foreground and when a record turns out to be unreadable. */
export function startSyncEngine(
  { backend, network, appState, random }: SyncServices,
  repository: Repository,
  store: StoreApi<AccountState>,
): SyncEngine {
  const sender = createRequestSender(backend, repository);
  const uploader = createUploader(repository, sender);
  const uploadTask = createRetryingTask(uploader.uploadQueue);
  const restoreTask = createRetryingTask(async () => {
    const queuedIds = new Set(repository.getState().syncItems.map(({ id }) => id));
    const result = await restoreAccount(repository, sender, random);
    // The restore queues again what it finds outdated on the server.
    if (repository.getState().syncItems.some(({ id }) => !queuedIds.has(id))) await uploadTask.runNow();
    return result;
  });

  async function syncNow(): Promise<void> {
    uploader.retryRefusedItems();
    await uploadTask.runNow();
    await restoreTask.runNow();
  }

  const unsubscribers = [
    network.subscribe((isConnected) => {
      if (isConnected) void syncNow();
      else repository.setState({ isOffline: true });
    }),
    appState.subscribe((status) => {
      if (status === 'active') void syncNow();
      if (status === 'background') void uploadTask.runNow();
    }),
    store.subscribe((state, previousState) => {
      if (state.unreadableRecordCount > previousState.unreadableRecordCount) void restoreTask.runNow();
    }),
  ];
  void syncNow();

  return {
    scheduleUpload: (delayMs = UPLOAD_DEBOUNCE_MS) => uploadTask.runAfter(delayMs),
    syncNow,
    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      uploadTask.stop();
      restoreTask.stop();
      sender.stop();
    },
  };
}
