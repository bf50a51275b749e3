type Page<Item> = { items: Item[]; nextCursor?: string | null };
type PageQuery = { cursor?: string; limit: number };

const MAX_PAGE_SIZE = 200;

/** Follows `nextCursor` to the end, for a list that is sorted and searched on the phone. */
export async function fetchAllPages<Item>(
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
