import type { SyncRow } from '@staff-messaging/contract/contact-sync';
import { entryFromRow, rowFromEntry, type BookEntry } from '../../lib/contacts/book-entry';
import type { KeyValueStore } from '../../lib/device';

/** Android reads at most about 2 MB under one key, and a change should rewrite little. */
const SHARD_COUNT = 64;
const SHARDS_PER_READ = 4;
const SHARDS = Array.from({ length: SHARD_COUNT }, (_, shard) => shard);
const CURSOR_KEY = 'book/1/cursor';

const shardKey = (shard: number): string => `book/1/shard/${shard}`;
const shardOf = (id: string): number => parseInt(id.slice(-2), 16) % SHARD_COUNT;

export interface StoredBook {
  cursor: string;
  entries: readonly BookEntry[];
}

export interface BookStorage {
  /** Null when there is no whole book to read; the server then sends it again. */
  read(): Promise<StoredBook | null>;
  write(book: StoredBook, changedIds: Iterable<string>): Promise<void>;
}

function inBatches(shards: readonly number[]): number[][] {
  const batches: number[][] = [];
  for (let from = 0; from < shards.length; from += SHARDS_PER_READ)
    batches.push(shards.slice(from, from + SHARDS_PER_READ));
  return batches;
}

/**
 * The cursor is written last. If the app is killed before that, the shards are ahead of it and the same changes
 * are fetched again. Reads and writes go a few shards at a time, so that taps are answered in between.
 */
export function createBookStorage(store: KeyValueStore): BookStorage {
  /** What this storage last read or wrote. Any other stored cursor means that the shards can't be built on. */
  let knownCursor: string | null = null;

  async function readShards(): Promise<BookEntry[]> {
    const entries: BookEntry[] = [];
    for (const batch of inBatches(SHARDS))
      for (const text of await store.getMany(batch.map(shardKey)))
        for (const row of JSON.parse(text ?? '') as SyncRow[]) entries.push(entryFromRow(row));
    return entries;
  }

  return {
    async read() {
      try {
        const cursor = await store.get(CURSOR_KEY);
        if (cursor === null) return null;
        const entries = await readShards();
        knownCursor = cursor;
        return { cursor, entries };
      } catch {
        return null;
      }
    },

    async write({ cursor, entries }, changedIds) {
      const storedCursor = await store.get(CURSOR_KEY);
      const buildsOnStored = storedCursor !== null && storedCursor === knownCursor;
      const shards = buildsOnStored ? new Set(Array.from(changedIds, shardOf)) : new Set(SHARDS);
      if (shards.size === 0 && cursor === storedCursor) return;
      knownCursor = null;
      if (!buildsOnStored) await store.remove([CURSOR_KEY]);

      const rows = new Map([...shards].map((shard): [number, SyncRow[]] => [shard, []]));
      for (const entry of entries) rows.get(shardOf(entry.id))?.push(rowFromEntry(entry));
      for (const batch of inBatches([...shards]))
        await store.setMany(batch.map((shard) => [shardKey(shard), JSON.stringify(rows.get(shard))]));
      await store.set(CURSOR_KEY, cursor);
      knownCursor = cursor;
    },
  };
}
