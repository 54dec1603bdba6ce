import english from './en.json';
import { i18n } from '.';

function isKeyOf<Table extends object>(table: Table, key: string): key is keyof Table & string {
  return Object.hasOwn(table, key);
}

/** The sentence for an API error code, or for `offline`. A code with none of its own gets a general one. */
export function errorText(code: string): string {
  return i18n.t(`common.error.${isKeyOf(english.common.error, code) ? code : 'internal'}`);
}

/** The sentence to show under a field, for a code from `fieldCode` or from a reply's `fields`. */
export function fieldErrorText(code: string): string {
  if (isKeyOf(english.common.field, code)) return i18n.t(`common.field.${code}`);
  return isKeyOf(english.common.error, code) ? errorText(code) : i18n.t('common.field.invalid');
}
