import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt } from '../db/columns';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    action: text('action').notNull(),
    actor: text('actor', { enum: ['administrator', 'user'] }).notNull(),
    userId: uuid('user_id'),
    workspaceId: uuid('workspace_id'),
    networkAddress: text('network_address'),
    details: jsonb('details').notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index('audit_entries_by_user').on(table.userId, table.id),
    index('audit_entries_by_workspace').on(table.workspaceId, table.id),
    index('audit_entries_by_action').on(table.action, table.id),
    index('audit_entries_by_time').on(table.createdAt),
  ],
);
