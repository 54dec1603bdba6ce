import { nameLine } from '@staff-messaging/contract/contact-search';
import type { BookEntry } from './book-entry';

export interface DuplicatePair {
  first: BookEntry;
  second: BookEntry;
  shared: 'email' | 'name';
}

/** "Fox, Dana" and "Dana Fox" are one name. */
function nameInAnyOrder({ searchText }: BookEntry): string {
  return nameLine(searchText).trim().split(' ').sort().join(' ');
}

/**
 * Contacts with one e-mail address, then those with one name. Each is paired with the first of its kind, so a
 * name that a thousand share makes a thousand pairs and not half a million.
 */
export function possibleDuplicates(entries: readonly BookEntry[]): DuplicatePair[] {
  const pairs: DuplicatePair[] = [];
  const pairedWith = new Map<BookEntry, BookEntry>();
  function pairBy(shared: DuplicatePair['shared'], keyOf: (entry: BookEntry) => string | null): void {
    const firsts = new Map<string, BookEntry>();
    for (const second of entries) {
      const key = keyOf(second);
      if (!key) continue;
      const first = firsts.get(key);
      if (!first) firsts.set(key, second);
      else if (pairedWith.get(second) !== first) {
        pairedWith.set(second, first);
        pairs.push({ first, second, shared });
      }
    }
  }
  pairBy('email', (entry) => entry.email);
  pairBy('name', nameInAnyOrder);
  return pairs;
}
