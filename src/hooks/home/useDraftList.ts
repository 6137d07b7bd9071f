import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { isSealedElsewhere } from '../../utils/archive/sealBlocker';
import { findLocalCopy } from '../../utils/dossier/copyDraft';
import type { DraftDossier } from '../../utils/dossier/schema';
import { compareTimestamps } from '../../utils/format/timestamp';
import { useArchive } from '../archive/useArchive';
import { useAccountState } from '../useAccount';

interface DraftListItem {
  dossier: DraftDossier;
  isFromOtherDevice: boolean;
  isAlreadySealed: boolean;
}

/**
 * The drafts, newest first, without those that this device continues on a copy. While a dossier covers
 * the list, typing in it does not re-render the list.
 */
export function useDraftList(): DraftListItem[] {
  const isFocused = useIsFocused();
  const liveDrafts = useAccountState((state) => (isFocused ? state.drafts : null));
  const deviceId = useAccountState((state) => state.deviceId);
  const { items } = useArchive();
  const [drafts, setDrafts] = useState(liveDrafts ?? {});
  if (liveDrafts !== null && liveDrafts !== drafts) setDrafts(liveDrafts);

  const dossiers = Object.values(drafts).map((record) => record.dossier);
  return dossiers
    .filter((dossier) => dossier.deviceId === deviceId || !findLocalCopy(dossiers, dossier, deviceId))
    .map((dossier) => ({
      dossier,
      isFromOtherDevice: dossier.deviceId !== deviceId,
      isAlreadySealed: isSealedElsewhere(dossier, items),
    }))
    .sort((first, second) => compareTimestamps(second.dossier.createdAt, first.dossier.createdAt));
}
