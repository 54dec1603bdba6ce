import type { TextEncoding } from '@staff-messaging/contract/contact-import';

/** Languages that use each encoding, in their own words, which need no translation. */
export const encodingSamples: Partial<Record<TextEncoding, string>> = {
  'windows-1252': 'Deutsch, Español, Français, Português',
  'windows-1250': 'Čeština, Magyar, Polski',
  'windows-1251': 'Русский, Українська',
  'windows-1253': 'Ελληνικά',
  'windows-1254': 'Türkçe',
  'windows-1255': 'עברית',
  'windows-1256': 'العربية',
  'windows-1257': 'Eesti, Latviešu, Lietuvių',
  'windows-874': 'ไทย',
  shift_jis: '日本語',
  gb18030: '简体中文',
  big5: '繁體中文',
  'euc-kr': '한국어',
};
