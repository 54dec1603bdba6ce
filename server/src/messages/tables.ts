import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../db/columns';
import { attachments } from '../attachments/tables';
import { conversations } from '../conversations/tables';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    workspaceId: uuid('workspace_id').notNull(),
    conversationId: uuid('conversation_id')
      .notNull()
      .references(() => conversations.id),
    channelId: uuid('channel_id').notNull(),
    seq: integer('seq').notNull(),
    rev: integer('rev').notNull().default(1),
    direction: text('direction', { enum: ['in', 'out'] }).notNull(),
    senderUserId: uuid('sender_user_id'),
    type: text('type', { enum: ['text', 'voice', 'image', 'video', 'file', 'template'] }).notNull(),
    body: text('body'),
    search: customType<{ data: string }>({ dataType: () => 'tsvector' })('search'),
    template: jsonb('template').$type<{ name: string; language: string; values: string[] }>(),
    attachmentId: uuid('attachment_id').references(() => attachments.id),
    externalMessageId: text('external_message_id'),
    /** The `id` that the bridge sees, the same on every attempt. */
    deliveryId: uuid('delivery_id').notNull().defaultRandom(),
    /** The channel definitely did not send it, so a Retry may take a new `deliveryId`. */
    refused: boolean('refused').notNull().default(false),
    status: text('status', { enum: ['queued', 'sent', 'delivered', 'read', 'failed'] }).notNull(),
    errorCode: text('error_code'),
    clientId: uuid('client_id').notNull().defaultRandom(),
    createdAt: createdAt(),
    sentAt: instant('sent_at'),
  },
  (table) => [
    unique('messages_seq_unique').on(table.conversationId, table.seq),
    uniqueIndex('messages_client_id_unique')
      .on(table.senderUserId, table.clientId)
      .where(sql`sender_user_id is not null`),
    unique('messages_external_id_unique').on(table.channelId, table.direction, table.externalMessageId),
    index('messages_by_attachment')
      .on(table.attachmentId)
      .where(sql`attachment_id is not null`),
    // Not by status: an index that reads it would make every tick rewrite all the row's index entries.
    index('messages_failed')
      .on(table.workspaceId, table.createdAt, table.id)
      .where(sql`error_code is not null`),
    // Every search reads the list of entries that wait to be indexed, so it is kept short.
    index('messages_by_words').using('gin', table.search).with({ gin_pending_list_limit: 256 }),
  ],
);

/** Reports that came before the bridge's reply named their message. */
export const earlyStatuses = pgTable(
  'early_statuses',
  {
    channelId: uuid('channel_id').notNull(),
    externalId: text('external_id').notNull(),
    status: text('status', { enum: ['sent', 'delivered', 'read', 'failed'] }).notNull(),
    errorCode: text('error_code'),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.channelId, table.externalId, table.status] })],
);
