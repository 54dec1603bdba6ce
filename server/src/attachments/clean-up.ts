import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { rows } from '../db/query';
import { defineJob } from '../jobs/job';
import { neverSent } from './reach';
import { everyKey } from './renditions';
import { storeOf, sweepScratch } from './workshop';

const HOUR_MS = 60 * 60_000;
const BATCH = 50;

/** A phone may go offline between an upload and its message, so it is given a month to come back. */
function removeUnsent(ctx: Context): Promise<number> {
  return ctx.write(async (tx) => {
    const removed = await rows<{ key: string }>(
      tx,
      sql`delete from attachments where id in (
          select a.id from attachments a
          where a.created_at < now() - interval '30 days' and ${neverSent}
          limit ${BATCH} for update skip locked
        ) returning storage_key as key`,
    );
    // Before the commit, so that a failure leaves the rows for the next run.
    const store = storeOf(ctx);
    await Promise.all(removed.flatMap(({ key }) => everyKey(key)).map((key) => store.remove(key)));
    return removed.length;
  });
}

export const attachmentCleanUp = defineJob({
  kind: 'attachment-clean-up',
  concurrency: 1,
  everyMs: 6 * HOUR_MS,
  async run(ctx, _payload, { signal }): Promise<void> {
    await sweepScratch(ctx, 6 * HOUR_MS);
    let removed = BATCH;
    while (removed === BATCH && !signal.aborted) removed = await removeUnsent(ctx);
  },
});
