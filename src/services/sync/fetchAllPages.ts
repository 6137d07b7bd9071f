import type { Page } from '../firebase/backendTypes';

export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
  cursor: string | null = null,
): Promise<Item[]> {
  const page = await fetchPage(cursor);
  return page.hasMore ? [...page.items, ...(await fetchAllPages(fetchPage, page.cursor))] : page.items;
}
