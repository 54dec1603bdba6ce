import { runsRightToLeft, type Locale } from '@staff-messaging/contract/locales';
import { I18nManager } from 'react-native';

export function needsRestart(locale: Locale): boolean {
  return I18nManager.isRTL !== runsRightToLeft(locale);
}

/** A phone remembers this, and lays out by it from the next start. */
export function declareLanguage(locale: Locale): void {
  I18nManager.allowRTL(runsRightToLeft(locale));
  I18nManager.forceRTL(runsRightToLeft(locale));
}
