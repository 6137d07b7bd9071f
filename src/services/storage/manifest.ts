import type { AccountState } from '../../context/account/accountState';
import type { SyncItem } from '../../utils/sync/syncItem';
import { buildWrite, MANIFEST, QUEUE_BUCKET, type RecordWrite } from './records';

/**
 * The queue is split by the end of each id. An export queues thousands of events: in one value, they
 * would be encrypted again at each change, and could pass the 2 MB that Android reads in a row.
 */
function groupIntoBuckets(syncItems: SyncItem[]): Map<string, SyncItem[]> {
  const buckets = new Map<string, SyncItem[]>();
  for (const item of syncItems) {
    const bucketId = item.id.slice(-2);
    const bucket = buckets.get(bucketId) ?? [];
    bucket.push(item);
    buckets.set(bucketId, bucket);
  }
  return buckets;
}

/** Returns the manifest and the queue buckets that describe `state`. */
export function buildManifestWrites(state: AccountState): RecordWrite[] {
  const { authUid, drafts, syncItems, restoreProgress, hasQuarantinedData, unreadableRecordCount } = state;
  const buckets = groupIntoBuckets(syncItems);
  return [
    buildWrite(MANIFEST, authUid, {
      draftIds: Object.keys(drafts),
      queueBucketIds: [...buckets.keys()],
      restoreProgress,
      hasQuarantinedData,
      unreadableRecordCount,
    }),
    ...[...buckets].map(([bucketId, items]) => buildWrite(QUEUE_BUCKET, bucketId, items)),
  ];
}
