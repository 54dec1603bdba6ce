import type { Conversation, InboxFilter, InboxItem } from '@staff-messaging/contract/conversations';
import { limits } from '@staff-messaging/contract/limits';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { getConversation, listConversations } from '../api/conversations';
import { failureCode } from '../api/failure';
import type { Http } from '../api/http';
import { bestEffort } from '../lib/lifetime';
import { filterCached, withoutRow, withRow, type InboxList } from './inbox-list';
import { createJournal } from './journal';
import { conversationKey, inboxKey, patchQuery } from './queries';

const PAGE_ROWS = 40;

export interface Inbox {
  /** Takes in a row from an event, unless a newer one is known. */
  accept(row: Conversation): void;
  /** Takes in the row that a change answers with. */
  acceptReply(request: Promise<Conversation>): Promise<Conversation>;
  /** The person may no longer see it: as of this `rev`, or of the last one known. */
  remove(id: string, rev?: number): void;
  find(id: string): Conversation | undefined;
  /** The cached rows that pass a filter, for when the server cannot be asked. */
  cached(filter: InboxFilter): InboxItem[];
  /** Loads as many rows as the list already has, so that the reader keeps their place. */
  fetchList(filter: InboxFilter): Promise<InboxList>;
  /** Null when it is gone or hidden from this person. */
  fetchOne(id: string): Promise<Conversation | null>;
  loadMore(filter: InboxFilter): Promise<void>;
}

interface InboxParts {
  http: Http;
  queryClient: QueryClient;
  workspaceId: string;
  userId: string;
  onRemoved(conversationId: string): void;
}

export function createInbox({ http, queryClient, workspaceId, userId, onRemoved }: InboxParts): Inbox {
  /** The newest state heard of each conversation, null if removed, against which late events are judged. */
  const newest = new Map<string, { rev: number; row: Conversation | null }>();
  const journal = createJournal<string>();
  let listFetches = 0;

  const lists = (): [readonly unknown[], InboxList | undefined][] =>
    queryClient.getQueriesData<InboxList>({ queryKey: ['inbox'] });

  function cachedRows(): Map<string, Conversation> {
    const opened = queryClient.getQueriesData<Conversation | null>({ queryKey: ['conversation'] });
    const rows = new Map<string, Conversation>();
    for (const row of [
      ...lists().flatMap(([, list]) => list?.items ?? []),
      ...opened.map(([, one]) => one),
    ]) {
      if (row && row.rev >= (rows.get(row.id)?.rev ?? 0)) rows.set(row.id, row);
    }
    return rows;
  }

  function find(id: string): Conversation | undefined {
    const known = newest.get(id);
    return known ? (known.row ?? undefined) : cachedRows().get(id);
  }

  function isStale(id: string, rev: number): boolean {
    const known = newest.get(id);
    if (known?.row === null) return rev <= known.rev;
    return rev < (find(id)?.rev ?? 0);
  }

  function upToDate(list: InboxList, id: string, filter: InboxFilter): InboxList {
    const row = newest.get(id)?.row;
    return row ? withRow(list, row, filter, userId) : withoutRow(list, id);
  }

  function publish(id: string, rev: number, row: Conversation | null): void {
    newest.set(id, { rev, row });
    journal.note(id);
    for (const [key, list] of lists()) {
      const next = list && upToDate(list, id, key[1] as InboxFilter);
      if (next !== list) patchQuery(queryClient, key, next);
    }
    if (queryClient.getQueryState(conversationKey(id))) patchQuery(queryClient, conversationKey(id), row);
  }

  function remove(id: string, rev = newest.get(id)?.rev ?? find(id)?.rev ?? 0): void {
    if (rev < (newest.get(id)?.rev ?? find(id)?.rev ?? 0)) return;
    publish(id, rev, null);
    onRemoved(id);
  }

  /** Remembers a fetched row, and says whether it still is the newest. Unchanged rows keep their identity. */
  function learn({ match: _match, ...row }: InboxItem): boolean {
    const known = newest.get(row.id);
    if (known && row.rev < known.rev) return false;
    newest.set(row.id, { rev: row.rev, row: replaceEqualDeep(find(row.id), row) });
    return true;
  }

  /** Adds pages to `base()`, which is read after the wait, and reapplies what happened during it. */
  async function fetchPages(
    filter: InboxFilter,
    from: InboxList['more'],
    count: number,
    base: () => InboxItem[],
  ): Promise<InboxList> {
    const fetched: InboxItem[] = [];
    const [more, changed] = await journal.during(async () => {
      let next = from;
      do {
        const limit = Math.min(limits.pageItems, Math.max(PAGE_ROWS, count - fetched.length));
        const page = await listConversations(http, { ...filter, workspaceId, limit, cursor: next?.cursor });
        const last = page.items.at(-1);
        fetched.push(...page.items);
        const after = last && { id: last.id, lastMessageAt: last.lastMessageAt };
        next = page.nextCursor && after ? { cursor: page.nextCursor, after } : null;
      } while (next && fetched.length < count);
      return next;
    });
    const items = new Map(base().map((item) => [item.id, item]));
    for (const item of fetched) {
      const fresh = learn(item);
      if (!fresh) changed.push(item.id);
      items.set(item.id, (fresh && !item.match && find(item.id)) || item);
    }
    const list: InboxList = { items: [...items.values()], more };
    return [...new Set(changed)].reduce((soFar, id) => upToDate(soFar, id, filter), list);
  }

  const inbox: Inbox = {
    find,
    remove,
    accept(row) {
      if (!isStale(row.id, row.rev)) publish(row.id, row.rev, row);
    },
    async acceptReply(request) {
      const before = listFetches;
      const row = await request;
      // A list fetched meanwhile may rightly lack the row, and the event that took it away may have been missed.
      if (listFetches === before) inbox.accept(row);
      else bestEffort(inbox.fetchOne(row.id));
      return row;
    },
    cached: (filter) => filterCached([...cachedRows().values()], filter, userId),
    fetchList(filter) {
      listFetches += 1;
      const loaded = queryClient.getQueryData<InboxList>(inboxKey(filter))?.items.length ?? 0;
      return fetchPages(filter, null, loaded, () => []);
    },
    async fetchOne(id) {
      const before = newest.get(id);
      try {
        const row = await getConversation(http, id);
        if (learn(row)) publish(id, row.rev, find(id) ?? row);
      } catch (error) {
        if (failureCode(error) !== 'not_found') throw error;
        // An event during the wait knows better than the refusal.
        if (newest.get(id) === before) remove(id);
      }
      return find(id) ?? null;
    },
    async loadMore(filter) {
      const current = (): InboxList | undefined => queryClient.getQueryData(inboxKey(filter));
      const from = current()?.more;
      if (!from) return;
      const list = await fetchPages(filter, from, PAGE_ROWS, () => current()?.items ?? []);
      if (current()?.more?.cursor === from.cursor) patchQuery(queryClient, inboxKey(filter), list);
    },
  };
  return inbox;
}
