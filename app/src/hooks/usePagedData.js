// Reads an `{ items, next }` list a page at a time. A null path waits.
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { pagedQuery, queryClient } from '../services/cache';

// Gives useInfiniteQuery's result, with every page's `items` and a `loadMore` for a list's onEndReached.
export function usePagedData(path, { persist, ...options } = {}) {
  const query = useInfiniteQuery(
    { ...pagedQuery(path), enabled: Boolean(path), meta: { persist }, ...options },
    queryClient,
  );
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return { ...query, items, loadMore };
}
