import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../db/columns';

/** A deleted account keeps only its id and `deletedAt`. */
export const users = pgTable('users', {
  id: primaryId(),
  email: text('email').unique('users_email_unique'),
  displayName: text('display_name'),
  passwordHash: text('password_hash'),
  locale: text('locale').notNull().default('en'),
  availability: text('availability', { enum: ['online', 'away'] })
    .notNull()
    .default('online'),
  notifyMessages: boolean('notify_messages').notNull().default(true),
  notifyCalls: boolean('notify_calls').notNull().default(true),
  disabled: boolean('disabled').notNull().default(false),
  createdAt: createdAt(),
  deletedAt: instant('deleted_at'),
});
