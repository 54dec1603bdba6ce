import { sql } from 'drizzle-orm';
import type { Context, Tx } from '../context';
import { rows } from '../db/query';

export interface Attempt {
  /** From 1. */
  attempt: number;
  createdAt: Date;
  /** Aborted at shutdown. */
  signal: AbortSignal;
}

/** A job may run again after a crash, so each of its steps must bear repeating. A throw is retried with backoff. */
export interface Job<Payload> {
  kind: string;
  /** How many of one pool run at once in a process. */
  concurrency: number;
  /** Makes it recur, with no payload. */
  everyMs?: number;
  run(ctx: Context, payload: Payload, attempt: Attempt): Promise<void | { againInMs: number }>;
}

export function defineJob<Payload = void>(job: Job<Payload>): Job<Payload> {
  return job;
}

export async function enqueue<Payload>(
  tx: Tx,
  job: Job<Payload>,
  payload: Payload,
  { lane, pool = '', delayMs = 0 }: { lane?: string; pool?: string; delayMs?: number } = {},
): Promise<void> {
  await rows(
    tx,
    sql`insert into jobs (kind, payload, lane, pool, run_at)
        values (${job.kind}, ${JSON.stringify(payload ?? null)}::jsonb, ${lane ? `${job.kind}:${lane}` : null}, ${`${job.kind}:${pool}`},
          date_trunc('milliseconds', now()) + ${delayMs} * interval '1 ms')`,
  );
  tx.afterCommit((ctx) => ctx.wakeJobs());
}
