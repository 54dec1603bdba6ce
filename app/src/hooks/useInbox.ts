import type { InboxFilter, InboxItem } from '@staff-messaging/contract/conversations';
import { useCallback, useMemo } from 'react';
import { failureCode } from '../api/failure';
import { useWorkspaceSession } from '../auth/contexts';
import type { InboxList } from '../state/inbox-list';
import { inboxKey, isPlainTab } from '../state/queries';
import { useBusy } from './useBusy';
import { useOffline } from './useOffline';
import { useSettled } from './useSettled';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const SEARCH_DELAY_MS = 200;
const FILTER_KEPT_MS = 60_000;
const WHOLE_INBOX = { queryKey: inboxKey({ tab: 'all' }) };

export interface InboxView {
  items: InboxItem[];
  loading: boolean;
  /** Set only when there is nothing to show instead. */
  error: unknown;
  refreshing: boolean;
  refresh(): void;
  loadingMore: boolean;
  loadMore(): void;
  /** Offline: these are the cached rows that pass the filter. */
  fromCache: boolean;
}

export function useInbox({ tab, channelId, labelId, contactId, status, q: typed }: InboxFilter): InboxView {
  const { inbox, session } = useWorkspaceSession();
  const offline = useOffline();
  const words = typed?.trim() || undefined;
  const settledWords = useSettled(words, SEARCH_DELAY_MS);
  const q = words && (offline ? words : (settledWords ?? words));
  const filter = useMemo(
    () => ({ tab, channelId, labelId, contactId, status, q }),
    [tab, channelId, labelId, contactId, status, q],
  );

  // The whole inbox is always kept, since every other list falls back on it.
  const everything = useWorkspaceQuery<InboxList>(WHOLE_INBOX).data;
  const typing = Boolean(words) && !settledWords;
  const options = useMemo(() => {
    const queryKey = inboxKey(filter);
    return {
      queryKey,
      enabled: !typing,
      gcTime: isPlainTab(queryKey) ? Infinity : FILTER_KEPT_MS,
      // Events cannot tell whether a new message matches a search.
      ...(filter.q && { staleTime: 0 }),
    };
  }, [filter, typing]);
  const { data, error, refetch } = useWorkspaceQuery<InboxList>(options);

  // Until the server answers, the phone's own rows are shown, so that a tab or a search responds at once.
  const items = useMemo(
    () => data?.items ?? (everything ? inbox.cached(filter) : []),
    [data, everything, inbox, filter],
  );
  const [refreshing, refresh] = useBusy(
    useCallback(() => Promise.all([session.connection.check(), refetch()]), [session, refetch]),
  );
  const [loadingMore, fetchMore] = useBusy(useCallback(() => inbox.loadMore(filter), [inbox, filter]));
  const hasMore = Boolean(data?.more) && !offline;
  const loadMore = useCallback(() => (hasMore ? fetchMore() : undefined), [hasMore, fetchMore]);

  const nothingToShow = !data && items.length === 0;
  const fromCache = Boolean(everything) && (offline || failureCode(error) === 'offline');
  return {
    items,
    refreshing,
    refresh,
    loadingMore,
    loadMore,
    fromCache,
    loading: nothingToShow && !error && !fromCache,
    error: nothingToShow && !fromCache ? error : null,
  };
}
