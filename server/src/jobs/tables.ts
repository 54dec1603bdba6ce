import { sql } from 'drizzle-orm';
import { bigserial, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, instant } from '../db/columns';

export const jobs = pgTable(
  'jobs',
  {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    kind: text('kind').notNull(),
    payload: jsonb('payload'),
    /** Jobs of one lane run one at a time, in order. */
    lane: text('lane'),
    /** Jobs of one pool share their kind's concurrency, so one slow bridge holds up no other. */
    pool: text('pool').notNull(),
    /** Set on a recurring job, of which there is one row. */
    recurringKind: text('recurring_kind').unique(),
    runAt: instant('run_at')
      .notNull()
      .default(sql`now()`),
    attempts: integer('attempts').notNull().default(0),
    leasedUntil: instant('leased_until'),
    createdAt: createdAt(),
  },
  (table) => [
    index('jobs_by_time').on(table.runAt, table.id),
    index('jobs_by_lane').on(table.lane, table.id),
  ],
);
