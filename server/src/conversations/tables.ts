import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../db/columns';
import { channels } from '../channels/tables';
import { workspaces } from '../workspaces/tables';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    workspaceId: uuid('workspace_id')
      .notNull()
      .references(() => workspaces.id),
    rev: integer('rev').notNull().default(1),
    channelId: uuid('channel_id')
      .notNull()
      .references(() => channels.id),
    /** As the channel last gave it; replies go here. */
    address: text('address').notNull(),
    addressKey: text('address_key').notNull(),
    contactId: uuid('contact_id'),
    status: text('status', { enum: ['open', 'pending', 'closed'] })
      .notNull()
      .default('open'),
    assigneeId: uuid('assignee_id'),
    teamId: uuid('team_id'),
    labelIds: uuid('label_ids')
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Raised under this row's lock, so a thread's order is the order of its commits. */
    lastSeq: integer('last_seq').notNull().default(0),
    lastMessageId: uuid('last_message_id'),
    lastMessageAt: instant('last_message_at')
      .notNull()
      .default(sql`now()`),
    lastInboundAt: instant('last_inbound_at'),
    unreadCount: integer('unread_count').notNull().default(0),
  },
  (table) => [
    unique('conversations_address_unique').on(table.channelId, table.addressKey),
    // With the status and the channel in these, a filter passes over the others without reading their rows.
    index('conversations_by_time').on(
      table.workspaceId,
      table.lastMessageAt,
      table.id,
      table.status,
      table.channelId,
    ),
    index('conversations_by_assignee').on(
      table.workspaceId,
      table.assigneeId,
      table.lastMessageAt,
      table.id,
      table.status,
    ),
    index('conversations_by_team')
      .on(table.teamId, table.lastMessageAt, table.id, table.status)
      .where(sql`team_id is not null`),
    index('conversations_by_contact').on(table.contactId),
    index('conversations_by_label')
      .using('gin', table.labelIds)
      .with({ fastupdate: false })
      .where(sql`label_ids <> '{}'`),
    index('conversations_unread')
      .on(table.workspaceId, table.assigneeId, table.teamId)
      .where(sql`unread_count > 0`),
  ],
);
