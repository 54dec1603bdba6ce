import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Context } from '../context';
import { createPool, OVER_NETWORK } from '../db/open';

const HEARTBEAT = { heartbeatInterval: 2000, heartbeatTimeout: 8000 };
const COUNT_EVERY_MS = 200;

/** Apps reconnect by themselves, and fetch what they missed. */
function makeAppsCatchUp(ctx: Context): void {
  for (const socket of ctx.live.of('/').sockets.values()) socket.conn.close();
}

/** A server that dies between a commit and its event leaves the apps on every other server behind too. */
function watchForLostServers(ctx: Context): void {
  let known = 1;
  const timer = setInterval(async () => {
    const count = await ctx.live.of('/').adapter.serverCount();
    if (count < known) {
      ctx.log.warn('another server has gone');
      makeAppsCatchUp(ctx);
    }
    known = count;
  }, COUNT_EVERY_MS);
  ctx.onClose(() => clearInterval(timer));
}

/** Passes events between the servers on one PostgreSQL, on connections that requests never wait for. */
export function shareEvents(ctx: Context): void {
  const pool = createPool({ ...OVER_NETWORK, connectionString: ctx.settings.DATABASE_URL, max: 4 }, ctx.log);
  ctx.onClose(async () => {
    ctx.live.of('/').adapter.close();
    await pool.end();
  });

  // The adapter keeps one connection to listen on, and never hands back one that broke.
  async function connect(): Promise<pg.PoolClient> {
    const listener = await pool.connect();
    listener.once('end', () => listener.release(true));
    // Events, revocations among them, were missed while nobody listened.
    makeAppsCatchUp(ctx);
    return listener;
  }
  const errorHandler = (err: Error): void =>
    ctx.log.warn({ err }, 'could not pass an event to other servers');
  ctx.live.adapter(createAdapter({ query: pool.query, connect } as pg.Pool, { errorHandler, ...HEARTBEAT }));
  watchForLostServers(ctx);
}
