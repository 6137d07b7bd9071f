import { expectsDeathTime } from '../dossier/examination';
import type { DraftDossier, DraftRecord } from '../dossier/schema';
import type { Nurse } from '../nurse/schema';
import type { SealContent } from '../seal/v1/content';
import { listMissingItems } from '../seal/v1/requirements';
import type { ArchiveItem } from './archiveItems';

export type SealBlocker = 'unavailable' | 'incomplete' | 'pendingDictation' | 'alreadyCorrected';
export type SealWarning = 'outcomeChanged' | 'sealedElsewhere' | 'deathTimeMissing';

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

/** True when the archive holds another device's version of the draft: its source, or a copy. */
export function isSealedElsewhere(
  { id, sourceDossierId }: Pick<DraftDossier, 'id' | 'sourceDossierId'>,
  items: readonly ArchiveItem[],
): boolean {
  return items.some(
    ({ dossierId, summary }) =>
      dossierId !== id && (summary?.sourceDossierId ?? dossierId) === (sourceDossierId ?? id),
  );
}

/** Lists what the nurse should know before she seals `content`. */
export function listSealWarnings(
  { dossierId, dossier, supersededToken }: SealContent,
  items: readonly ArchiveItem[],
): SealWarning[] {
  const { outcome, deathTime } = dossier;
  const originalSummary = items.find((item) => item.verifyToken === supersededToken)?.summary;
  const warnings: SealWarning[] = [];
  if (originalSummary && originalSummary.outcome !== outcome) warnings.push('outcomeChanged');
  if (isSealedElsewhere({ ...dossier, id: dossierId }, items)) warnings.push('sealedElsewhere');
  if (outcome === 'certified' && expectsDeathTime(dossier) && deathTime === null) {
    warnings.push('deathTimeMissing');
  }
  return warnings;
}
