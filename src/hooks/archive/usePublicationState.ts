import { useAccountState } from '../useAccount';

export type PublicationState = 'published' | 'pending' | 'offline' | 'refused';

/** Whether the server holds the seal of `dossierId`, which its QR code needs. */
export function usePublicationState(dossierId: string): PublicationState {
  return useAccountState(({ syncItems, isOffline }) => {
    const syncItem = syncItems.find(({ kind, id }) => kind === 'seal' && id === dossierId);
    if (syncItem === undefined) return 'published';
    if (syncItem.syncState === 'error') return 'refused';
    return isOffline ? 'offline' : 'pending';
  });
}
