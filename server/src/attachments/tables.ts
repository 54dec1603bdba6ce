import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../db/columns';
import { workspaces } from '../workspaces/tables';

export const attachments = pgTable(
  'attachments',
  {
    id: primaryId(),
    workspaceId: uuid('workspace_id')
      .notNull()
      .references(() => workspaces.id),
    /** Null for a customer's file. */
    uploadedBy: uuid('uploaded_by'),
    kind: text('kind', { enum: ['voice', 'image', 'video', 'file'] }).notNull(),
    mime: text('mime').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    fileName: text('file_name').notNull(),
    durationMs: integer('duration_ms'),
    waveform: jsonb('waveform').$type<number[]>(),
    width: integer('width'),
    height: integer('height'),
    storageKey: text('storage_key').notNull(),
    createdAt: createdAt(),
  },
  (table) => [index('attachments_by_uploader').on(table.uploadedBy, table.createdAt)],
);
