import { mergeContacts, type MergeRequest } from '@staff-messaging/contract/contact-merge';
import type { Contact } from '@staff-messaging/contract/contacts';
import { inArray } from 'drizzle-orm';
import { changeBook } from './change-book';
import { readContact } from './contact-rows';
import { checkedValues, refuseTakenPhones } from './save';
import { contacts } from './book-tables';
import { Refusal, type Scope, type Services } from './surroundings';

/** The contact `id` survives with the fields and history of both, and the source is erased. */
export async function mergeInto(
  services: Services,
  scope: Scope,
  id: string,
  { sourceId, rev, sourceRev, fields }: MergeRequest,
): Promise<Contact> {
  if (sourceId === id) throw new Refusal('invalid_request', { fields: { sourceId: 'invalid' } });
  return changeBook(services, scope.workspaceId, async (book) => {
    const { tx } = book;
    const survivor = await readContact(tx, scope, id);
    const source = await readContact(tx, scope, sourceId);
    if ((rev ?? survivor.rev) !== survivor.rev || (sourceRev ?? source.rev) !== source.rev) {
      throw new Refusal('edit_conflict');
    }
    const { values, overflow } = mergeContacts(survivor, source, fields);
    if (overflow.length > 0) {
      const codes = overflow.map((field) => [field, field === 'notes' ? 'too_long' : 'too_many'] as const);
      throw new Refusal('merge_overflow', { fields: Object.fromEntries(codes) });
    }
    const merged = await checkedValues(tx, scope, values);
    await refuseTakenPhones(tx, scope, values.phones, [id, sourceId]);

    await book.notifyViewersOf([id, sourceId]);
    await book.erase([sourceId]);
    await book.rewrite([{ id, ...merged }]);
    // A partner who made one of the two must not gain what the other held.
    await tx
      .update(contacts)
      .set({ createdBy: null })
      .where(inArray(contacts.id, [id, sourceId]));
    await book.moveHistory(sourceId, id);
    await book.showInConversations([id]);
    return readContact(tx, scope, id);
  });
}
