import { setMaxListeners } from 'node:events';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { rows, texts } from '../db/query';
import type { Job } from './job';

const TICK_MS = 1000;
const leaseEnd = sql`now() + interval '6 s'`;

interface Claim {
  id: string;
  kind: string;
  pool: string;
  payload: never;
  attempts: number;
  createdAt: Date;
}

/** Claims due jobs under a lease, which it renews while they run. A dead process's leases simply run out. */
export class JobRunner {
  private readonly running = new Map<Claim, { job: Job<never>; done: Promise<void> }>();
  private readonly stopping = new AbortController();
  private timer: NodeJS.Timeout | undefined;
  private claiming: Promise<void> | undefined;
  private wanted = false;

  constructor(
    private readonly ctx: Context,
    private readonly jobs: Job<never>[],
  ) {
    setMaxListeners(0, this.stopping.signal);
  }

  async start(): Promise<void> {
    const { db, settings } = this.ctx;
    // The embedded database has one server, so any lease in it belonged to a process that is gone.
    if (!settings.DATABASE_URL) await rows(db, sql`update jobs set leased_until = null`);
    for (const { kind } of this.jobs.filter((job) => job.everyMs)) {
      await rows(
        db,
        sql`insert into jobs (kind, pool, recurring_kind) values (${kind}, ${kind}, ${kind}) on conflict do nothing`,
      );
    }
    this.timer = setInterval(() => {
      this.renewLeases().catch((err: unknown) => this.ctx.log.warn({ err }, 'could not renew job leases'));
      this.wake();
    }, TICK_MS);
    this.wake();
  }

  wake(): void {
    this.wanted = true;
    if (!this.timer || this.stopping.signal.aborted) return;
    this.claiming ??= this.claimAll()
      .catch((err: unknown) => this.ctx.log.warn({ err }, 'could not claim jobs'))
      .finally(() => (this.claiming = undefined));
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await this.claiming;
    await Promise.all([...this.running.values()].map(({ done }) => done));
  }

  private async claimAll(): Promise<void> {
    while (this.wanted && !this.stopping.signal.aborted) {
      this.wanted = false;
      const [claim] = await rows<Claim>(
        this.ctx.db,
        sql`update jobs set leased_until = ${leaseEnd}, attempts = attempts + 1
            where id = (
              select id from jobs j
              where run_at <= now() and (leased_until is null or leased_until < now()) and id <> all(${this.runningIds()})
                and kind = any(${texts(this.jobs.map((job) => job.kind))}) and pool <> all(${texts(this.fullPools())})
                and not exists (select from jobs earlier where earlier.lane = j.lane and earlier.id < j.id)
              order by run_at, id limit 1 for update skip locked)
            returning id, kind, pool, payload, attempts, created_at as "createdAt"`,
      );
      const job = this.jobs.find(({ kind }) => kind === claim?.kind);
      if (!claim || !job) continue;
      const done = this.perform(job, claim)
        .catch((err: unknown) => this.ctx.log.warn({ err, kind: job.kind }, 'could not settle a job'))
        .finally(() => {
          this.running.delete(claim);
          this.wake();
        });
      this.running.set(claim, { job, done });
      this.wanted = true;
    }
  }

  /** A long transaction or a stall can outlast a lease, which must not start a job that is still running here. */
  private runningIds(): SQL {
    return sql`${sql.param([...this.running.keys()].map(({ id }) => id))}::bigint[]`;
  }

  private fullPools(): string[] {
    const room = new Map<string, number>();
    for (const [{ pool }, { job }] of this.running) room.set(pool, (room.get(pool) ?? job.concurrency) - 1);
    return [...room].filter(([, free]) => free <= 0).map(([pool]) => pool);
  }

  private async perform(job: Job<never>, { id, payload, attempts, createdAt }: Claim): Promise<void> {
    const { signal } = this.stopping;
    const outcome = await job
      .run(this.ctx, payload, { attempt: attempts, createdAt, signal })
      .catch((err: unknown) => {
        if (signal.aborted) return { againInMs: 0 };
        this.ctx.log.error({ err, kind: job.kind, attempts }, 'a job failed');
        return { againInMs: Math.min(1000 * 2 ** attempts, 300_000) };
      });
    const againInMs = outcome?.againInMs ?? job.everyMs;
    // If the lease ran out and another process took over, `attempts` has moved on and the job is theirs.
    const stillOurs = sql`id = ${id} and attempts = ${attempts}`;
    if (againInMs === undefined)
      return void (await rows(this.ctx.db, sql`delete from jobs where ${stillOurs}`));
    await rows(
      this.ctx.db,
      sql`update jobs set leased_until = null, run_at = now() + ${againInMs} * interval '1 ms' where ${stillOurs}`,
    );
    if (againInMs < 60_000) setTimeout(() => this.wake(), againInMs + 5).unref();
  }

  private async renewLeases(): Promise<void> {
    if (this.running.size === 0) return;
    await rows(
      this.ctx.db,
      sql`update jobs set leased_until = ${leaseEnd} where id = any(${this.runningIds()}) and leased_until is not null`,
    );
  }
}
