import { dialledCountries, type CountryNames } from '@staff-messaging/contract/countries';

function namer(locale: string): Intl.DisplayNames {
  try {
    return new Intl.DisplayNames([locale.replaceAll('_', '-'), 'en'], { type: 'region' });
  } catch {
    // Intl is stricter about a tag's shape than `languageTag` is.
    return new Intl.DisplayNames('en', { type: 'region' });
  }
}

/** Every country that has a dialling code, named in `locale`, or in English where that is not known. */
export function countryNamesIn(locale: string): CountryNames {
  const names = namer(locale);
  return Object.fromEntries(dialledCountries.map((code) => [code, names.of(code) ?? code]));
}
