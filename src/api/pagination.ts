import type { InfiniteData } from '@tanstack/react-query';

export interface CursorPage<Item> {
  results: readonly Item[];
  nextCursor: string | null;
}

/** The `useInfiniteQuery` options of every growing list. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: { nextCursor: string | null }) =>
    lastPage.nextCursor ?? undefined,
};

export function listPageResults<Item>(
  data: InfiniteData<CursorPage<Item>> | undefined
): Item[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

export function keepFirstPage<Page>(
  data: InfiniteData<Page>
): InfiniteData<Page> {
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
}
