import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../db/columns';
import { users } from '../users/tables';

export const workspaces = pgTable('workspaces', {
  id: primaryId(),
  name: text('name').notNull(),
  timezone: text('timezone').notNull(),
  country: text('country').notNull(),
  partnersSeeAllContacts: boolean('partners_see_all_contacts').notNull().default(false),
  createdAt: createdAt(),
});

export const teams = pgTable('teams', {
  id: primaryId(),
  workspaceId: uuid('workspace_id')
    .notNull()
    .references(() => workspaces.id),
  name: text('name').notNull(),
});

export const memberships = pgTable(
  'memberships',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    workspaceId: uuid('workspace_id')
      .notNull()
      .references(() => workspaces.id),
    role: text('role', { enum: ['agent', 'partner', 'support'] }).notNull(),
    teamIds: uuid('team_ids')
      .array()
      .notNull()
      .default(sql`'{}'`),
    active: boolean('active').notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.workspaceId] }),
    index('memberships_by_workspace').on(table.workspaceId),
  ],
);
