import type { ArchiveItem } from './archiveItems';

export type ArchiveRow =
  | { kind: 'month'; key: string; isoMonth: string }
  | { kind: 'dossier'; key: string; item: ArchiveItem; isFirst: boolean; isLast: boolean };

/** Flattens `items` into list rows, with a heading above each month. The month is the one at capture. */
export function buildArchiveRows(items: readonly ArchiveItem[]): ArchiveRow[] {
  const itemsByMonth = new Map<string, ArchiveItem[]>();
  for (const item of items) {
    const isoMonth = item.listedAt.slice(0, 7);
    itemsByMonth.set(isoMonth, [...(itemsByMonth.get(isoMonth) ?? []), item]);
  }
  return [...itemsByMonth].flatMap(([isoMonth, monthItems]): ArchiveRow[] => [
    { kind: 'month', key: isoMonth, isoMonth },
    ...monthItems.map((item, index): ArchiveRow => ({
      kind: 'dossier',
      key: item.dossierId,
      item,
      isFirst: index === 0,
      isLast: index === monthItems.length - 1,
    })),
  ]);
}

const PERIOD_LENGTHS = { year: 4, month: 7, day: 10 };
export type PeriodUnit = keyof typeof PERIOD_LENGTHS;

/**
 * Lists the years, months or days that hold a dossier, as `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, in
 * calendar order. `parentPeriod` restricts them to one year or month; it is empty for all.
 */
export function listArchivePeriods(
  items: readonly ArchiveItem[],
  unit: PeriodUnit,
  parentPeriod: string,
): string[] {
  const periods = items
    .filter((item) => item.listedAt.startsWith(parentPeriod))
    .map((item) => item.listedAt.slice(0, PERIOD_LENGTHS[unit]));
  return [...new Set(periods)].sort();
}
