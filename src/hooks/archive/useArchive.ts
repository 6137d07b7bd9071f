import { useEffect, useMemo } from 'react';

import type { AccountState } from '../../context/account/accountState';
import { type ArchiveItem, linkArchiveEntries } from '../../utils/archive/archiveItems';
import { useAccountActions, useAccountState } from '../useAccount';

export interface Archive {
  status: AccountState['archiveStatus'];
  items: ArchiveItem[];
  /** False while the server may hold dossiers that this device has not fetched. */
  isComplete: boolean;
  reload(): void;
}

/** The sealed dossiers, newest first. The first use loads them. */
export function useArchive(): Archive {
  const { loadArchive } = useAccountActions();
  const status = useAccountState((state) => state.archiveStatus);
  const entries = useAccountState((state) => state.archiveEntries);
  const isComplete = useAccountState((state) => state.restoreStatus === 'complete');
  const items = useMemo(() => linkArchiveEntries(entries), [entries]);
  useEffect(() => {
    void loadArchive();
  }, [loadArchive]);
  return { status, items, isComplete, reload: () => void loadArchive() };
}
