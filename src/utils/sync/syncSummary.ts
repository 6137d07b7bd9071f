import type { AccountState } from '../../context/account/accountState';

export interface SyncSummary {
  status: 'sessionExpired' | 'refused' | 'offlinePending' | 'offline' | 'pending' | 'restoring' | 'synced';
  /** The refused items when there are any, otherwise the pending ones. */
  itemCount: number;
}

type SummaryInput = Pick<AccountState, 'syncItems' | 'isOffline' | 'isSessionExpired' | 'restoreStatus'>;

/** Picks the one status that matters most: what needs the nurse comes before what resolves by itself. */
export function summarizeSync({
  syncItems,
  isOffline,
  isSessionExpired,
  restoreStatus,
}: SummaryInput): SyncSummary {
  const itemCount = syncItems.length;
  const refusedCount = syncItems.filter(({ syncState }) => syncState === 'error').length;
  if (isSessionExpired) return { status: 'sessionExpired', itemCount };
  if (refusedCount > 0) return { status: 'refused', itemCount: refusedCount };
  if (isOffline) return { status: itemCount > 0 ? 'offlinePending' : 'offline', itemCount };
  if (itemCount > 0) return { status: 'pending', itemCount };
  return { status: restoreStatus === 'complete' ? 'synced' : 'restoring', itemCount };
}
