import { id, instant, type Page, type PageQuery } from '@staff-messaging/contract/common';
import { contactLimits, type DeletedContact } from '@staff-messaging/contract/contacts';
import { may } from '@staff-messaging/contract/roles';
import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Scope } from '../access/scope';
import { seesContact } from '../access/visibility';
import type { Context } from '../context';
import type { Db } from '../db/query';
import { defineJob } from '../jobs/job';
import { changeBook } from './change-book';
import { asContact, contactColumns } from './contact-rows';
import { hasHiddenHistory } from './history';
import { pageFrom, readCursor } from '../db/keyset';
import { contacts } from './book-tables';

const restorableSince = sql`now() - make_interval(days => ${contactLimits.restoreDays})`;
const position = z.tuple([instant, id]);

export function deletableBy(scope: Scope): SQL | undefined {
  if (may(scope.role, 'deleteAnyContact')) return undefined;
  return and(eq(contacts.createdBy, scope.userId), not(hasHiddenHistory(scope)));
}

/** The deleted contacts that this person may restore. To anyone else a deleted contact is simply gone. */
export function recentlyDeleted(scope: Scope): SQL | undefined {
  return and(
    seesContact(scope),
    deletableBy(scope),
    not(contacts.erased),
    sql`${contacts.deletedAt} > ${restorableSince}`,
  );
}

export async function listDeleted(
  db: Db,
  scope: Scope,
  { limit, cursor }: PageQuery,
): Promise<Page<DeletedContact>> {
  const [lastAt, lastId] = cursor ? readCursor(cursor, position) : [];
  const rows = await db
    .select({ contact: contactColumns, deletedAt: sql`${contacts.deletedAt}`.mapWith(contacts.updatedAt) })
    .from(contacts)
    .where(
      and(
        recentlyDeleted(scope),
        cursor ? sql`(${contacts.deletedAt}, ${contacts.id}) < (${lastAt}, ${lastId})` : undefined,
      ),
    )
    .orderBy(desc(contacts.deletedAt), desc(contacts.id))
    .limit(limit + 1);
  return pageFrom(
    rows,
    limit,
    (row) => ({ ...asContact(row.contact), deletedAt: row.deletedAt.toISOString() }),
    (row) => [row.deletedAt, row.contact.id],
  );
}

/** Blanks every contact whose time for restoring has run out. */
async function eraseExpired(ctx: Context): Promise<void> {
  const expired = and(not(contacts.erased), sql`${contacts.deletedAt} <= ${restorableSince}`);
  for (;;) {
    const [next] = await ctx.db
      .select({ workspaceId: contacts.workspaceId })
      .from(contacts)
      .where(expired)
      .limit(1);
    if (!next) return;
    await changeBook(ctx, next.workspaceId, async (book) => {
      const rows = await book.tx
        .select({ id: contacts.id })
        .from(contacts)
        .where(and(eq(contacts.workspaceId, next.workspaceId), expired))
        .limit(contactLimits.bulkIds);
      await book.erase(rows.map((row) => row.id));
    });
  }
}

export const eraseDeletedContacts = defineJob({
  kind: 'erase-deleted-contacts',
  concurrency: 1,
  everyMs: 3_600_000,
  run: eraseExpired,
});
