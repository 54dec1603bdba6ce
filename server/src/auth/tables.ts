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
    generation: integer('generation').notNull().default(1),
    /** When this generation's access token was first used. */
    generationUsedAt: instant('generation_used_at'),
    deviceName: text('device_name'),
    platform: text('platform', { enum: ['ios', 'android', 'web'] }),
    createdAt: createdAt(),
    lastUsedAt: instant('last_used_at')
      .notNull()
      .default(sql`now()`),
    revokedAt: instant('revoked_at'),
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
