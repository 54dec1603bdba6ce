import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Context } from '../context';
import type { DataFolder } from '../data-folder';
import { packageFile } from '../package-files';
import { startEmbedded } from './embedded';
import { keepUp } from './upkeep';

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({ idleTimeoutMillis: 0, ...config });
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  // A connection that breaks while in use fails its query; unheard, its event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  // The stock method closes its connection after any SQL error, which the embedded database can't survive.
  pool.query = (async (query: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> => {
    const client = await pool.connect();
    return client.query(query, values).finally(() => client.release());
  }) as pg.Pool['query'];
  return pool;
}

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database in DATABASE_URL can't be reached: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: packageFile('migrations') });
    await client.query("select pg_advisory_unlock(hashtext('migrations'))");
  } finally {
    client.release();
  }
}

export async function openDatabase(
  { settings, log, onClose }: Pick<Context, 'settings' | 'log' | 'onClose'>,
  folder: DataFolder,
): Promise<pg.Pool> {
  let config: pg.PoolConfig = {
    connectionString: settings.DATABASE_URL,
    max: 10,
    connectionTimeoutMillis: 10_000,
  };
  if (!settings.DATABASE_URL) {
    const embedded = await startEmbedded(folder.temporary ? null : join(folder.path, 'database'));
    onClose(embedded.close);
    config = embedded.config;
  }
  const pool = createPool(config, log);
  onClose(() => pool.end());
  await migrateAlone(pool);
  if (!settings.DATABASE_URL) onClose(keepUp(pool, log));
  return pool;
}
