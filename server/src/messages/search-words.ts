import { foldText } from '@staff-messaging/contract/fold';

/** Scripts in which spaces don't mark where a word starts. */
const UNSPACED = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map((script) => `\\p{scx=${script}}`)
  .join('');
const SPELLING = '[\\p{L}\\p{M}\\p{N}]';

/** An unspaced run (captured), a word, or an emoji. No token holds a quote or a backslash, so none needs escaping. */
const TOKENS = new RegExp(
  `((?:(?=[${UNSPACED}])${SPELLING})+)|(?:(?![${UNSPACED}])${SPELLING})+|\\p{Extended_Pictographic}`,
  'gu',
);

/** PostgreSQL refuses a lexeme of 2 KB, and nobody types this much of one word. */
const WORD_CHARS = 48;

/** Each character with the next; the last stands alone, so that every character starts a token. */
function bigrams(run: string): string[] {
  return Array.from(run).map((character, at, all) => character + (all[at + 1] ?? ''));
}

function cut(word: string): string {
  return word.length > WORD_CHARS ? Array.from(word).slice(0, WORD_CHARS).join('') : word;
}

/** A message's text as a `tsvector` literal. PostgreSQL's own parser is not used: it depends on the locale. */
export function searchVector(text: string): string {
  const lexemes = new Set<string>();
  for (const [token, run] of foldText(text).matchAll(TOKENS)) {
    for (const lexeme of run ? bigrams(run) : [cut(token)]) lexemes.add(`'${lexeme}'`);
  }
  return [...lexemes].join(' ');
}

/** A `tsquery` literal for messages with a word that starts with each word typed; null if none was. */
export function searchQuery(typed: string): string | null {
  const terms = new Set<string>();
  for (const [token, run] of foldText(typed).matchAll(TOKENS)) {
    const pairs = run ? bigrams(run).slice(0, -1) : [];
    if (pairs.length === 0) terms.add(`'${cut(token)}':*`);
    for (const pair of pairs) terms.add(`'${pair}'`);
  }
  return terms.size > 0 ? [...terms].join(' & ') : null;
}
