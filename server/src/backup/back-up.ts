import { existsSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp, rename, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type pg from 'pg';
import { sync } from '../attachments/storage/disk-store';
import type { FileStore } from '../attachments/storage/file-store';
import { storeOf } from '../attachments/workshop';
import type { Context } from '../context';
import { databaseFolder, filesFolder } from '../data-folder';
import { schemaVersion } from '../db/migrations';
import { openDatabase } from '../db/open';
import { copyEmbedded } from './embedded-copy';
import { checksumOf, FILE_LIST, MANIFEST, type Manifest, type TableEntry } from './manifest';
import { listTables } from './schema';
import { saveFiles } from './stored-files';
import { saveTable } from './table-rows';

type Parts = Pick<Context, 'settings' | 'log' | 'onClose'>;

export interface Saved {
  rows: number;
  files: number;
  /** Sent attachments whose file the store no longer had. */
  lostIds: string[];
}

async function saveSnapshot(client: pg.ClientBase, store: FileStore, folder: string): Promise<Saved> {
  await client.query('begin isolation level repeatable read read only');
  await client.query("set local datestyle = 'ISO'; set local idle_in_transaction_session_timeout = 0");
  const takenAt = new Date().toISOString();
  const version = await schemaVersion(client);
  if (version === 0) throw new Error('No server has used the database in DATABASE_URL.');
  const tables: TableEntry[] = [];
  for (const table of await listTables(client)) tables.push(await saveTable(client, table, folder));
  const { rows: sequences } = await client.query<Manifest['sequences'][number]>(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = 'public' and last_value is not null`,
  );
  const saved = await saveFiles(client, store, folder);
  await client.query('commit');

  const fileListSha256 = await checksumOf(join(folder, FILE_LIST));
  const manifest: Manifest = {
    format: 1,
    takenAt,
    schemaVersion: version,
    tables,
    sequences,
    fileListSha256,
  };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2), { flush: true });
  return { ...saved, rows: tables.reduce((sum, { rows }) => sum + rows, 0) };
}

/** Never stops or waits for a running server. The backup gets its name only once it is whole and on the disk. */
export async function backUp(parts: Parts, destination: string): Promise<Saved> {
  const { settings, log, onClose } = parts;
  const target = resolve(destination);
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new folder.`);
  const data = { path: resolve(settings.DATA_DIR), temporary: false };
  const embedded = settings.DATABASE_URL ? null : databaseFolder(data);
  if (embedded && !existsSync(embedded))
    throw new Error(`There is no database in ${data.path}. Use the server's own DATA_DIR or DATABASE_URL.`);

  await mkdir(dirname(target), { recursive: true });
  const work = await mkdtemp(`${target}.partial-`);
  onClose(() => rmSync(work, { recursive: true, force: true, maxRetries: 3 }));
  const draft = join(work, 'backup');
  const folders = [draft, join(draft, 'tables'), join(draft, 'files')];
  for (const folder of folders) await mkdir(folder, { mode: 0o700 });

  const copy = join(work, 'database');
  if (embedded) await copyEmbedded(embedded, copy);
  const client = await (await openDatabase(parts, copy, 'staff-messaging-backup')).connect();
  onClose(() => client.release());
  const saved = await saveSnapshot(client, storeOf({ settings, log, filesDir: filesFolder(data) }), draft);
  for (const folder of folders) await sync(folder);
  await rename(draft, target);
  await sync(dirname(target));
  return saved;
}
