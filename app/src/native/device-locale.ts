import { closestLocale, type Locale } from '@staff-messaging/contract/locales';
import { getLocales } from 'expo-localization';

export function deviceLocale(): Locale {
  return closestLocale(...getLocales().map(({ languageTag }) => languageTag));
}
