import type { InfiniteData } from "@tanstack/react-query";

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type Pages<Item> = InfiniteData<Page<Item>>;
type PageQuery = { cursor?: string; limit: number };

const MAX_PAGE_SIZE = 200;

/** The options of an infinite query whose `pageParam` is the API's cursor. */
export const CURSOR_QUERY_OPTIONS = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function listPageItems<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function mapPageItems<Item>(data: Pages<Item>, mapItem: (item: Item) => Item): Pages<Item> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })),
  };
}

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
