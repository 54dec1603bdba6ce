import type { Contact } from '@staff-messaging/contract/contacts';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { contacts } from './book-tables';
import { Refusal, type Db, type Scope } from './surroundings';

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
  return and(scope.visibleContacts, isNull(contacts.deletedAt));
}

export function contactsWithIds(db: Db, ids: string[], within: SQL | undefined): Promise<ContactRow[]> {
  return db
    .select(contactColumns)
    .from(contacts)
    .where(and(inArray(contacts.id, ids), within));
}

export async function readContact(db: Db, scope: Scope, contactId: string): Promise<Contact> {
  const [row] = await contactsWithIds(db, [contactId], liveContacts(scope));
  if (!row) throw new Refusal('not_found');
  return asContact(row);
}

export async function workspaceOfContact(db: Db, contactId: string): Promise<string | undefined> {
  const [row] = await db.select({ workspaceId }).from(contacts).where(eq(contacts.id, contactId));
  return row?.workspaceId;
}
