import pg from 'pg';
import type { Logger } from 'pino';
import type { Context } from '../context';
import { startEmbedded } from './embedded';

/** Keep-alive probes are what ends a connection to a machine that vanished without closing it. */
export const OVER_NETWORK: pg.PoolConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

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

/** The PostgreSQL in the settings, which lists these connections under `name`, or else the embedded database. */
export async function openDatabase(
  { settings, log, onClose }: Pick<Context, 'settings' | 'log' | 'onClose'>,
  embeddedFolder: string | null,
  name: string,
): Promise<pg.Pool> {
  const url = settings.DATABASE_URL;
  if (!url) {
    const embedded = await startEmbedded(embeddedFolder, log);
    onClose(embedded.close);
    const pool = createPool(embedded.config, log);
    onClose(() => pool.end());
    return pool;
  }
  // In the address, because what that says overrides every other option.
  const connectionString = `${url}${url.includes('?') ? '&' : '?'}application_name=${name}`;
  // PostgreSQL would compile a search of millions of messages, which takes ten times as long as running it.
  const onConnect = (client: pg.ClientBase): Promise<unknown> => client.query('set jit = off');
  const pool = createPool({ ...OVER_NETWORK, connectionString, max: 10, onConnect }, log);
  onClose(() => pool.end());
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database in DATABASE_URL can't be reached: ${error.message || error.code}`);
  });
  return pool;
}
