import { once } from 'node:events';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test, vi } from 'vitest';
import { defineJob } from './job';
import { JobRunner } from './runner';

test('a job that outlasts its lease is not started again while it runs', async () => {
  const db = await PGlite.create();
  await db.exec(`create table jobs (id bigserial, kind text default 'slow', pool text default 'slow', payload jsonb,
    lane text, attempts int default 0, leased_until timestamptz, run_at timestamptz default now(), created_at timestamptz)`);
  const started: number[] = [];
  const slow = defineJob<number>({
    kind: 'slow',
    concurrency: 8,
    async run(_ctx, payload, { signal }) {
      started.push(payload);
      if (!signal.aborted) await once(signal, 'abort');
    },
  });
  // Every statement finds the leases run out, as it would after waiting behind a long transaction.
  const query = ({ text, values }) =>
    db.transaction((tx) =>
      tx.exec(`update jobs set leased_until = 'epoch'`).then(() => tx.query(text, values)),
    );
  const runner = new JobRunner({ db: { $client: { query } }, settings: {}, log: console }, [slow]);
  onTestFinished(() => runner.stop());
  await runner.start();

  for (const payload of [1, 2]) {
    await db.exec(`insert into jobs (payload) values ('${payload}')`);
    await vi.waitUntil(() => started.length >= payload, { timeout: 60_000 });
  }
  expect(started).toEqual([1, 2]);
});
