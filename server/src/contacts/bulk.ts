import {
  contactLimits,
  distinctTags,
  tagKey,
  type BulkChange,
  type BulkResult,
} from '@staff-messaging/contract/contacts';
import { phoneMatchKey } from '@staff-messaging/contract/phones';
import { and } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import type { Context } from '../context';
import { changeBook, type BookChange } from './change-book';
import { contactsWithIds, liveContacts, type ContactRow } from './contact-rows';
import { deletableBy, recentlyDeleted } from './deleted';
import { showInConversations } from './history';
import { phoneOwners } from './phone-owners';
import { spelledAsInUse, spellingsInUse } from './tag-spelling';

type Outcome = Pick<BulkResult, 'done'> & Partial<BulkResult>;

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

async function retag(
  book: BookChange,
  rows: ContactRow[],
  tagsFor: (tags: string[]) => string[],
): Promise<Outcome> {
  const results = rows.map((row) => ({ ...row, tags: tagsFor(row.tags), before: row.tags.length }));
  const fitting = results.filter(({ tags }) => tags.length <= contactLimits.tags);
  await book.rewrite(fitting.filter(({ tags, before }) => tags.length !== before));
  const refused = results.filter(({ tags }) => tags.length > contactLimits.tags);
  return { done: idsOf(fitting), refused: refused.map(({ id }) => ({ id, code: 'too_many_tags' })) };
}

async function remove(book: BookChange, rows: ContactRow[]): Promise<Outcome> {
  await book.rewrite(rows, 'deleted');
  await showInConversations(book.tx, idsOf(rows));
  return { done: idsOf(rows) };
}

async function restore(book: BookChange, scope: Scope, rows: ContactRow[]): Promise<Outcome> {
  const owners = await phoneOwners(
    book.tx,
    scope.workspaceId,
    rows.flatMap(({ phones }) => phones.map(phoneMatchKey)),
  );
  const spellings = await spellingsInUse(book.tx, scope, [
    ...new Set(rows.flatMap(({ tags }) => tags.map(tagKey))),
  ]);
  const takenPhones: BulkResult['takenPhones'] = [];
  const restored = rows.map((row) => {
    const taken = row.phones.filter((phone) => owners.has(phoneMatchKey(phone)));
    const phones = row.phones.filter((phone) => !taken.includes(phone));
    phones.forEach((phone) => owners.set(phoneMatchKey(phone), row.id));
    takenPhones.push(...taken.map((phone) => ({ id: row.id, phone })));
    const noted = [row.notes, ...taken].filter(Boolean).join('\n');
    const tags = row.tags.map((tag) => spellings.get(tagKey(tag)) ?? tag);
    return { ...row, phones, tags, notes: noted.length <= contactLimits.notesChars ? noted : row.notes };
  });
  await book.rewrite(restored);
  await showInConversations(book.tx, idsOf(rows));
  return { done: idsOf(rows), takenPhones };
}

async function apply(
  book: BookChange,
  scope: Scope,
  change: BulkChange,
  rows: ContactRow[],
): Promise<Outcome> {
  if (!('tags' in change))
    return change.action === 'delete' ? remove(book, rows) : restore(book, scope, rows);
  if (change.action === 'untag') {
    const keys = new Set(change.tags.map(tagKey));
    return retag(book, rows, (tags) => tags.filter((tag) => !keys.has(tagKey(tag))));
  }
  const added = await spelledAsInUse(book.tx, scope, change.tags);
  return retag(book, rows, (tags) => distinctTags([...tags, ...added]));
}

export function changeMany(ctx: Context, scope: Scope, change: BulkChange): Promise<BulkResult> {
  const ids = [...new Set(change.ids)];
  const visible = change.action === 'restore' ? recentlyDeleted(scope) : liveContacts(scope);
  const allowed = 'tags' in change ? visible : and(visible, deletableBy(scope));
  return changeBook(ctx, scope.workspaceId, async (book) => {
    const rows = await contactsWithIds(book.tx, ids, allowed);
    const found = new Set(idsOf(rows));
    const missing = ids.filter((id) => !found.has(id));
    const seen = new Set(missing.length > 0 ? idsOf(await contactsWithIds(book.tx, missing, visible)) : []);
    const { done, refused = [], takenPhones = [] } = await apply(book, scope, change, rows);
    const unreached = missing.map((id) => ({ id, code: seen.has(id) ? 'forbidden' : 'not_found' }) as const);
    return { done, refused: [...unreached, ...refused], takenPhones };
  });
}
