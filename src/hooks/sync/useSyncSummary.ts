import { useShallow } from 'zustand/react/shallow';

import { summarizeSync, type SyncSummary } from '../../utils/sync/syncSummary';
import { useAccountState } from '../useAccount';

export function useSyncSummary(): SyncSummary {
  return useAccountState(useShallow(summarizeSync));
}
