import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  // React escapes what it draws.
  interpolation: { escapeValue: false },
  initAsync: false,
});
document.documentElement.dir = i18next.dir();

type CodeTable = 'error' | 'fieldError' | 'failure';

/** The sentence for a code that came from the server, if the catalogue has one. */
export function sentenceFor(table: CodeTable, code: string): string | undefined {
  return Object.hasOwn(english[table], code) ? i18next.t(`${table}.${code}` as 'error.internal') : undefined;
}

export function dateAndTime(instant: string): string {
  return new Date(instant).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'medium' });
}
