import { readFileSync } from 'node:fs';

/** By dotted key, with each plural form as a key of its own. */
export type Texts = Record<string, string>;
type Tree = { [name: string]: string | Tree };

const PLURAL = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const COUNT = /^\{\{count\b/;

function flatten(tree: Tree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

export function readTexts(folder: string, locale: string): Texts {
  return Object.fromEntries(flatten(JSON.parse(readFileSync(`${folder}/${locale}.json`, 'utf8')) as Tree));
}

/** A plural's key without its form. `too_many` is no plural, since there is no `too_other`. */
function stemOf(key: string, english: Texts): string {
  const stem = key.replace(PLURAL, '');
  return `${stem}_other` in english ? stem : key;
}

/** The English text for each key that this language needs. */
function expectedIn(locale: string, english: Texts): Texts {
  const forms = new Intl.PluralRules(locale).resolvedOptions().pluralCategories;
  const entries = Object.entries(english).flatMap(([key, text]) => {
    const stem = stemOf(key, english);
    if (stem === key) return [[key, text]];
    return forms.map((form) => [`${stem}_${form}`, english[`${stem}_other`] ?? text]);
  });
  return Object.fromEntries(entries) as Texts;
}

/** A form that stands for a single number, such as Arabic's dual, may say it in words. */
function standsForOneNumber(locale: string, key: string): boolean {
  const rules = new Intl.PluralRules(locale);
  const numbers = Array.from({ length: 200 }, (_, number) => number);
  return numbers.filter((number) => key.endsWith(`_${rules.select(number)}`)).length === 1;
}

function keepsPlaceholders(locale: string, key: string, text: string, original: string): boolean {
  const used: string[] = text.match(PLACEHOLDER) ?? [];
  const given: string[] = original.match(PLACEHOLDER) ?? [];
  const accountedFor = (one: string): boolean =>
    used.includes(one) || (COUNT.test(one) && standsForOneNumber(locale, key));
  return used.every((one) => given.includes(one)) && given.every(accountedFor);
}

export function missingKeys(locale: string, texts: Texts, english: Texts): string[] {
  return Object.keys(expectedIn(locale, english)).filter((key) => !texts[key]?.trim());
}

/** What is wrong with the texts that are there. */
export function faultsOf(locale: string, texts: Texts, english: Texts): string[] {
  const expected = expectedIn(locale, english);
  const faults = Object.entries(texts).flatMap(([key, text]) => {
    const original = expected[key];
    if (original === undefined) return [`${key}: no such key`];
    return keepsPlaceholders(locale, key, text, original) ? [] : [`${key}: changed placeholders`];
  });
  // Single words such as "Video" are rightly the same in many languages.
  const phrases = Object.keys(texts).filter((key) => /[a-z]{2} [a-z]{2}/.test(expected[key] ?? ''));
  const untranslated = phrases.filter((key) => texts[key] === expected[key]);
  if (locale !== 'en' && untranslated.length > phrases.length / 5) faults.push('too much is still English');
  return faults;
}

/** A key is used if it is written out, or if a template could make it from a word that the source holds. */
export function unusedKeys(english: Texts, source: string): string[] {
  const quoted = new Set(Array.from(source.matchAll(/['"]([\w.]+)['"]/g), ([, text]) => text));
  const fields = new Set(Array.from(source.matchAll(/(\w+):/g), ([, name]) => name));
  const templates = Array.from(
    source.matchAll(/`((?:\w+\.)+\w*)\$\{[^`]*?\}([\w.]*)`/g),
    ([, start, end]) => ({
      start: start ?? '',
      end: end ?? '',
    }),
  );
  const canBeMade = (key: string): boolean =>
    templates.some(({ start, end }) => {
      const word = key.slice(start.length, key.length - end.length);
      const known = quoted.has(word) || fields.has(word);
      return key.startsWith(start) && key.endsWith(end) && !word.includes('.') && known;
    });
  const keys = new Set(Object.keys(english).map((key) => stemOf(key, english)));
  return [...keys].filter((key) => !quoted.has(key) && !canBeMade(key));
}
