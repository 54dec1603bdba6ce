import type { Conversation, InboxFilter, InboxItem } from '@staff-messaging/contract/conversations';
import { foldText } from '@staff-messaging/contract/fold';

type Place = Pick<Conversation, 'id' | 'lastMessageAt'>;

export interface InboxList {
  items: InboxItem[];
  /** Where loading stopped: the cursor of the next page, and the last row before it. Null at the end. */
  more: { cursor: string; after: Place } | null;
}

/** The server's order. */
export function newestFirst(one: Place, other: Place): number {
  if (one.lastMessageAt !== other.lastMessageAt) return one.lastMessageAt < other.lastMessageAt ? 1 : -1;
  return one.id === other.id ? 0 : one.id < other.id ? 1 : -1;
}

/** Everything but the search words, which only the server can judge. */
export function fitsFilter(row: Conversation, filter: InboxFilter, userId: string): boolean {
  const inTab = {
    all: true,
    mine: row.assigneeId === userId,
    unassigned: row.assigneeId === null,
    labelled: row.labelIds.length > 0,
  }[filter.tab];
  return (
    inTab &&
    (!filter.channelId || row.channelId === filter.channelId) &&
    (!filter.labelId || row.labelIds.includes(filter.labelId)) &&
    (!filter.contactId || row.contactId === filter.contactId) &&
    (!filter.status || row.status === filter.status)
  );
}

export function withoutRow(list: InboxList, id: string): InboxList {
  const items = list.items.filter((item) => item.id !== id);
  return items.length === list.items.length ? list : { ...list, items };
}

/** A row that belongs beyond the loaded pages is left out, or paging would show it out of turn. */
export function withRow(list: InboxList, row: Conversation, filter: InboxFilter, userId: string): InboxList {
  const listed = list.items.find(({ id }) => id === row.id);
  const rest = withoutRow(list, row.id);
  if (!fitsFilter(row, filter, userId) || (filter.q && !listed)) return rest;
  if (list.more && newestFirst(row, list.more.after) > 0) return rest;
  const item: InboxItem = listed?.match ? { ...row, match: listed.match } : row;
  return { ...list, items: [...rest.items, item].sort(newestFirst) };
}

/** What the phone can answer by itself: it searches names, addresses and the last message. */
export function filterCached(rows: Conversation[], filter: InboxFilter, userId: string): InboxItem[] {
  const words = foldText(filter.q ?? '')
    .split(/\s+/)
    .filter(Boolean);
  const holdsWords = ({ contact, address, lastMessage }: Conversation): boolean => {
    const text = foldText(`${contact?.name ?? ''} ${address} ${lastMessage?.body ?? ''}`);
    return words.every((word) => text.includes(word));
  };
  return rows
    .filter((row) => fitsFilter(row, filter, userId) && (words.length === 0 || holdsWords(row)))
    .sort(newestFirst);
}
