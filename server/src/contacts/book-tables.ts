import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

/** Sorts by code point, the same on every database and as on the phone. */
const codePointText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });
const instant = { withTimezone: true, precision: 3 } as const;

/** One row a workspace. A new `epoch` makes every phone load the book again, as a restored backup needs. */
export const contactBooks = pgTable('contact_books', {
  workspaceId: uuid('workspace_id').primaryKey(),
  counter: bigint('counter', { mode: 'number' }).notNull(),
  epoch: uuid('epoch').notNull().defaultRandom(),
});

export const contacts = pgTable(
  'contacts',
  {
    id: uuid('id').primaryKey(),
    workspaceId: uuid('workspace_id').notNull(),
    rev: integer('rev').notNull().default(1),
    changeSeq: bigint('change_seq', { mode: 'number' }).notNull(),
    name: text('name').notNull(),
    phones: text('phones').array().notNull(),
    email: text('email'),
    company: text('company'),
    tags: text('tags').array().notNull(),
    notes: text('notes').notNull(),
    searchText: codePointText('search_text').notNull(),
    sortKey: codePointText('sort_key').notNull(),
    tagKeys: text('tag_keys').array().notNull(),
    likeness: codePointText('likeness').notNull(),
    createdBy: uuid('created_by'),
    updatedAt: timestamp('updated_at', instant).notNull(),
    deletedAt: timestamp('deleted_at', instant),
    erased: boolean('erased').notNull().default(false),
  },
  (table) => [
    index('contacts_by_change').on(table.workspaceId, table.changeSeq),
    index('contacts_by_name')
      .on(table.workspaceId, table.sortKey, table.id)
      .where(sql`deleted_at is null`),
    index('contacts_by_likeness').on(table.likeness, table.workspaceId),
    index('contacts_by_email')
      .on(table.email, table.workspaceId)
      .where(sql`email is not null`),
    index('contacts_by_creator').on(table.createdBy, table.workspaceId),
    index('contacts_by_deletion')
      .on(table.workspaceId, table.deletedAt, table.id)
      .where(sql`deleted_at is not null and not erased`),
    index('contacts_by_text').using('gin', sql`search_text gin_trgm_ops`),
    index('contacts_by_tag').using('gin', table.tagKeys),
  ],
);

/** The numbers of contacts that are not deleted. Its key is what refuses a duplicate, also in a race. */
export const contactPhones = pgTable(
  'contact_phones',
  {
    workspaceId: uuid('workspace_id').notNull(),
    matchKey: text('match_key').notNull(),
    contactId: uuid('contact_id')
      .notNull()
      .references(() => contacts.id),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.matchKey] }),
    index('contact_phones_by_contact').on(table.contactId),
  ],
);
