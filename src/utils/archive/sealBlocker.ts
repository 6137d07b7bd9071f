import type { DraftRecord } from '../dossier/schema';
import type { Nurse } from '../nurse/schema';
import type { SealContent } from '../seal/v1/content';
import { listMissingItems } from '../seal/v1/requirements';
import type { ArchiveItem } from './archiveItems';

export type SealBlocker = 'unavailable' | 'incomplete' | 'pendingDictation' | 'alreadyCorrected';
export type SealWarning = 'outcomeChanged' | 'sealedElsewhere';

/** Returns why `record` must not be sealed now, or null. */
export function findSealBlocker(
  { dossier, dictations }: DraftRecord,
  nurse: Nurse,
  items: readonly ArchiveItem[],
): SealBlocker | null {
  const original = items.find((item) => item.verifyToken === dossier.supersededToken);
  if (original?.correctionId) return 'alreadyCorrected';
  if (listMissingItems(dossier, nurse).length > 0) return 'incomplete';
  return dictations.length > 0 ? 'pendingDictation' : null;
}

/** Returns what the nurse should know of her archive before she seals `content`, or null. */
export function findSealWarning(
  { dossierId, dossier, supersededToken }: SealContent,
  items: readonly ArchiveItem[],
): SealWarning | null {
  const originalSummary = items.find((item) => item.verifyToken === supersededToken)?.summary;
  if (originalSummary) return originalSummary.outcome === dossier.outcome ? null : 'outcomeChanged';
  const originId = dossier.sourceDossierId ?? dossierId;
  const hasDuplicate = items.some((item) => item.originId === originId && item.dossierId !== dossierId);
  return hasDuplicate ? 'sealedElsewhere' : null;
}
