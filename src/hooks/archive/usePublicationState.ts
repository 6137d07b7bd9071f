import { useSealSyncState } from '../sync/useSealSyncState';
import { useAccountState } from '../useAccount';

export type PublicationState = 'published' | 'pending' | 'offline' | 'refused';

/** Whether the server holds the seal of `dossierId`, which its QR code needs. */
export function usePublicationState(dossierId: string): PublicationState {
  const syncState = useSealSyncState(dossierId);
  const isOffline = useAccountState((state) => state.isOffline);
  if (syncState === 'synced') return 'published';
  if (syncState === 'error') return 'refused';
  return isOffline ? 'offline' : 'pending';
}
