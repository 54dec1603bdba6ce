import type { Locale } from '@staff-messaging/contract/locales';
import { inflateSync, strFromU8, strToU8 } from 'fflate';
import { i18n } from '.';

/** Made by plugins/catalogues.js whenever Metro or Jest starts. */
interface Pack {
  keys: string;
  texts: Record<Locale, string>;
}

function unpack(packed: string): string[] {
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(packed), true)))) as string[];
}

export async function loadCatalogue(locale: Locale): Promise<void> {
  const pack: Pack = require('../../.cache/catalogue-pack.json');
  const texts = unpack(pack.texts[locale]);
  const entries = unpack(pack.keys).map((key, place) => [key, texts[place]]);
  i18n.addResources(locale, 'translation', Object.fromEntries(entries));
}
