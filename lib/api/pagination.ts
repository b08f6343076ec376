import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from './types';

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Options for `useInfiniteQuery` over a keyset-paged list. Its `data` is the flat item array. */
export function createKeysetOptions<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  return {
    initialPageParam: '',
    queryFn: ({ pageParam }: { pageParam: string }) => fetchPage(pageParam || undefined),
    getNextPageParam: (lastPage: Page<Item>) => lastPage.nextCursor,
    select: flattenPages<Item>,
  };
}
