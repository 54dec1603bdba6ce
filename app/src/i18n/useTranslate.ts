import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { i18n } from '.';

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

const language = (): string => i18n.language;

/** `t` for the rows of a list. `useTranslation` copies the whole i18next instance for each component that it is in. */
export function useTranslate(): TFunction {
  useSyncExternalStore(onLanguageChange, language);
  return i18n.t;
}
