import type { Contact } from '@staff-messaging/contract/contacts';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Caller, Scope } from '../access/scope';
import { seesContact, withinOwnBook } from '../access/visibility';
import type { Db } from '../db/query';
import { notFound } from '../errors';
import { contacts } from './book-tables';

const { id, workspaceId, rev, name, phones, email, company, tags, notes, createdBy, updatedAt } = contacts;
export const contactColumns = {
  id,
  workspaceId,
  rev,
  name,
  phones,
  email,
  company,
  tags,
  notes,
  createdBy,
  updatedAt,
};

export type ContactRow = Omit<Contact, 'updatedAt'> & { updatedAt: Date };

export function asContact(row: ContactRow): Contact {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

/** The contacts that this person may see and that are not deleted. */
export function liveContacts(scope: Scope): SQL | undefined {
  return and(seesContact(scope), isNull(contacts.deletedAt));
}

/** The same, for a list rather than a look-up by id. */
export function listedContacts(scope: Scope): SQL | undefined {
  return and(liveContacts(scope), withinOwnBook(scope));
}

export function contactsWithIds(db: Db, ids: string[], within: SQL | undefined): Promise<ContactRow[]> {
  return db
    .select(contactColumns)
    .from(contacts)
    .where(and(inArray(contacts.id, ids), within));
}

export async function readContact(db: Db, scope: Scope, contactId: string): Promise<Contact> {
  const [row] = await contactsWithIds(db, [contactId], liveContacts(scope));
  if (!row) throw notFound('contact');
  return asContact(row);
}

/** To somebody outside its workspace, a contact does not exist. */
export async function scopeOfContact(db: Db, caller: Caller, contactId: string): Promise<Scope> {
  const [row] = await db.select({ workspaceId }).from(contacts).where(eq(contacts.id, contactId));
  const scope = caller.scopes.find((held) => held.workspaceId === row?.workspaceId);
  if (!scope) throw notFound('contact');
  return scope;
}
