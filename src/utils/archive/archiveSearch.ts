import Fuse from 'fuse.js';

import { normalizeSearchText } from '../format/normalizeText';
import type { ArchiveItem } from './archiveItems';
import { type ArchiveQuery, parseArchiveQuery } from './archiveQuery';

/** Below this length, nearly every name is one typo away. */
const MIN_APPROXIMATE_WORD_LENGTH = 4;
const FUSE_OPTIONS = { threshold: 0.3, distance: 10, shouldSort: false };

interface SearchRecord {
  item: ArchiveItem;
  /** Normalised words, each after a space, so that ` prefix` finds the start of a word. */
  text: string;
  year: string;
  month: number;
  day: number;
}

interface ArchiveSearchIndex {
  records: SearchRecord[];
  /** The distinct words of the archive. */
  vocabulary: Fuse<string>;
}

export interface ArchiveSearchResult {
  /** In the order of the index. */
  items: ArchiveItem[];
  /** True when nothing matched as typed and `items` are close spellings. */
  isApproximate: boolean;
}

function buildRecord(item: ArchiveItem): SearchRecord {
  const { summary, listedAt } = item;
  const names = summary ? [summary.surname, summary.usageName, summary.firstNames, summary.cityName] : [];
  return {
    item,
    text: ` ${normalizeSearchText(names.join(' '))}`,
    year: listedAt.slice(0, 4),
    month: Number(listedAt.slice(5, 7)),
    day: Number(listedAt.slice(8, 10)),
  };
}

export function buildArchiveSearchIndex(items: readonly ArchiveItem[]): ArchiveSearchIndex {
  const records = items.map(buildRecord);
  const words = new Set(records.flatMap((record) => record.text.split(' ')));
  return { records, vocabulary: new Fuse([...words], FUSE_OPTIONS) };
}

function filterRecords(
  records: SearchRecord[],
  { words, day, month, yearPrefix }: ArchiveQuery,
  listSpellings: (word: string) => string[],
): SearchRecord[] {
  let matches = records;
  if (day !== undefined) matches = matches.filter((record) => record.day === day);
  if (month !== undefined) matches = matches.filter((record) => record.month === month);
  if (yearPrefix !== undefined) matches = matches.filter((record) => record.year.startsWith(yearPrefix));
  for (const word of words) {
    if (matches.length === 0) break;
    const prefixes = listSpellings(word).map((spelling) => ` ${spelling}`);
    matches = matches.filter((record) => prefixes.some((prefix) => record.text.includes(prefix)));
  }
  return matches;
}

function findItems(
  records: SearchRecord[],
  queries: ArchiveQuery[],
  listSpellings: (word: string) => string[],
): ArchiveItem[] {
  const matches = new Set(queries.flatMap((query) => filterRecords(records, query, listSpellings)));
  return records.filter((record) => matches.has(record)).map((record) => record.item);
}

/** Matches dates exactly and names by prefix. Close spellings are tried only when that finds nothing. */
export function searchArchive(
  { records, vocabulary }: ArchiveSearchIndex,
  text: string,
): ArchiveSearchResult {
  const queries = parseArchiveQuery(text);
  const exactItems = findItems(records, queries, (word) => [word]);
  if (exactItems.length > 0) return { items: exactItems, isApproximate: false };

  const items = findItems(records, queries, (word) =>
    word.length < MIN_APPROXIMATE_WORD_LENGTH ? [word] : vocabulary.search(word).map((result) => result.item),
  );
  return { items, isApproximate: items.length > 0 };
}
