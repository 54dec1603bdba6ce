import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore, Tabs } from '../lib/device';
import { atEnd, bestEffort } from '../lib/lifetime';
import { readAllStored, readStored } from '../lib/stored-json';
import type { OutboxItem } from './outbox-item';

const PREFIX = 'outbox/';
export const OUTBOX_TOPIC = 'outbox';

/** The outbox's items, one storage key each. The disk is changed first, and the store mirrors it. */
export interface OutboxQueue {
  /** Oldest first. */
  store: StoreApi<OutboxItem[]>;
  add(item: Omit<OutboxItem, 'position'>): Promise<void>;
  /** Does nothing to an item that has gone. */
  change(clientId: string, fields: Partial<OutboxItem>): Promise<void>;
  remove(clientId: string): Promise<void>;
  /** Takes in what other tabs did. */
  reload(): Promise<void>;
}

export async function loadOutboxQueue(
  storage: KeyValueStore,
  tabs: Tabs,
  signal: AbortSignal,
): Promise<OutboxQueue> {
  const store = createStore<OutboxItem[]>(() => []);
  const show = (items: OutboxItem[]): void =>
    store.setState(
      items.sort((one, other) => one.position - other.position),
      true,
    );
  const without = (clientId: string): OutboxItem[] =>
    store.getState().filter((item) => item.clientId !== clientId);

  async function write(item: OutboxItem): Promise<void> {
    await storage.set(PREFIX + item.clientId, JSON.stringify(item));
    show([...without(item.clientId), item]);
  }

  async function edit(work: () => Promise<void>): Promise<void> {
    await tabs.exclusively(OUTBOX_TOPIC, work);
    tabs.announce(OUTBOX_TOPIC);
  }

  function reload(): Promise<void> {
    return tabs.exclusively(OUTBOX_TOPIC, async () => {
      const stored = await readAllStored<OutboxItem>(storage, PREFIX);
      const shown = new Map(store.getState().map((item) => [item.clientId, item]));
      const items = stored.map((item) => replaceEqualDeep(shown.get(item.clientId), item));
      if (items.length !== shown.size || items.some((item) => item !== shown.get(item.clientId))) show(items);
    });
  }

  await reload();
  atEnd(
    signal,
    tabs.onAnnounce(OUTBOX_TOPIC, () => bestEffort(reload())),
  );

  return {
    store,
    reload,
    add: (item) => edit(() => write({ ...item, position: (store.getState().at(-1)?.position ?? 0) + 1 })),
    change: (clientId, fields) =>
      edit(async () => {
        const item = await readStored<OutboxItem>(storage, PREFIX + clientId);
        if (item) await write({ ...item, ...fields });
      }),
    remove: (clientId) =>
      edit(async () => {
        await storage.remove([PREFIX + clientId]);
        show(without(clientId));
      }),
  };
}
