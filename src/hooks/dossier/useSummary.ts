import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { DraftDossier } from '../../utils/dossier/schema';
import { listTimeConflicts, type TimeConflict } from '../../utils/dossier/timeConflicts';
import { listMissingItems, type MissingItem } from '../../utils/seal/v1/requirements';
import { useDraft } from './useDraft';

export interface Summary {
  dossier: DraftDossier;
  missingItems: MissingItem[];
  timeConflicts: TimeConflict[];
  hasPendingDictation: boolean;
}

/**
 * Follows the draft for the summary, which shows nearly every field. To keep typing from re-rendering
 * it, the draft is frozen while another screen covers it, and the correction reason is left out.
 */
function useSummaryDossier(dossierId: string): DraftDossier {
  const isFocused = useIsFocused();
  const [lastDossier, setLastDossier] = useState<DraftDossier | null>(null);
  const dossier = useDraft(dossierId, (record) =>
    !isFocused && lastDossier !== null
      ? lastDossier
      : { ...record.dossier, correctionReason: '', updatedAt: record.dossier.createdAt },
  );
  if (dossier !== lastDossier) setLastDossier(dossier);
  return dossier;
}

export function useSummary(dossierId: string): Summary {
  const { clock } = useServices();
  const dossier = useSummaryDossier(dossierId);
  const missingItems = useDraft(dossierId, (record, { nurse }): MissingItem[] =>
    nurse === null ? ['nurseName'] : listMissingItems(record.dossier, nurse),
  );
  const hasPendingDictation = useDraft(dossierId, (record) => record.dictations.length > 0);
  const timeConflicts = listTimeConflicts(dossier, clock.getTimestamp());
  return { dossier, missingItems, timeConflicts, hasPendingDictation };
}
