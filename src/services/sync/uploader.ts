import type { SyncItem } from '../../utils/sync/syncItem';
import { isAwaitingOriginal, sortForUpload } from '../../utils/sync/syncQueue';
import type { Repository } from '../storage/repository';
import type { RequestSender } from './requestSender';
import type { TaskResult } from './retryingTask';
import { uploadItem } from './uploadItem';

const BATCH_SIZE = 8;

interface Uploader {
  /** Tries each pending item once, and stops early when a whole batch fails. */
  uploadQueue(): Promise<TaskResult>;
  /** Makes the refused items eligible until the server responds to them again. */
  retryRefusedItems(): void;
}

export function createUploader(repository: Repository, sender: RequestSender): Uploader {
  const failureCounts = new Map<string, number>();
  const retriedIds = new Set<string>();

  function listEligibleItems(): SyncItem[] {
    const queue = repository.getState().syncItems;
    return queue.filter(
      (item) => (item.syncState === 'pending' || retriedIds.has(item.id)) && !isAwaitingOriginal(queue, item),
    );
  }

  /** Resolves to false when the item got no response. */
  async function attemptUpload(item: SyncItem): Promise<boolean> {
    if ((await uploadItem(repository, sender, item)) === 'failed') {
      failureCounts.set(item.id, (failureCounts.get(item.id) ?? 0) + 1);
      return false;
    }
    failureCounts.delete(item.id);
    retriedIds.delete(item.id);
    return true;
  }

  async function uploadBatches(): Promise<void> {
    const attemptedIds = new Set<string>();
    for (;;) {
      // The queue is read again for each batch, so a new seal overtakes a backlog of events.
      const remainingItems = listEligibleItems().filter(({ id }) => !attemptedIds.has(id));
      const batch = sortForUpload(remainingItems, failureCounts).slice(0, BATCH_SIZE);
      for (const { id } of batch) attemptedIds.add(id);
      const hasResponses = await Promise.all(batch.map(attemptUpload));
      if (!hasResponses.includes(true)) return;
    }
  }

  return {
    async uploadQueue() {
      await uploadBatches();
      // An acknowledgement that a restart loses before this write only causes an idempotent retry.
      repository.flushInBackground();
      return listEligibleItems().length === 0 ? 'done' : 'retry';
    },
    retryRefusedItems() {
      for (const { id, syncState } of repository.getState().syncItems) {
        if (syncState === 'error') retriedIds.add(id);
      }
    },
  };
}
