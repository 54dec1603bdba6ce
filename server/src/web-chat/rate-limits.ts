import { sql } from 'drizzle-orm';
import type { Tx } from '../context';
import { rows } from '../db/query';
import { ApiError } from '../errors';
import { defineJob } from '../jobs/job';

/** Each is counted within one chat. */
const rateLimits = {
  visitorMessages: { most: 20, seconds: 60 },
  networkMessages: { most: 60, seconds: 60 },
  networkVisitors: { most: 20, seconds: 3600 },
  chatVisitors: { most: 600, seconds: 3600 },
};

/** Counts one use in the database, which every process shares. A refusal rolls back and so counts nothing. */
export async function countUse(tx: Tx, limit: keyof typeof rateLimits, subject: string): Promise<void> {
  const { most, seconds } = rateLimits[limit];
  const [usage] = await rows<{ used: number; retryAfterSec: number }>(
    tx,
    sql`insert into web_chat_usage as u (key, used, resets_at)
      values (${`${limit} ${subject}`}, 1, now() + make_interval(secs => ${seconds}))
      on conflict (key) do update set
        used = case when u.resets_at > now() then u.used + 1 else 1 end,
        resets_at = case when u.resets_at > now() then u.resets_at else excluded.resets_at end
      returning used, ceil(extract(epoch from resets_at - now()))::int as "retryAfterSec"`,
  );
  if (usage && usage.used > most) {
    const { retryAfterSec } = usage;
    throw new ApiError('rate_limited', 'Too many messages. Try again later.', { retryAfterSec });
  }
}

export const forgetWebChatUsage = defineJob({
  kind: 'forget-web-chat-usage',
  concurrency: 1,
  everyMs: 3_600_000,
  async run(ctx) {
    await ctx.write((tx) => rows(tx, sql`delete from web_chat_usage where resets_at < now()`));
  },
});
