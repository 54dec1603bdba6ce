const BEYOND_ASCII = /[\u0080-\uffff]/;

/** Replaced before decomposing, which would turn the acute accent typed as an apostrophe into a space. */
const APOSTROPHES = /[`\u00b4\u02b9\u02bb-\u02bf\u055a\u05f3\u2018\u2019\u201b\u2032\uff07\uff40]/g;

/**
 * Marks that people leave out when they type: accents, Hebrew points and Arabic vowel signs. The marks of
 * Indic scripts, Thai and kana spell different words, so they stay, and so does the breve of Cyrillic й.
 */
const OPTIONAL_MARKS =
  // eslint-disable-next-line no-misleading-character-class -- lone marks are exactly what it looks for
  /(\u0438\u0306)|[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06dc\u06df-\u06e4\u1ab0-\u1aff\u1dc0-\u1dff\ufe00-\ufe0f]/g;

/** Soft hyphen, Arabic stretching, joiners and direction marks, which pasted text brings along unseen. */
const INVISIBLES = /[\u00ad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Letters with no decomposition, final forms, and Arabic letters that differ by keyboard. */
// prettier-ignore
const PLAIN_FORMS: Readonly<Record<string, string>> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ð: 'd', đ: 'd', ɖ: 'd', ɗ: 'd', ɓ: 'b', ƙ: 'k', ħ: 'h', ı: 'i',
  ł: 'l', ŋ: 'n', ø: 'o', ɔ: 'o', ŧ: 't', ə: 'e', ɛ: 'e', ς: 'σ',
  '\u0671': '\u0627', '\u0629': '\u0647', '\u06c1': '\u0647', '\u06d5': '\u0647',
  '\u0649': '\u064a', '\u06cc': '\u064a', '\u06a9': '\u0643',
  '\u05da': '\u05db', '\u05dd': '\u05de', '\u05df': '\u05e0', '\u05e3': '\u05e4', '\u05e5': '\u05e6',
  // Decomposing splits the Thai and Lao vowel "am" in two, and composing does not put it back.
  '\u0e4d\u0e32': '\u0e33', '\u0ecd\u0eb2': '\u0eb3',
};
const HAS_PLAIN_FORM = new RegExp(Object.keys(PLAIN_FORMS).join('|'), 'g');

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Unicode's own bound for safe text. The half-width sound marks of kana decompose into marks too. */
const PILED_MARKS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;

/** Normalising sorts each run of marks, in a time that grows with its square, so a run is cut first. */
export function normalized(text: string, form: 'NFC' | 'NFKC' | 'NFKD'): string {
  return text.replace(PILED_MARKS, '$1').normalize(form);
}

const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode lays out every script's digits as an unbroken run from zero to nine. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

/**
 * The form in which text is compared: blind to letter case, accents, optional vowel marks, character width,
 * the script of digits and the kind of apostrophe or kana. Spaces and other punctuation stay.
 */
export function foldText(text: string): string {
  const even = text.replace(APOSTROPHES, "'");
  if (!BEYOND_ASCII.test(even)) return even.toLowerCase();
  const plain = normalized(even, 'NFKD')
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .replace(INVISIBLES, '')
    .replace(OPTIONAL_MARKS, '$1')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(OTHER_DIGITS, asciiDigit);
  return normalized(plain, 'NFC');
}
