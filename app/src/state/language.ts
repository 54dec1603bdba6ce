import { closestLocale, type Locale } from '@staff-messaging/contract/locales';
import { reloadAppAsync } from 'expo';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '../i18n';
import { loadCatalogue } from '../i18n/catalogue';
import type { KeyValueStore } from '../lib/device';
import { takingTurns } from '../lib/in-turn';
import { atEnd, bestEffort } from '../lib/lifetime';
import { readStored } from '../lib/stored-json';
import { deviceLocale } from '../native/device-locale';
import { declareLanguage, needsRestart } from '../native/screen-language';
import { callsOf } from './calls/calls';
import { OUTBOX_TOPIC } from './outbox-queue';
import type { UserSession } from './sessions';
import { voiceOf } from './voice/voice';

const KEY = 'language';

interface LanguageRecord {
  /** Null follows the device. */
  choice: Locale | null;
  /** What this device last saved on an account. Saving only changes keeps two devices from undoing each other. */
  saved: { userId: string; locale: Locale } | null;
  /** If the direction is still wrong after a restart for this language, another would not help. */
  restartedFor: Locale | null;
}

export interface Language {
  store: StoreApi<LanguageRecord>;
  /** Shows the stored language, or the device's. */
  restore(): Promise<void>;
  /** False if nothing changed, because the restart would have ended a call. */
  choose(choice: Locale | null): Promise<boolean>;
  /** Keeps the account's language in step, until the function returned is called. */
  follow(session: UserSession): () => void;
}

/** Resolves when nothing that the person wrote or recorded is held only in memory. */
async function putAway(session: UserSession): Promise<void> {
  await voiceOf(session).silence();
  await session.device.tabs.exclusively(OUTBOX_TOPIC, async () => undefined);
  await session.drafts.flush();
}

async function load(locale: Locale): Promise<void> {
  if (!i18n.hasResourceBundle(locale, 'translation')) await loadCatalogue(locale);
}

export function createLanguage(storage: KeyValueStore): Language {
  const store = createStore<LanguageRecord>(() => ({ choice: null, saved: null, restartedFor: null }));
  const inTurn = takingTurns();
  const savingInTurn = takingTurns();
  const wanted = (): Locale => store.getState().choice ?? deviceLocale();
  let signedIn: UserSession | null = null;

  async function keep(change: Partial<LanguageRecord>): Promise<void> {
    await storage.set(KEY, JSON.stringify({ ...store.getState(), ...change }));
    store.setState(change);
  }

  async function show(locale: Locale): Promise<void> {
    declareLanguage(locale);
    await i18n.changeLanguage(locale);
    const { restartedFor } = store.getState();
    if (!needsRestart(locale)) return restartedFor ? keep({ restartedFor: null }) : undefined;
    if (restartedFor === locale) return;
    await keep({ restartedFor: locale });
    await reloadAppAsync('The layout changed direction');
  }

  /** Whatever can fail comes first, so that a failure changes nothing. */
  function change(choice: Locale | null): Promise<boolean> {
    return inTurn(async () => {
      const locale = choice ?? deviceLocale();
      await load(locale);
      if (signedIn && needsRestart(locale)) {
        if (callsOf(signedIn).store.getState().held) return false;
        await putAway(signedIn);
      }
      await keep({ choice, restartedFor: null });
      await show(locale);
      return true;
    });
  }

  function saveOn(session: UserSession): Promise<void> {
    return savingInTurn(async () => {
      const { userId, user } = session;
      const { choice, saved } = store.getState();
      // Someone new to this device brings their language, unless one was just picked. Accounts start in English.
      const own = closestLocale(user.getState().locale);
      const justPicked = choice !== null && choice !== saved?.locale;
      const brought = saved?.userId !== userId && !justPicked && own !== 'en' && own !== wanted();
      if (brought && !(await change(own))) return;
      const locale = wanted();
      if (saved?.userId === userId && saved.locale === locale) return;
      if (user.getState().locale !== locale) await session.changeProfile({ locale });
      const workspace = session.workspaces.store.getState().current;
      if (workspace) bestEffort(session.push.register(workspace.workspaceId));
      await inTurn(() => keep({ saved: { userId, locale } }));
    });
  }

  return {
    store,
    restore: () =>
      inTurn(async () => {
        store.setState((await readStored<LanguageRecord>(storage, KEY)) ?? {});
        await load(wanted());
        await show(wanted());
      }),
    async choose(choice) {
      const changed = await change(choice);
      if (signedIn) bestEffort(saveOn(signedIn));
      return changed;
    },
    follow(session) {
      signedIn = session;
      const save = (): void => bestEffort(saveOn(session));
      save();
      return atEnd(session.signal, session.live.onSync(save), () => {
        if (signedIn === session) signedIn = null;
      });
    },
  };
}
