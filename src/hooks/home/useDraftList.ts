import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { DraftDossier } from '../../utils/dossier/schema';
import { useAccountState } from '../useAccount';

export interface DraftListItem {
  dossier: DraftDossier;
  isFromOtherDevice: boolean;
}

/** The drafts, newest first. While a dossier covers the list, typing in it does not re-render the list. */
export function useDraftList(): DraftListItem[] {
  const isFocused = useIsFocused();
  const liveDrafts = useAccountState((state) => (isFocused ? state.drafts : null));
  const deviceId = useAccountState((state) => state.deviceId);
  const [drafts, setDrafts] = useState(liveDrafts ?? {});
  if (liveDrafts !== null && liveDrafts !== drafts) setDrafts(liveDrafts);

  return Object.values(drafts)
    .map(({ dossier }) => ({ dossier, isFromOtherDevice: dossier.deviceId !== deviceId }))
    .sort((first, second) => Date.parse(second.dossier.createdAt) - Date.parse(first.dossier.createdAt));
}
