import { useDeferredValue, useMemo } from 'react';

import type { ArchiveItem } from '../../utils/archive/archiveItems';
import {
  type ArchiveSearchResult,
  buildArchiveSearchIndex,
  searchArchive,
} from '../../utils/archive/archiveSearch';
import type { Outcome } from '../../utils/seal/v1/dossier';

/** Filters `items` by `query` and, unless it is null, by `outcome`. */
export function useArchiveSearch(
  items: ArchiveItem[],
  query: string,
  outcome: Outcome | null,
): ArchiveSearchResult {
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(
    () =>
      buildArchiveSearchIndex(items.filter((item) => outcome === null || item.summary?.outcome === outcome)),
    [items, outcome],
  );
  return useMemo(() => searchArchive(index, deferredQuery), [index, deferredQuery]);
}
