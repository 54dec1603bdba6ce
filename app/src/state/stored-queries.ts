import type { Message } from '@staff-messaging/contract/messages';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { DeviceFlag, KeyValueStore } from '../lib/device';
import { atEnd, bestEffort, createAlarm } from '../lib/lifetime';
import { readAllStored } from '../lib/stored-json';
import type { InboxList } from './inbox-list';
import { isPlainTab } from './queries';
import { unbrokenTail } from './threads';

const PREFIX = 'query/';
const WRITE_DELAY_MS = 250;
const STORED_INBOX_ROWS = 200;
const STORED_MESSAGES = 60;
/** Android cannot read back a value of 2 MB, and a character takes up to three bytes. */
const MAX_VALUE_CHARS = 600_000;

/** The kinds of query that outlive the app, and how many of each: the most recently fetched stay. */
const ALLOWED: Record<string, number | undefined> = {
  inbox: 4,
  list: 7,
  conversation: 60,
  thread: 60,
  kept: 50,
};

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  usedAt: number;
}

const kindOf = (queryKey: QueryKey): string => String(queryKey[0]);
const storageKey = (queryKey: QueryKey): string => PREFIX + JSON.stringify(queryKey);

function isAllowed(queryKey: QueryKey): boolean {
  return kindOf(queryKey) === 'inbox' ? isPlainTab(queryKey) : kindOf(queryKey) in ALLOWED;
}

function trimmed({ queryKey, state: { data } }: Query): unknown {
  if (!data) return null;
  if (kindOf(queryKey) === 'thread') return unbrokenTail((data as Message[]).slice(-STORED_MESSAGES));
  if (kindOf(queryKey) !== 'inbox') return data;
  // A cursor is not stored: the list is fetched again before it is paged.
  return { items: (data as InboxList).items.slice(0, STORED_INBOX_ROWS), more: null } satisfies InboxList;
}

/** Fills the client from storage, with everything due a refetch, and from then on keeps storage in step. */
export async function mirrorQueries(
  queryClient: QueryClient,
  storage: KeyValueStore,
  foreground: DeviceFlag,
  signal: AbortSignal,
): Promise<void> {
  const cache = queryClient.getQueryCache();
  const usedAt = new Map<string, number>();
  const changed = new Set<Query>();
  const nextWrite = createAlarm(signal, write);
  const lastUse = ({ queryKey, state }: Query): number =>
    Math.max(state.dataUpdatedAt, usedAt.get(storageKey(queryKey)) ?? 0);

  function evict(kind: string): void {
    const held = cache.findAll({ queryKey: [kind], predicate: ({ queryKey }) => isAllowed(queryKey) });
    const surplus = held.sort((one, other) => lastUse(other) - lastUse(one)).slice(ALLOWED[kind]);
    for (const query of surplus) if (query.getObserversCount() === 0) cache.remove(query);
  }

  function write(): void {
    for (const kind of new Set([...changed].map(({ queryKey }) => kindOf(queryKey)))) evict(kind);
    for (const query of changed) {
      const key = storageKey(query.queryKey);
      const stored: StoredQuery = { queryKey: query.queryKey, data: trimmed(query), usedAt: lastUse(query) };
      const text = JSON.stringify(stored);
      usedAt.set(key, stored.usedAt);
      bestEffort(
        stored.data && text.length <= MAX_VALUE_CHARS ? storage.set(key, text) : storage.remove([key]),
      );
    }
    changed.clear();
  }

  const stored = await readAllStored<StoredQuery>(storage, PREFIX).catch(() => []);
  if (signal.aborted) return;
  for (const { queryKey, data, usedAt: time } of stored) {
    usedAt.set(storageKey(queryKey), time);
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }

  atEnd(
    signal,
    cache.subscribe((event) => {
      const query = event.query as Query;
      if (!isAllowed(query.queryKey)) return;
      if (event.type === 'removed') {
        changed.delete(query);
        bestEffort(storage.remove([storageKey(query.queryKey)]));
      } else if (event.type === 'added' || (event.type === 'updated' && event.action.type === 'success')) {
        if (query.state.data === undefined || cache.get(query.queryHash) !== query) return;
        if (changed.size === 0) nextWrite.set(WRITE_DELAY_MS);
        changed.add(query);
      }
    }),
    foreground.subscribe(write),
  );
}
