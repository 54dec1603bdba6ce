import { sql } from 'drizzle-orm';
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../db/columns';
import { workspaces } from '../workspaces/tables';

export const labels = pgTable(
  'labels',
  {
    id: primaryId(),
    workspaceId: uuid('workspace_id')
      .notNull()
      .references(() => workspaces.id),
    name: text('name').notNull(),
    color: text('color').notNull(),
  },
  (table) => [uniqueIndex('labels_name_unique').on(table.workspaceId, sql`lower(name)`)],
);
