import type { SyncPage, SyncRow } from '@staff-messaging/contract/contact-sync';
import { and, count, eq, gt, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import { seesWholeBook } from '../access/visibility';
import type { Db } from '../db/query';
import { listedContacts } from './contact-rows';
import { contactBooks, contacts } from './book-tables';

const PAGE_ROWS = 5000;
/** The epoch, the last change held, and the change at which the first load began. */
const CURSOR = /^([\da-f-]{36})\.(\d{1,15})\.(\d{1,15})$/;

const { id, rev, name, company, email, phones, tags, searchText, changeSeq, deletedAt } = contacts;
const columns = { id, rev, name, company, email, phones, tags, searchText, changeSeq, deletedAt };

function asSyncRow(row: Pick<typeof contacts.$inferSelect, keyof typeof columns>): SyncRow {
  return [row.id, row.rev, row.name, row.company, row.email, row.phones, row.tags, row.searchText];
}

/** What a partner sees changes with assignments, which the counter knows nothing of. */
async function wholeBook(db: Db, scope: Scope): Promise<SyncPage> {
  const rows = await db.select(columns).from(contacts).where(listedContacts(scope));
  return { reset: true, rows: rows.map(asSyncRow), removedIds: [], cursor: '', remaining: 0 };
}

async function countOf(db: Db, where: SQL | undefined): Promise<number> {
  const [total] = await db.select({ value: count() }).from(contacts).where(where);
  return total?.value ?? 0;
}

/** The changes after a cursor, oldest first. */
export async function syncContacts(db: Db, scope: Scope, cursor = ''): Promise<SyncPage> {
  const [book] = await db.select().from(contactBooks).where(eq(contactBooks.workspaceId, scope.workspaceId));
  if (!book || !seesWholeBook(scope)) return wholeBook(db, scope);

  const [, epoch, held, began] = CURSOR.exec(cursor) ?? [];
  // A cursor ahead of the counter was given out before the database went back to a backup.
  const reset = epoch !== book.epoch || Math.max(Number(held), Number(began)) > book.counter;
  const loadBegan = reset ? book.counter : Number(began);
  const changesAfter = (seq: number): SQL | undefined =>
    and(
      eq(contacts.workspaceId, scope.workspaceId),
      gt(changeSeq, seq),
      lte(changeSeq, book.counter),
      // A phone never held what was deleted before its first load.
      or(isNull(deletedAt), gt(changeSeq, loadBegan)),
    );

  const changes = await db
    .select(columns)
    .from(contacts)
    .where(changesAfter(reset ? 0 : Number(held)))
    .orderBy(changeSeq)
    .limit(PAGE_ROWS);
  const reached = changes[PAGE_ROWS - 1]?.changeSeq ?? book.counter;
  return {
    reset,
    rows: changes.filter((row) => row.deletedAt === null).map(asSyncRow),
    removedIds: changes.filter((row) => row.deletedAt !== null).map((row) => row.id),
    cursor: `${book.epoch}.${reached}.${loadBegan}`,
    remaining: reached < book.counter ? await countOf(db, changesAfter(reached)) : 0,
  };
}
