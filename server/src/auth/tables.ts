import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../db/columns';
import { users } from '../users/tables';
import { workspaces } from '../workspaces/tables';

export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    /** Of the random part of its refresh tokens, which only the device holds. */
    secretHash: text('secret_hash').notNull(),
    generation: integer('generation').notNull().default(1),
    /** When this generation's access token was first used. */
    generationUsedAt: instant('generation_used_at'),
    deviceName: text('device_name'),
    platform: text('platform', { enum: ['ios', 'android', 'web'] }),
    createdAt: createdAt(),
    lastUsedAt: instant('last_used_at')
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('sign_ins_by_user').on(table.userId)],
);

export const deviceRegistrations = pgTable(
  'device_registrations',
  {
    signInId: uuid('sign_in_id')
      .primaryKey()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    workspaceId: uuid('workspace_id')
      .notNull()
      .references(() => workspaces.id),
    platform: text('platform', { enum: ['ios', 'android', 'web'] }).notNull(),
    pushHandle: text('push_handle').notNull(),
    locale: text('locale').notNull(),
  },
  (table) => [index('device_registrations_by_workspace').on(table.workspaceId, table.userId)],
);

/** One for every address that asked, with or without an account, so that both cost the same. */
export const signInCodes = pgTable('sign_in_codes', {
  emailKey: text('email_key').primaryKey(),
  /** Also the id of the attempt that asked for it. */
  id: uuid('id').notNull().unique(),
  userId: uuid('user_id').references(() => users.id),
  /** Null until the code is mailed. */
  codeHash: text('code_hash'),
  guesses: integer('guesses').notNull().default(0),
  createdAt: createdAt(),
});

/** An attempt has a row for each limit that it counts against, until it succeeds or the row expires. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    attemptId: uuid('attempt_id').notNull(),
    limitKey: text('limit_key').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.attemptId, table.limitKey] }),
    index('sign_in_attempts_by_limit').on(table.limitKey, table.expiresAt),
  ],
);
