import { randomUUID } from 'node:crypto';
import {
  contactFieldsIn,
  type Contact,
  type ContactEdit,
  type ContactFields,
  type ContactValues,
} from '@staff-messaging/contract/contacts';
import { fieldCodes } from '@staff-messaging/contract/errors';
import { phoneMatchKey, readPhone } from '@staff-messaging/contract/phones';
import type { Scope } from '../access/scope';
import type { Context } from '../context';
import type { Db } from '../db/query';
import { ApiError } from '../errors';
import { sendContactNews } from '../live/announce';
import { insertContacts, PhoneTaken } from './book-writes';
import { changeBook } from './change-book';
import { contactsWithIds, liveContacts, readContact } from './contact-rows';
import { showInConversations } from './history';
import { phoneOwners } from './phone-owners';
import { storedValues } from './stored-values';
import { spelledAsInUse } from './tag-spelling';

const schemas = new Map<string, ReturnType<typeof contactFieldsIn>>();

/** The values that typed fields stand for in this workspace. */
export async function checkedValues(db: Db, scope: Scope, typed: ContactFields): Promise<ContactValues> {
  const schema = schemas.get(scope.country) ?? contactFieldsIn(scope.country);
  schemas.set(scope.country, schema);
  const { data, error } = schema.safeParse(typed, { reportInput: true });
  if (error)
    throw new ApiError('invalid_request', 'Some fields are not valid.', { fields: fieldCodes(error.issues) });
  return { ...data, tags: await spelledAsInUse(db, scope, data.tags) };
}

/** Refuses the first number that a contact other than `ownIds` holds, naming it only to someone who may see it. */
export async function refuseTakenPhones(
  db: Db,
  scope: Scope,
  typed: string[] = [],
  ownIds: string[] = [],
): Promise<void> {
  const keys = typed.map((text) => {
    const reading = readPhone(text, scope.country);
    return reading.ok ? phoneMatchKey(reading.e164) : '';
  });
  const owners = await phoneOwners(db, scope.workspaceId, keys);
  for (const [index, key] of keys.entries()) {
    const ownerId = owners.get(key);
    if (ownerId === undefined || ownIds.includes(ownerId)) continue;
    const [visible] = await contactsWithIds(db, [ownerId], liveContacts(scope));
    const fields = { [`phones.${index}`]: 'duplicate_phone' };
    throw new ApiError('duplicate_phone', 'Another contact has this number.', {
      fields,
      contactId: visible?.id,
    });
  }
}

export async function createContact(ctx: Context, scope: Scope, typed: ContactFields): Promise<Contact> {
  const { db } = ctx;
  const { workspaceId, userId } = scope;
  const values = await checkedValues(db, scope, typed);
  const id = randomUUID();
  const at = new Date();
  try {
    await insertContacts(db, workspaceId, userId, [{ id, ...storedValues(values) }], at);
  } catch (error) {
    if (!(error instanceof PhoneTaken)) throw error;
    await refuseTakenPhones(db, scope, typed.phones);
    // Its holder has let the number go since.
    return createContact(ctx, scope, typed);
  }
  sendContactNews(ctx, workspaceId, [id]);
  return { id, workspaceId, rev: 1, ...values, createdBy: userId, updatedAt: at.toISOString() };
}

export async function editContact(
  ctx: Context,
  scope: Scope,
  id: string,
  edit: ContactEdit,
): Promise<Contact> {
  return changeBook(ctx, scope.workspaceId, async (book) => {
    const before = await readContact(book.tx, scope, id);
    const values = await checkedValues(book.tx, scope, edit);
    if (before.rev !== edit.rev)
      throw new ApiError('edit_conflict', 'Somebody has changed the contact since it was read.');
    await refuseTakenPhones(book.tx, scope, edit.phones, [id]);
    await book.rewrite([{ id, ...values }]);
    await showInConversations(book.tx, [id]);
    return readContact(book.tx, scope, id);
  });
}
