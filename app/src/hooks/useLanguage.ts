import type { Locale } from '@staff-messaging/contract/locales';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useUserSession } from '../auth/contexts';
import { bestEffort } from '../lib/lifetime';
import { deviceLocale } from '../native/device-locale';
import { keyValue } from '../native/key-value';
import { needsRestart } from '../native/screen-language';
import { createLanguage, type Language } from '../state/language';

const language = createLanguage(keyValue);

/** False until the language is known, so that English never flashes. */
export function useStoredLanguage(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => bestEffort(language.restore().finally(() => setReady(true))), []);
  return ready;
}

export function useLanguageOnAccount(): void {
  const session = useUserSession();
  useEffect(() => language.follow(session), [session]);
}

interface LanguageChoice extends Pick<Language, 'choose'> {
  /** Null follows the device. */
  choice: Locale | null;
  onDevice: Locale;
  needsRestart(locale: Locale): boolean;
}

export function useLanguageChoice(): LanguageChoice {
  const choice = useStore(language.store, (record) => record.choice);
  return { choice, onDevice: deviceLocale(), choose: language.choose, needsRestart };
}
