import { contactSection, contactSortKey } from '@staff-messaging/contract/contact-order';
import { contactSearchText } from '@staff-messaging/contract/contact-search';
import type { SyncRow } from '@staff-messaging/contract/contact-sync';
import type { Contact } from '@staff-messaging/contract/contacts';
import { bisect } from '../bisect';

/** A contact as the phone's book holds it: everything but the notes, ready to search and sort. */
export interface BookEntry extends Pick<
  Contact,
  'id' | 'rev' | 'name' | 'company' | 'email' | 'phones' | 'tags'
> {
  searchText: string;
  sortKey: string;
}

export interface BookSection {
  heading: string;
  /** Positions in the A to Z list; `end` is one past the last. */
  start: number;
  end: number;
}

export function entryFromRow(row: SyncRow): BookEntry {
  const [id, rev, name, company, email, phones, tags, searchText] = row;
  return { id, rev, name, company, email, phones, tags, searchText, sortKey: contactSortKey(searchText) };
}

export function rowFromEntry({
  id,
  rev,
  name,
  company,
  email,
  phones,
  tags,
  searchText,
}: BookEntry): SyncRow {
  return [id, rev, name, company, email, phones, tags, searchText];
}

export function entryFromContact(contact: Contact): BookEntry {
  const searchText = contactSearchText(contact);
  return { ...contact, searchText, sortKey: contactSortKey(searchText) };
}

function aToZ(first: BookEntry, second: BookEntry): number {
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** Sorts only what is added: Hermes' sort gains nothing from a list that is nearly in order. */
export function withEntries(sorted: readonly BookEntry[], added: readonly BookEntry[]): BookEntry[] {
  const merged: BookEntry[] = [];
  let next = 0;
  for (const entry of [...added].sort(aToZ)) {
    for (let held = sorted[next]; held && aToZ(held, entry) < 0; held = sorted[++next]) merged.push(held);
    merged.push(entry);
  }
  return merged.concat(sorted.slice(next));
}

/** Finds each section's end by halving, so a large book costs little more than a small one. */
export function sectionsOf(sorted: readonly BookEntry[]): BookSection[] {
  const headingAt = (position: number): string => contactSection(sorted[position]?.sortKey ?? '');
  const sections: BookSection[] = [];
  for (let start = 0; start < sorted.length;) {
    const heading = headingAt(start);
    const end = bisect(start + 1, sorted.length, (position) => headingAt(position) === heading);
    sections.push({ heading, start, end });
    start = end;
  }
  return sections;
}
