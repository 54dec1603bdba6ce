import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Context, Tx } from '../context';
import { databaseError } from './query';

type Effect = (ctx: Context) => unknown;
const DEADLOCK = '40P01';
const ATTEMPTS = 3;

async function commit<Result>(pool: pg.Pool, work: (tx: Tx) => Promise<Result>): Promise<[Result, Effect[]]> {
  for (let attempt = 1; ; attempt++) {
    const effects: Effect[] = [];
    const client = await pool.connect();
    try {
      await client.query('begin');
      const result = await work(
        Object.assign(drizzle(client), { afterCommit: (effect: Effect) => void effects.push(effect) }),
      );
      await client.query('commit');
      return [result, effects];
    } catch (error) {
      // If the connection is gone, so is the transaction, and the first error is the one to report.
      await client.query('rollback').catch(() => undefined);
      if (databaseError(error)?.code !== DEADLOCK || attempt === ATTEMPTS) throw error;
    } finally {
      client.release();
    }
  }
}

/** A failed effect can't undo the commit, so it is logged; clients catch up at their next fetch. */
export async function writeThenAnnounce<Result>(
  ctx: Context,
  pool: pg.Pool,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const [result, effects] = await commit(pool, work);
  for (const effect of effects) {
    try {
      await effect(ctx);
    } catch (err) {
      ctx.log.error({ err }, 'an effect failed after its commit');
    }
  }
  return result;
}
