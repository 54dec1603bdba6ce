import type { Locale } from '@staff-messaging/contract/locales';
import { i18n } from '.';

declare const require: {
  context(folder: string, deep: boolean, names: RegExp, mode: 'lazy'): (name: string) => Promise<object>;
};

/** Metro makes a file of each, so a browser downloads only the one that it shows. */
const catalogues = require.context('.', false, /^\.\/(?!en\.).+\.json$/, 'lazy');

export async function loadCatalogue(locale: Locale): Promise<void> {
  i18n.addResourceBundle(locale, 'translation', await catalogues(`./${locale}.json`));
}
