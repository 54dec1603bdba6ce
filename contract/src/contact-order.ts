import { nameLine } from './contact-search';

/** The section of names that begin with a digit or a symbol, which comes last. */
const OTHER_SECTION = '#';

const LETTERED = '1';
const UNLETTERED = '2';
const STARTS_WITH_LETTER = /^\p{L}/u;
/** Thai and Lao write these vowels before the consonant that a dictionary files the word under. */
const LEADING_VOWEL = /^([\u0e40-\u0e44\u0ec0-\u0ec4])(\S)/;

/** A to Z is this key by code point (`COLLATE "C"`), then the id. */
export function contactSortKey(searchText: string): string {
  const name = nameLine(searchText).trim().replace(LEADING_VOWEL, '$2$1');
  return (STARTS_WITH_LETTER.test(name) ? LETTERED : UNLETTERED) + name;
}

/** Each section's first code point, in order, and its heading, for scripts not filed letter by letter. */
// prettier-ignore
const GROUPS: readonly (readonly [first: string, heading: string | null])[] = [
  ['ぁ', 'あ'], ['か', 'か'], ['さ', 'さ'], ['た', 'た'], ['な', 'な'],
  ['は', 'は'], ['ま', 'ま'], ['ゃ', 'や'], ['ら', 'ら'], ['ゎ', 'わ'],
  // A Chinese character's reading depends on the language, which a name does not state.
  ['\u3400', '漢'], ['\ua000', null],
  ['가', 'ㄱ'], ['나', 'ㄴ'], ['다', 'ㄷ'], ['라', 'ㄹ'], ['마', 'ㅁ'], ['바', 'ㅂ'], ['사', 'ㅅ'],
  ['아', 'ㅇ'], ['자', 'ㅈ'], ['차', 'ㅊ'], ['카', 'ㅋ'], ['타', 'ㅌ'], ['파', 'ㅍ'], ['하', 'ㅎ'],
  ['\ud7a4', null],
];
const GEORGIAN = /[\u10d0-\u10ff]/;

/** The heading that a sort key is listed under. Keys of one section are next to each other in A to Z. */
export function contactSection(sortKey: string): string {
  if (sortKey.startsWith(UNLETTERED)) return OTHER_SECTION;
  const letter = String.fromCodePoint(sortKey.codePointAt(LETTERED.length) ?? 0);
  const group = GROUPS.filter(([first]) => first <= letter).pop()?.[1];
  // Unicode gives Georgian capitals, but Georgians do not begin names with them.
  return group ?? (GEORGIAN.test(letter) ? letter : letter.toUpperCase());
}
