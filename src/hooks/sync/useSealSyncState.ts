import type { SyncState } from '../../context/account/accountState';
import { useAccountState } from '../useAccount';

export function useSealSyncState(dossierId: string): SyncState {
  return useAccountState(
    ({ syncItems }) => syncItems.find(({ id }) => id === dossierId)?.syncState ?? 'synced',
  );
}
