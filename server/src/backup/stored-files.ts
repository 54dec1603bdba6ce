import { createWriteStream } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { PgDialect } from 'drizzle-orm/pg-core';
import pLimit from 'p-limit';
import type pg from 'pg';
import { neverSent } from '../attachments/reach';
import { everyKey } from '../attachments/renditions';
import type { FileStore } from '../attachments/storage/file-store';
import { checksumOf, demandIntact, FILE_LIST } from './manifest';
import { inBatches } from './schema';

const AT_ONCE = 8;

/**
 * Copies the files that the snapshot's rows name. A file never changes once written, and a message is sent
 * only after its file is, so these are consistent with the rows. Gives the sent attachments that had no file.
 */
export async function saveFiles(
  client: pg.ClientBase,
  store: FileStore,
  folder: string,
): Promise<{ files: number; lostIds: string[] }> {
  const list = await open(join(folder, FILE_LIST), 'ax');
  const limit = pLimit(AT_ONCE);
  const lostIds: string[] = [];
  let files = 0;

  async function save(key: string): Promise<boolean> {
    const bytes = await store.read(key);
    if (!bytes) return false;
    const path = `files/${key}`;
    await pipeline(bytes, createWriteStream(join(folder, path), { flush: true }));
    await list.appendFile(`${await checksumOf(join(folder, path))}  ${path}\n`);
    files++;
    return true;
  }

  const isUnsent = new PgDialect().sqlToQuery(neverSent).sql;
  const query = `select a.id, a.storage_key as key, ${isUnsent} as unsent from attachments a`;
  try {
    for await (const batch of inBatches<{ id: string; key: string; unsent: boolean }>(client, query)) {
      await limit.map(batch, async ({ id, key, unsent }) => {
        const [found] = await Promise.all(everyKey(key).map(save));
        if (!found && !unsent) lostIds.push(id);
      });
    }
    await list.sync();
  } finally {
    await list.close();
  }
  return { files, lostIds };
}

/** A key is never used for two contents, so a file that the store already has is left as it is. */
export async function loadFiles(store: FileStore, folder: string): Promise<number> {
  const lines = (await readFile(join(folder, FILE_LIST), 'utf8')).split('\n').filter(Boolean);
  await pLimit(AT_ONCE).map(lines, async (line) => {
    const [sha256 = '', listed = ''] = line.split('  ');
    const key = basename(listed);
    await demandIntact(folder, `files/${key}`, sha256);
    if ((await store.size(key)) === null) await store.put(key, join(folder, 'files', key));
  });
  return lines.length;
}
