import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../lib/device';

// IndexedDB, because AsyncStorage is localStorage in a browser, which is too small for the contact book.
const table = createStore('staff-messaging', 'values');

export const keyValue: KeyValueStore = {
  get: async (key) => (await get<string>(key, table)) ?? null,
  getMany: async (wanted) => (await getMany<string | undefined>(wanted, table)).map((value) => value ?? null),
  set: (key, value) => set(key, value, table),
  setMany: (entries) => setMany(entries, table),
  remove: (unwanted) => delMany(unwanted, table),
  keys: async (prefix) => (await keys<string>(table)).filter((key) => key.startsWith(prefix)),
};
