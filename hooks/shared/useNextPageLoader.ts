import { useEffect, useRef } from 'react';

/** The page fields of an infinite query. A query that is not paged lacks them. */
export interface PageState {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/**
 * Returns a list's `onEndReached`. A list reports its end only once per content length, so a call
 * during a refetch is deferred until that refetch has ended.
 */
export function useNextPageLoader(query: PageState): () => void {
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage } =
    query;
  const isDeferred = useRef(false);

  useEffect(() => {
    if (isFetching || !isDeferred.current) return;
    isDeferred.current = false;
    if (hasNextPage) void fetchNextPage?.();
  }, [fetchNextPage, hasNextPage, isFetching]);

  return () => {
    if (!hasNextPage || isFetchingNextPage || isFetchNextPageError) return;
    if (isFetching) isDeferred.current = true;
    else void fetchNextPage?.();
  };
}
