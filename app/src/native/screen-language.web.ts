import type { Locale } from '@staff-messaging/contract/locales';

export function needsRestart(): boolean {
  return false;
}

/** Screen readers choose a voice by it, and the browser the right forms of Chinese and Japanese characters. */
export function declareLanguage(locale: Locale): void {
  document.documentElement.lang = locale;
}
