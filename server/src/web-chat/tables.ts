import { sql } from 'drizzle-orm';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { channels } from '../channels/tables';
import { instant } from '../db/columns';

export const webChats = pgTable('web_chats', {
  channelId: uuid('channel_id')
    .primaryKey()
    .references(() => channels.id, { onDelete: 'cascade' }),
  origins: text('origins')
    .array()
    .notNull()
    .default(sql`'{}'`),
  greeting: text('greeting').notNull().default(''),
});

/** How much of one rate limit a visitor, a network or a chat has used in its current period. */
export const webChatUsage = pgTable('web_chat_usage', {
  key: text('key').primaryKey(),
  used: integer('used').notNull(),
  resetsAt: instant('resets_at').notNull(),
});
