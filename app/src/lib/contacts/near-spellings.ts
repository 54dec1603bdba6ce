import { nameLine, searchWords } from '@staff-messaging/contract/contact-search';
import type { BookEntry } from './book-entry';
import type { SearchIndex } from './search-index';

/** A word needs this many characters for each slip allowed in it, or nearly anything would be near. */
const CHARS_PER_SLIP = 3;
const MOST_SLIPS = 2;
const MOST_SPELLINGS = 20;
const MOST_WORDS = 5;

/** Whether `word` begins with `typed`, but for a few letters added, missed, mistaken or swapped. */
function beginsNearly(word: string, typed: string, slips: number, wordAt = 0, typedAt = 0): boolean {
  let w = wordAt;
  let t = typedAt;
  while (t < typed.length && word[w] === typed[t]) {
    w += 1;
    t += 1;
  }
  if (t >= typed.length) return true;
  if (slips === 0) return false;
  const left = slips - 1;
  return (
    beginsNearly(word, typed, left, w + 1, t + 1) ||
    beginsNearly(word, typed, left, w, t + 1) ||
    beginsNearly(word, typed, left, w + 1, t) ||
    (word[w] === typed[t + 1] && word[w + 1] === typed[t] && beginsNearly(word, typed, left, w + 2, t + 2))
  );
}

/** The distinct words of names and companies. A near number or address is somebody else's, so those are left out. */
export function vocabularyOf(entries: readonly BookEntry[]): string[] {
  const lines = new Set(entries.map(({ searchText }) => nameLine(searchText)));
  for (const company of new Set(entries.map((entry) => entry.company)))
    if (company) lines.add(searchWords(company).join(' '));
  return [...new Set([...lines].join(' ').split(' '))].filter((word) => /^[^\d@]+$/.test(word));
}

/** Contacts that the query would find with the fewest slips put right. */
export function nearSpellings(
  index: SearchIndex<BookEntry>,
  vocabulary: readonly string[],
  query: string,
): BookEntry[] {
  const words = searchWords(query);
  if (words.length === 0 || words.length > MOST_WORDS) return [];
  for (let slips = 1; slips <= MOST_SLIPS; slips += 1) {
    const terms = words.map((typed) => {
      const allowed = Math.min(slips, Math.floor(typed.length / CHARS_PER_SLIP));
      if (allowed === 0 || /[\d@]/.test(typed)) return [typed];
      const near = vocabulary
        .filter((word) => word.length >= typed.length - allowed && beginsNearly(word, typed, allowed))
        .sort((a, b) => Math.abs(a.length - typed.length) - Math.abs(b.length - typed.length));
      return [typed, ...near.slice(0, MOST_SPELLINGS).map((word) => ` ${word} `)];
    });
    const found = index.all({ within: 'all', terms });
    if (found.length > 0) return found;
  }
  return [];
}
