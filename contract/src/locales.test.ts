import { expect, test } from 'vitest';
import { closestLocale, locales } from './locales';

test('each of the 46 locales matches itself', () => {
  expect(locales).toHaveLength(46);
  expect(locales.map((locale) => closestLocale(locale))).toEqual(locales);
});

test.each(
  Object.entries({
    'pt-AO': 'pt-PT',
    pt: 'pt-BR',
    'zh-TW': 'zh-Hant',
    zh_HK: 'zh-Hant',
    'zh-Hans-HK': 'zh-Hans',
    'zh-SG': 'zh-Hans',
    no: 'nb',
    'iw-IL': 'he',
    in: 'id',
    'tl-PH': 'fil',
    'sr-Latn-RS': 'sr',
    'es-419': 'es',
    'DE-at': 'de',
    constructor: 'en',
    '': 'en',
  }),
)('%s finds %s', (tag, locale) => expect(closestLocale(tag)).toBe(locale));

test('the first language that is known wins', () => {
  expect(closestLocale('gsw-CH', 'fr-CH', 'en')).toBe('fr');
});
