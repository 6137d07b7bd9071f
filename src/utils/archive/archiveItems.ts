import { compareTimestamps } from '../format/timestamp';
import type { ArchiveEntry } from './archiveEntry';

/** An archive entry with its links to the other seals of the same intervention. */
export interface ArchiveItem extends ArchiveEntry {
  /** The time under which the item is listed and searched. */
  listedAt: string;
  /** The id of the intervention's first draft, shared by its copies and its corrections. */
  originId: string;
  /** The dossier that this correction supersedes. */
  originalId: string | null;
  /** The correction that supersedes this dossier. */
  correctionId: string | null;
  /** The other seals in force for the same intervention, which two devices can produce. */
  duplicateIds: string[];
}

type EntriesByToken = Map<string | null, ArchiveEntry>;

// A token is a hash of content that holds the superseded token, so verified seals form no cycle.
function findOriginId(entry: ArchiveEntry, entriesByToken: EntriesByToken): string {
  if (entry.summary === null) return entry.dossierId;
  const original = entriesByToken.get(entry.supersededToken);
  if (original) return findOriginId(original, entriesByToken);
  return entry.supersededToken ?? entry.summary.sourceDossierId ?? entry.dossierId;
}

function compareNewestFirst(first: ArchiveItem, second: ArchiveItem): number {
  return (
    compareTimestamps(second.listedAt, first.listedAt) || compareTimestamps(second.sealedAt, first.sealedAt)
  );
}

function listCurrentIdsByOrigin(items: Omit<ArchiveItem, 'duplicateIds'>[]): Map<string, string[]> {
  const idsByOrigin = new Map<string, string[]>();
  for (const { originId, dossierId, correctionId } of items) {
    if (correctionId === null) idsByOrigin.set(originId, [...(idsByOrigin.get(originId) ?? []), dossierId]);
  }
  return idsByOrigin;
}

/** Links corrections and duplicates, and sorts the archive from the newest intervention. */
export function linkArchiveEntries(entries: readonly ArchiveEntry[]): ArchiveItem[] {
  const entriesByToken: EntriesByToken = new Map(entries.map((entry) => [entry.verifyToken, entry]));
  const correctionsByToken: EntriesByToken = new Map(entries.map((entry) => [entry.supersededToken, entry]));
  const items = entries.map((entry) => ({
    ...entry,
    listedAt: entry.summary?.interventionAt ?? entry.sealedAt,
    originId: findOriginId(entry, entriesByToken),
    originalId: entriesByToken.get(entry.supersededToken)?.dossierId ?? null,
    correctionId: correctionsByToken.get(entry.verifyToken)?.dossierId ?? null,
  }));
  const currentIdsByOrigin = listCurrentIdsByOrigin(items);
  return items
    .map((item) => {
      const currentIds = item.correctionId === null ? (currentIdsByOrigin.get(item.originId) ?? []) : [];
      return { ...item, duplicateIds: currentIds.filter((dossierId) => dossierId !== item.dossierId) };
    })
    .sort(compareNewestFirst);
}
