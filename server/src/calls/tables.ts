import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../db/columns';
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
    problem: text('problem', { enum: ['busy', 'bad_number', 'call_failed', 'connection_lost'] }),
    startedAt: instant('started_at')
      .notNull()
      .default(sql`now()`),
    answeredAt: instant('answered_at'),
    durationSec: integer('duration_sec').notNull().default(0),
    /** The far end's number, as contacts are matched. */
    matchKey: text('match_key'),
    /** What the bridge calls it. A personal call has none. */
    externalId: text('external_id'),
    /** Those it rang, and those of them who declined. */
    rung: uuid('rung').array().notNull().default([]),
    declinedBy: uuid('declined_by').array().notNull().default([]),
    /** The sign-in that placed or answered it, and when that was last heard from. */
    holderId: uuid('holder_id'),
    renewedAt: instant('renewed_at'),
    /** They name network addresses and keys, so they are erased when the call is over. */
    farSdp: text('far_sdp'),
    nearSdp: text('near_sdp'),
  },
  (table) => [
    index('calls_by_time').on(table.workspaceId, table.startedAt, table.id),
    index('calls_by_user').on(table.workspaceId, table.userId, table.startedAt, table.id),
    index('calls_by_contact').on(table.contactId),
    index('calls_of_strangers')
      .on(table.workspaceId, table.matchKey)
      .where(sql`contact_id is null`),
    index('calls_live')
      .on(table.workspaceId)
      .where(sql`state in ('ringing', 'active')`),
    unique('calls_external_id_unique').on(table.numberId, table.externalId),
  ],
);

/** Hang-ups that overtook their ring. */
export const earlyHangups = pgTable(
  'early_hangups',
  {
    numberId: uuid('number_id')
      .notNull()
      .references(() => phoneNumbers.id, { onDelete: 'cascade' }),
    externalId: text('external_id').notNull(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.numberId, table.externalId] })],
);
