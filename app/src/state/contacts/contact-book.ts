import { phoneMatchKey } from '@staff-messaging/contract/phones';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getBookChanges } from '../../api/contacts/contacts';
import { failureCode } from '../../api/failure';
import { entryFromRow, withEntries, type BookEntry } from '../../lib/contacts/book-entry';
import { atEnd, bestEffort, createAlarm } from '../../lib/lifetime';
import { attached } from '../attached';
import type { WorkspaceSession } from '../workspace-session';
import { createBookStorage } from './book-storage';
import { refreshContactQueries } from './contact-queries';

export interface BookState {
  /** `opening` reads the phone's storage; `fetching` is the first download, when the phone holds no book yet. */
  phase: 'opening' | 'fetching' | 'ready';
  /** A to Z. A new array only when something in it changed. */
  entries: readonly BookEntry[];
  /** While a download of more than one page is under way. */
  progress: { done: number; total: number } | null;
  /** Why the last attempt to catch up failed. It is tried again by itself. */
  failure: unknown;
}

export interface ContactBook {
  store: StoreApi<BookState>;
  /** Resolves once the stored book, if there is one, can be read. */
  opened: Promise<void>;
  /** Fetches every change made before the call. It never rejects: see `failure`. */
  catchUp(): Promise<void>;
  entry(id: string): BookEntry | undefined;
  /** Whose number this is, in whichever form the carrier wrote it. */
  ownerOf(e164: string): BookEntry | undefined;
}

/** Pages fetched so far. They are shown and stored together, so the book is always one that the server had. */
interface Download {
  reset: boolean;
  /** Null for a contact that is gone. */
  changes: Map<string, BookEntry | null>;
  cursor: string | undefined;
}

const RETRY_MS = 5000;

const ownersOf = attached((entries: readonly BookEntry[]) => {
  const owners = new Map<string, BookEntry>();
  for (const entry of entries) for (const phone of entry.phones) owners.set(phoneMatchKey(phone), entry);
  return owners;
});

function createContactBook(workspace: WorkspaceSession): ContactBook {
  const { workspaceId, http, signal, session } = workspace;
  const storage = createBookStorage(workspace.cache);
  const store = createStore<BookState>(() => ({
    phase: 'opening',
    entries: [],
    progress: null,
    failure: null,
  }));
  const byId = new Map<string, BookEntry>();
  let download: Download = { reset: false, changes: new Map(), cursor: undefined };
  const retry = createAlarm(signal, () => void catchUp());

  /** Two tabs of a browser share the storage. */
  const exclusively = <Result>(work: () => Promise<Result>): Promise<Result> =>
    session.device.tabs.exclusively(`book/${workspaceId}`, work);

  async function open(): Promise<void> {
    const stored = await exclusively(() => storage.read());
    if (signal.aborted) return;
    for (const entry of stored?.entries ?? []) byId.set(entry.id, entry);
    download.cursor = stored?.cursor;
    store.setState({ phase: stored ? 'ready' : 'fetching', entries: withEntries([], stored?.entries ?? []) });
  }

  /** Returns the ids that really changed. A partner is sent their whole book each time, and it seldom has. */
  function apply({ reset, changes }: Download): Set<string> {
    if (reset) for (const id of byId.keys()) if (!changes.has(id)) changes.set(id, null);
    const changed = new Set<string>();
    const added: BookEntry[] = [];
    for (const [id, entry] of changes) {
      const held = byId.get(id);
      // After a restore from a backup, one `rev` can stand for two different rows.
      if (held?.rev === entry?.rev && JSON.stringify(held ?? null) === JSON.stringify(entry)) continue;
      changed.add(id);
      if (entry) {
        byId.set(id, entry);
        added.push(entry);
      } else byId.delete(id);
    }
    const held = store.getState().entries;
    const entries =
      changed.size === 0
        ? held
        : withEntries(
            held.filter(({ id }) => !changed.has(id)),
            added,
          );
    store.setState({ phase: 'ready', entries, progress: null, failure: null });
    return changed;
  }

  async function fetchChanges(): Promise<void> {
    for (;;) {
      const page = await getBookChanges(http, { workspaceId, cursor: download.cursor }, signal);
      if (signal.aborted) return;
      if (page.reset) download = { reset: true, changes: new Map(), cursor: undefined };
      for (const row of page.rows) download.changes.set(row[0], entryFromRow(row));
      for (const id of page.removedIds) download.changes.set(id, null);
      download.cursor = page.cursor;
      if (page.remaining === 0) {
        const changed = apply(download);
        download = { reset: false, changes: new Map(), cursor: page.cursor };
        bestEffort(refreshContactQueries(workspace.queryClient, changed, byId));
        const book = { cursor: page.cursor, entries: store.getState().entries };
        // On a full phone the book still works from memory, and the next write that succeeds stores all of it.
        return exclusively(() => storage.write(book, changed)).catch(() => undefined);
      }
      const done = download.changes.size;
      store.setState({ progress: { done, total: done + page.remaining }, failure: null });
    }
  }

  const opened = open();
  let running = opened;
  let waiting: Promise<void> | null = null;

  /** One fetch runs at a time, and everyone who asks meanwhile shares the next. */
  function catchUp(): Promise<void> {
    waiting ??= running.then(async () => {
      waiting = null;
      retry.clear();
      if (signal.aborted) return;
      await fetchChanges().catch((failure: unknown) => {
        if (signal.aborted) return;
        // Being offline has its own banner, and reconnecting catches up.
        if (failureCode(failure) !== 'offline') store.setState({ failure });
        if (session.connection.online.getState()) retry.set(RETRY_MS);
      });
    });
    running = waiting;
    return waiting;
  }

  workspace.on('contacts:changed', () => void catchUp());
  workspace.onSync(() => void catchUp());
  atEnd(signal, () => {
    byId.clear();
    store.setState({ phase: 'opening', entries: [], progress: null });
  });
  void catchUp();

  return {
    store,
    opened,
    catchUp,
    entry: (id) => byId.get(id),
    ownerOf: (e164) => ownersOf(store.getState().entries).get(phoneMatchKey(e164)),
  };
}

/** The workspace's book. Nothing is read or fetched until this is first called. */
export const contactBookOf = attached(createContactBook);
