import pg from 'pg';
import { checkStore } from '../attachments/storage/check-store';
import { storeOf } from '../attachments/workshop';
import type { Context } from '../context';
import { databaseFolder, filesFolder, openDataFolder } from '../data-folder';
import { alone, applyMigrations, migrationsUpTo, schemaVersion } from '../db/migrations';
import { openDatabase } from '../db/open';
import { demandIntact, FILE_LIST, readManifest, tablePath, type Manifest } from './manifest';
import { outdatePhones, revLeap } from './outdate-phones';
import { listTables, loosen } from './schema';
import { loadFiles } from './stored-files';
import { loadTable } from './table-rows';

const NOT_EMPTY = 'Restore into a new DATA_DIR, or a new database, before any server starts on it.';

/** Empty tables are what a restore that failed leaves, so it can be run again. */
async function demandEmpty(client: pg.ClientBase, manifest: Manifest): Promise<void> {
  for (const { name } of await listTables(client)) {
    const { rowCount } = await client.query(`select from ${pg.escapeIdentifier(name)} limit 1`);
    if (rowCount) throw new Error(`The database already holds data. ${NOT_EMPTY}`);
  }
  if ((await schemaVersion(client)) > manifest.schemaVersion)
    throw new Error(`The database's tables are newer than the backup. ${NOT_EMPTY}`);
}

/** One transaction, so the database ends up with everything or nothing. */
async function loadRows(client: pg.ClientBase, manifest: Manifest, folder: string): Promise<void> {
  await client.query('begin');
  const tighten = await loosen(client);
  const tables = await listTables(client);
  const addToRev = revLeap(new Date(manifest.takenAt));
  for (const saved of manifest.tables) {
    const table = tables.find(({ name }) => name === saved.name);
    if (!table) throw new Error(`The backup has a table, ${saved.name}, that is not Staff Messaging's.`);
    await loadTable(client, table, saved, { folder, addToRev });
  }
  for (const { name, value } of manifest.sequences)
    await client.query('select setval(quote_ident($1), $2)', [name, value]);
  await outdatePhones(client);
  for (const statement of tighten) await client.query(statement);
  for (const { name } of tables) await client.query(`analyze ${pg.escapeIdentifier(name)}`);
  await client.query('commit');
}

/** Makes the tables as they were when the backup was taken; the server's next start brings them up to date. */
export async function restore(
  parts: Pick<Context, 'settings' | 'log' | 'onClose'>,
  folder: string,
): Promise<{ takenAt: string; rows: number; files: number }> {
  const { settings, log, onClose } = parts;
  if (settings.DATA_DIR === ':memory:') throw new Error('DATA_DIR is :memory:, which keeps nothing.');
  const manifest = await readManifest(folder);
  const migrations = migrationsUpTo(manifest.schemaVersion);
  if (migrations.at(-1)?.folderMillis !== manifest.schemaVersion)
    throw new Error('The backup was made by a newer version. Install that one.');
  for (const { name, sha256 } of manifest.tables) await demandIntact(folder, tablePath(name), sha256);
  await demandIntact(folder, FILE_LIST, manifest.fileListSha256);

  const data = openDataFolder(settings);
  onClose(data.close);
  const place = { settings, log, filesDir: filesFolder(data) };
  if (settings.S3_URL) await checkStore(place);
  const pool = await openDatabase(parts, databaseFolder(data), 'staff-messaging-restore');
  const files = await alone(pool, async (client) => {
    await demandEmpty(client, manifest);
    const loaded = await loadFiles(storeOf(place), folder);
    await applyMigrations(client, migrations);
    await loadRows(client, manifest, folder);
    return loaded;
  });
  return { takenAt: manifest.takenAt, rows: manifest.tables.reduce((sum, { rows }) => sum + rows, 0), files };
}
