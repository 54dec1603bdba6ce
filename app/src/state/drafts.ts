import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, LocalFile } from '../lib/device';
import { takingTurns } from '../lib/in-turn';
import { atEnd, bestEffort } from '../lib/lifetime';
import { readAllStored } from '../lib/stored-json';
import type { Partition } from './partitions';

const PREFIX = 'draft/';
const TOPIC = 'drafts';

export type DraftKind = 'text' | 'voice';

export interface DraftFields {
  workspaceId: string;
  conversationId: string;
  kind: DraftKind;
  body?: string;
  files?: LocalFile[];
  durationMs?: number;
  waveform?: number[];
  /** Whatever else the draft's own engine needs, as JSON. */
  details?: unknown;
}

export interface Draft extends DraftFields {
  /** Stays the same through every edit, until the draft is sent or discarded. */
  id: string;
  savedAt: string;
}

export interface Drafts {
  /** By `draftKey`. */
  store: StoreApi<Record<string, Draft>>;
  get(conversationId: string, kind: DraftKind): Draft | undefined;
  /** Shows at once, and resolves when it is on disk. `formerId` is for one that comes back from the outbox. */
  save(fields: DraftFields, formerId?: string | null): Promise<void>;
  /** Resolves when every draft is on disk. */
  flush(): Promise<void>;
  /** Deletes its files too. */
  discard(conversationId: string, kind: DraftKind): Promise<void>;
  /**
   * Hides the draft at once, but removes it from disk only when `keep` has stored it elsewhere, and
   * brings it back if that fails. Its files are left alone.
   */
  handOver(draft: Draft, keep: () => Promise<void>): Promise<void>;
}

export const draftKey = (conversationId: string, kind: DraftKind): string => `${conversationId}/${kind}`;

export async function loadDrafts(
  { storage, files }: Partition,
  { newId, tabs }: Device,
  signal: AbortSignal,
): Promise<Drafts> {
  async function read(): Promise<Record<string, Draft>> {
    const drafts = await readAllStored<Draft>(storage, PREFIX);
    return Object.fromEntries(drafts.map((draft) => [draftKey(draft.conversationId, draft.kind), draft]));
  }

  const first = await read();
  const store = createStore(() => first);
  const written = new Map<string, Draft | undefined>(Object.entries(store.getState()));
  const handingOver = new Set<string>();
  const inTurn = takingTurns();

  const get: Drafts['get'] = (conversationId, kind) => store.getState()[draftKey(conversationId, kind)];

  function hide(key: string): void {
    store.setState((all) => Object.fromEntries(Object.entries(all).filter(([other]) => other !== key)), true);
  }

  /** Writes only the newest value, so that fast typing on a slow disk builds no queue. */
  async function write(key: string): Promise<void> {
    const draft = store.getState()[key];
    if (written.get(key) === draft || handingOver.has(key)) return;
    await (draft ? storage.set(PREFIX + key, JSON.stringify(draft)) : storage.remove([PREFIX + key]));
    written.set(key, draft);
    tabs.announce(TOPIC);
  }

  /** Otherwise a tab could record over another's draft, or delete the files of one that has been sent. */
  async function followOtherTabs(): Promise<void> {
    const stored = await read();
    for (const key of new Set([...written.keys(), ...Object.keys(stored)])) {
      const [shown, draft] = [store.getState()[key], stored[key]];
      const changedHere = written.get(key) !== shown || handingOver.has(key);
      if (changedHere || JSON.stringify(draft) === JSON.stringify(shown)) continue;
      written.set(key, draft);
      if (draft) store.setState({ [key]: draft });
      else hide(key);
    }
  }
  atEnd(
    signal,
    tabs.onAnnounce(TOPIC, () => bestEffort(inTurn(followOtherTabs))),
  );

  return {
    store,
    get,
    save(fields, formerId) {
      const key = draftKey(fields.conversationId, fields.kind);
      const id = store.getState()[key]?.id ?? formerId ?? newId();
      store.setState({ [key]: { ...fields, id, savedAt: new Date().toISOString() } });
      return inTurn(() => write(key));
    },
    flush: () => inTurn(async () => void (await Promise.all(Object.keys(store.getState()).map(write)))),
    async discard(conversationId, kind) {
      const key = draftKey(conversationId, kind);
      const owned = get(conversationId, kind)?.files ?? [];
      hide(key);
      await inTurn(() => write(key));
      await Promise.all(owned.map(({ path }) => files.remove(path)));
    },
    async handOver(draft, keep) {
      const key = draftKey(draft.conversationId, draft.kind);
      handingOver.add(key);
      hide(key);
      try {
        await keep();
      } catch (error) {
        store.setState((all) => ({ [key]: all[key] ?? draft }));
        throw error;
      } finally {
        handingOver.delete(key);
        // Should this fail, the outbox item names the draft, and the next start removes it.
        await inTurn(() => write(key)).catch(() => undefined);
      }
    },
  };
}
