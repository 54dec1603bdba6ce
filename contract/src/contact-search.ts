import { foldText } from './fold';
import { nationalDigits, phoneMatchKey, readPhone } from './phones';

export interface SearchableContact {
  name: string;
  company: string | null;
  email: string | null;
  phones: readonly string[];
}

/** Holds when, for every term, one of its spellings occurs literally in that part of the search text. */
export interface SearchTest {
  /** `start`: the search text begins with it. `name`: the first line has it. `all`: any line has it. */
  within: 'start' | 'name' | 'all';
  terms: string[][];
}

export interface ContactQuery {
  /** Decides whether a contact is found. */
  match: SearchTest;
  /** A found contact's rank is the index of the first that holds, or their number. Ties go A to Z. */
  ranks: SearchTest[];
}

const SPACES = /[\s\p{Cc}]+/u;
const PUNCTUATION =
  /[-.,;:/()[\]<>"\u00ab\u00bb\u00b7\u060c\u2010-\u2015\u201c-\u201e\u2212\u3001\u3002\u30fb]+/g;
const AROUND_ADDRESS = /^(?:mailto:|[<("])+|[>)",;]/g;
/** The "(0)" of "+44 (0)20", which is not dialled from abroad. */
const OPTIONAL_TRUNK = /((?:\+|00)\d{1,3}) ?\(0\)/g;
const GAP_IN_NUMBER = /([\d+]) (?=\d)/g;
/** Chinese, Japanese and Korean names are saved with or without a space, and mostly typed without. */
const GAP_IN_CJK = /([\u3005\u3040-\u9fff\uac00-\ud7a3]) (?=[\u3040-\u9fff\uac00-\ud7a3])/g;
/** What is dialled in place of "+" in most of the world, and in North America. */
const EXIT_CODE = /^(?:00|011)(?=[1-9])/;

/** Shorter fragments turn up in any number or address by chance, so only their place in the name ranks. */
const TELLING_CHARS = 4;

/** Folded words. An e-mail address stays whole, and so does a number however it is punctuated. */
export function searchWords(text: string): string[] {
  return foldText(text)
    .replace(OPTIONAL_TRUNK, '$1')
    .replace(/'/g, '')
    .split(SPACES)
    .map((word) => (word.includes('@') ? word.replace(AROUND_ADDRESS, '') : word.replace(PUNCTUATION, ' ')))
    .join(' ')
    .replace(/ +/g, ' ')
    .replace(GAP_IN_NUMBER, '$1')
    .split(' ')
    .filter(Boolean);
}

function closeGaps(words: string[]): string {
  return words.join(' ').replace(GAP_IN_CJK, '$1');
}

/**
 * All that a search looks at: the name's words on the first line and the rest on the second, with a space on
 * both sides of every word. The server stores it and sends it to phones, so neither folds while searching.
 */
export function contactSearchText({ name, company, email, phones }: SearchableContact): string {
  const rest = [
    ...searchWords(company ?? ''),
    ...searchWords(email ?? ''),
    ...phones.flatMap((phone) => [...new Set([phone, phoneMatchKey(phone)]), nationalDigits(phone)]),
  ];
  return ` ${closeGaps(searchWords(name))} \n ${closeGaps(rest.filter(Boolean))} `;
}

export function nameLine(searchText: string): string {
  return searchText.slice(0, searchText.indexOf('\n'));
}

/** An international number is also looked for as the duplicate check would see it. */
function spellings(word: string): string[] {
  const international = word.replace(EXIT_CODE, '+');
  if (!international.startsWith('+')) return [word];
  const reading = readPhone(international, '');
  return [...new Set([word, international, reading.ok ? phoneMatchKey(reading.e164) : word])];
}

/** Null for a blank query, which lists everyone. */
export function contactQuery(query: string): ContactQuery | null {
  const found = searchWords(query);
  // Punctuation alone is looked for as it is, rather than finding everybody.
  const words = found.length > 0 ? found : foldText(query).split(SPACES).filter(Boolean);
  if (words.length === 0) return null;
  const terms = [...new Set(words)].map(spellings);
  const test = (within: SearchTest['within'], before: string, after: string): SearchTest => ({
    within,
    terms: terms.map((term) => term.map((spelling) => before + spelling + after)),
  });
  const telling = words.some((word) => word.length >= TELLING_CHARS);
  return {
    match: test('all', '', ''),
    ranks: [
      { within: 'start', terms: [[` ${closeGaps(words)}`]] },
      test('name', ' ', ''),
      ...(telling ? [test('all', ' ', ' ')] : []),
      test('name', '', ''),
      ...(telling ? [test('all', ' ', '')] : []),
    ],
  };
}

export function passes(searchText: string, { within, terms }: SearchTest): boolean {
  const text = within === 'name' ? nameLine(searchText) : searchText;
  return terms.every((term) =>
    term.some((spelling) => (within === 'start' ? text.startsWith(spelling) : text.includes(spelling))),
  );
}

/** Lower is better; null where the contact is not found. */
export function contactRank(searchText: string, { match, ranks }: ContactQuery): number | null {
  if (!passes(searchText, match)) return null;
  const rank = ranks.findIndex((test) => passes(searchText, test));
  return rank === -1 ? ranks.length : rank;
}
