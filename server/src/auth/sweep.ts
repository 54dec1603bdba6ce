import { not, sql } from 'drizzle-orm';
import { defineJob } from '../jobs/job';
import { codeIsFresh } from './by-code';
import { endSignIns, IDLE_DAYS } from './sign-ins';
import { signInAttempts, signInCodes } from './tables';

/** While its row is kept, a device is told that the sign-in expired, and keeps its cache. */
const KEPT_DAYS = IDLE_DAYS + 30;

export const sweepSignIns = defineJob({
  kind: 'sweep-sign-ins',
  concurrency: 1,
  everyMs: 15 * 60_000,
  async run(ctx): Promise<void> {
    await ctx.db.delete(signInAttempts).where(sql`expires_at <= now()`);
    await ctx.db.delete(signInCodes).where(not(codeIsFresh));
    await ctx.write((tx) => endSignIns(tx, sql`last_used_at < now() - make_interval(days => ${KEPT_DAYS})`));
  },
});
