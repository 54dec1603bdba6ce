import type { MailFault } from '@staff-messaging/contract/admin-channels';
import { bigint, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { channels } from '../channels/tables';
import { instant } from '../db/columns';

export const mailboxes = pgTable('mailboxes', {
  channelId: uuid('channel_id')
    .primaryKey()
    .references(() => channels.id, { onDelete: 'cascade' }),
  imapUrl: text('imap_url').notNull(),
  smtpUrl: text('smtp_url').notNull(),
  username: text('username').notNull(),
  password: text('password').notNull(),
  /** Mail up to `lastUid` is dealt with, for as long as the inbox keeps this UIDVALIDITY. */
  uidValidity: bigint('uid_validity', { mode: 'number' }).notNull(),
  lastUid: bigint('last_uid', { mode: 'number' }).notNull(),
  /** How often the mail after `lastUid` has been begun. */
  tries: integer('tries').notNull().default(0),
  /** Mail that reached the inbox before this is never imported, whatever its UID has become. */
  importsFrom: instant('imports_from').notNull(),
  readAt: instant('read_at'),
  imapFault: text('imap_fault').$type<MailFault>(),
  smtpFault: text('smtp_fault').$type<MailFault>(),
});

/** What the next reply to a customer needs in order to join their latest thread. */
export const mailThreads = pgTable(
  'mail_threads',
  {
    channelId: uuid('channel_id')
      .notNull()
      .references(() => channels.id, { onDelete: 'cascade' }),
    addressKey: text('address_key').notNull(),
    subject: text('subject').notNull(),
    /** Oldest first, ending with the mail to answer. */
    messageIds: text('message_ids').array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.channelId, table.addressKey] })],
);
