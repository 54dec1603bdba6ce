import 'intl-pluralrules';
import { runsRightToLeft } from '@staff-messaging/contract/locales';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** For code outside components, and for a long list's rows, where `useTranslation` costs too much to mount. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  load: 'currentOnly',
  returnEmptyString: false,
  // React renders values as text, so they need no HTML escaping. In a right-to-left sentence each is
  // isolated instead, so that a name or a phone number keeps its own order and does not set the sentence's.
  interpolation: {
    escape: (value) => (runsRightToLeft(i18n.language) ? `\u200f\u2068${value}\u2069` : value),
  },
});
