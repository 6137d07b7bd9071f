import { useAccountState } from '../useAccount';

export type PublicationState = 'published' | 'pending' | 'offline' | 'refused';

/** Whether the server holds the seal of `dossierId`, which its QR code needs. */
export function usePublicationState(dossierId: string): PublicationState {
  const syncState = useAccountState(
    ({ syncItems }) => syncItems.find(({ id }) => id === dossierId)?.syncState,
  );
  const isOffline = useAccountState((state) => state.isOffline);
  if (syncState === undefined) return 'published';
  if (syncState === 'error') return 'refused';
  return isOffline ? 'offline' : 'pending';
}
