import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Context } from '../context';
import { createPool } from '../db/open';

/** Passes events between the servers on one PostgreSQL, on connections that requests never wait for. */
export function shareEvents(ctx: Context): void {
  const pool = createPool({ connectionString: ctx.settings.DATABASE_URL, max: 4 }, ctx.log);
  ctx.onClose(async () => {
    ctx.live.of('/').adapter.close();
    await pool.end();
  });

  // The adapter keeps one connection to listen on, and never hands back one that broke.
  async function connect(): Promise<pg.PoolClient> {
    const listener = await pool.connect();
    listener.once('end', () => listener.release(true));
    // Events, revocations among them, were missed while nobody listened: sockets reconnect and refetch.
    for (const socket of ctx.live.of('/').sockets.values()) socket.conn.close();
    return listener;
  }
  const errorHandler = (err: Error): void =>
    ctx.log.warn({ err }, 'could not pass an event to other servers');
  ctx.live.adapter(createAdapter({ query: pool.query, connect } as pg.Pool, { errorHandler }));
}
