import { boolean, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../db/columns';
import { users } from '../users/tables';
import { workspaces } from '../workspaces/tables';

export const channels = pgTable('channels', {
  id: primaryId(),
  workspaceId: uuid('workspace_id')
    .notNull()
    .references(() => workspaces.id),
  type: text('type', { enum: ['external_chat', 'sms', 'email', 'web'] }).notNull(),
  externalId: text('external_id').notNull(),
  displayName: text('display_name').notNull(),
  via: text('via', { enum: ['bridge', 'mailbox', 'web_chat'] })
    .notNull()
    .default('bridge'),
  /** These two are set only for a bridge. */
  bridgeUrl: text('bridge_url'),
  secret: text('secret'),
  voiceFormat: text('voice_format', { enum: ['ogg_opus', 'aac', 'mp3'] })
    .notNull()
    .default('ogg_opus'),
  retired: boolean('retired').notNull().default(false),
});

export const templates = pgTable(
  'templates',
  {
    id: primaryId(),
    channelId: uuid('channel_id')
      .notNull()
      .references(() => channels.id),
    name: text('name').notNull(),
    language: text('language').notNull(),
    body: text('body').notNull(),
  },
  (table) => [unique('templates_name_unique').on(table.channelId, table.name, table.language)],
);

export const phoneNumbers = pgTable(
  'phone_numbers',
  {
    id: primaryId(),
    workspaceId: uuid('workspace_id')
      .notNull()
      .references(() => workspaces.id),
    e164: text('e164').notNull(),
    kind: text('kind', { enum: ['virtual', 'personal'] }).notNull(),
    assignedUserId: uuid('assigned_user_id').references(() => users.id),
    bridgeUrl: text('bridge_url'),
    secret: text('secret'),
    retired: boolean('retired').notNull().default(false),
  },
  (table) => [unique('phone_numbers_e164_unique').on(table.workspaceId, table.e164)],
);
