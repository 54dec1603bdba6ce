import type { Page } from '@staff-messaging/contract/common';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

export interface PagedList<Item> {
  items: Item[];
  loading: boolean;
  /** Set only when there is nothing to show instead. */
  error: unknown;
  hasMore: boolean;
  loadMore(): void;
  reload(): void;
}

/** A list that the server pages. It is fetched again whenever a screen opens it. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  getPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
  enabled = true,
): PagedList<Item> {
  const { data, error, isLoading, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => getPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: 0,
    enabled,
  });
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
    loading: isLoading,
    error: data ? null : error,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    reload: () => void refetch(),
  };
}
