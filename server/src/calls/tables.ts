import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../db/columns';
import { phoneNumbers } from '../channels/tables';
import { workspaces } from '../workspaces/tables';

export const calls = pgTable(
  'calls',
  {
    id: primaryId(),
    workspaceId: uuid('workspace_id')
      .notNull()
      .references(() => workspaces.id),
    rev: integer('rev').notNull().default(1),
    direction: text('direction', { enum: ['in', 'out'] }).notNull(),
    fromE164: text('from_e164'),
    toE164: text('to_e164').notNull(),
    numberId: uuid('number_id')
      .notNull()
      .references(() => phoneNumbers.id),
    contactId: uuid('contact_id'),
    userId: uuid('user_id'),
    state: text('state', { enum: ['ringing', 'active', 'ended', 'missed', 'declined', 'failed'] }).notNull(),
    startedAt: instant('started_at')
      .notNull()
      .default(sql`now()`),
    durationSec: integer('duration_sec').notNull().default(0),
  },
  (table) => [
    index('calls_by_time').on(table.workspaceId, table.startedAt, table.id),
    index('calls_by_contact').on(table.contactId),
  ],
);
