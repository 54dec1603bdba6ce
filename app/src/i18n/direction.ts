import { runsRightToLeft } from '@staff-messaging/contract/locales';
import { I18nManager, Platform } from 'react-native';
import { i18n } from '.';

export type Direction = 'ltr' | 'rtl';

/** A phone lays out by `I18nManager`, which changes only on a restart; a browser follows the language at once. */
export function layoutDirection(): Direction {
  const mirrored = Platform.OS === 'web' ? runsRightToLeft(i18n.language) : I18nManager.isRTL;
  return mirrored ? 'rtl' : 'ltr';
}

export function isRightToLeft(): boolean {
  return layoutDirection() === 'rtl';
}

const FIRST_LETTER = /\p{L}/u;
/** Hebrew through Arabic Extended, then their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The direction of something a person wrote, by its first letter; the layout's own where it has none. */
export function textDirection(text: string): Direction {
  const letter = FIRST_LETTER.exec(text)?.[0];
  if (letter === undefined) return layoutDirection();
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
}

/** Keeps a phone number or a code in its own order inside a right-to-left sentence. */
export function keepLeftToRight(text: string): string {
  return isRightToLeft() ? `\u2066${text}\u2069` : text;
}
