import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../db/columns';
import { users } from '../users/tables';
import { workspaces } from '../workspaces/tables';

export const quickReplies = pgTable(
  'quick_replies',
  {
    id: primaryId(),
    workspaceId: uuid('workspace_id')
      .notNull()
      .references(() => workspaces.id),
    ownerUserId: uuid('owner_user_id').references(() => users.id),
    shortcut: text('shortcut').notNull(),
    text: text('text').notNull(),
  },
  (table) => [
    unique('quick_replies_shortcut_unique')
      .on(table.workspaceId, table.ownerUserId, table.shortcut)
      .nullsNotDistinct(),
  ],
);
