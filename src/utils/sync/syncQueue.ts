import type { AuditEvent } from '../dossier/schema';
import type { SyncItem, UploadRefusal } from './syncItem';

const UPLOAD_ORDER: SyncItem['kind'][] = ['seal', 'profile', 'deletion', 'draft', 'event'];

/** A dossier has one item at most: its deletion or its seal replaces its draft upload. */
export function enqueueItem(queue: SyncItem[], item: SyncItem): SyncItem[] {
  const queuedItem = queue.find(({ id }) => id === item.id);
  if (queuedItem?.kind === item.kind && queuedItem.syncState === 'pending') return queue;
  return [...removeItem(queue, item.id), item];
}

export function removeItem(queue: SyncItem[], itemId: string): SyncItem[] {
  return queue.filter(({ id }) => id !== itemId);
}

export function markItemRefused(queue: SyncItem[], itemId: string, refusalReason: UploadRefusal): SyncItem[] {
  return queue.map((item) => (item.id === itemId ? { ...item, syncState: 'error', refusalReason } : item));
}

/** True for a correction whose original is still in the queue. */
export function isAwaitingOriginal(queue: SyncItem[], item: SyncItem): boolean {
  if (item.kind !== 'seal' || item.supersededToken === null) return false;
  return queue.some((other) => other.kind === 'seal' && other.verifyToken === item.supersededToken);
}

/** Items that failed least go first, so that one which always fails cannot hold up the others. */
export function sortForUpload(items: SyncItem[], failureCounts = new Map<string, number>()): SyncItem[] {
  const getFailureCount = ({ id }: SyncItem): number => failureCounts.get(id) ?? 0;
  return [...items].sort(
    (first, second) =>
      getFailureCount(first) - getFailureCount(second) ||
      UPLOAD_ORDER.indexOf(first.kind) - UPLOAD_ORDER.indexOf(second.kind),
  );
}

export function listQueuedEvents(queue: SyncItem[]): AuditEvent[] {
  return queue.flatMap((item) => (item.kind === 'event' ? [item.event] : []));
}
