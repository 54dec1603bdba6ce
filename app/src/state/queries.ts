import type { InboxFilter } from '@staff-messaging/contract/conversations';
import type { WorkspaceList } from '@staff-messaging/contract/events';
import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

export const conversationKey = (id: string): QueryKey => ['conversation', id];
export const threadKey = (conversationId: string): QueryKey => ['thread', conversationId];
export const workspaceListKey = (list: WorkspaceList): QueryKey => ['list', list];

/** Filters that mean the same get the same key. */
export function inboxKey({ q, ...rest }: InboxFilter): QueryKey {
  const entries = Object.entries({ ...rest, q: q?.trim() }).filter(([, value]) => value);
  return ['inbox', Object.fromEntries(entries)];
}

/** A tab with no filter or search. */
export function isPlainTab([root, filter]: QueryKey): boolean {
  return root === 'inbox' && Object.keys(filter as InboxFilter).length === 1;
}

/** Changes cached data without passing it off as freshly fetched: a query that was due a refetch still is. */
export function patchQuery<Data>(queryClient: QueryClient, queryKey: QueryKey, data: Data): void {
  const state = queryClient.getQueryState(queryKey);
  const updatedAt = !state || state.isInvalidated ? 0 : state.dataUpdatedAt;
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

/** Cancels first, because react-query lets a first fetch that is under way stand in for the new one. */
export async function refetchNow(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries({ ...filters, refetchType: filters.type ?? 'active' });
}
