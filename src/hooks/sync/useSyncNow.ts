import { useState } from 'react';

import { useAccountActions } from '../useAccount';

export function useSyncNow(): { isSyncing: boolean; startSync(): void } {
  const { syncNow } = useAccountActions();
  const [isSyncing, setIsSyncing] = useState(false);
  return {
    isSyncing,
    startSync() {
      setIsSyncing(true);
      void syncNow().then(() => setIsSyncing(false));
    },
  };
}
