import { mergeContacts, type MergeRequest } from '@staff-messaging/contract/contact-merge';
import type { Contact } from '@staff-messaging/contract/contacts';
import { inArray } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { emitTo } from '../live/emit';
import { memberRoom } from '../live/rooms';
import { changeBook } from './change-book';
import { readContact } from './contact-rows';
import { moveHistory, showInConversations } from './history';
import { checkedValues, refuseTakenPhones } from './save';
import { contacts } from './book-tables';

/** The contact `id` survives with the fields and history of both, and the source is erased. */
export async function mergeInto(
  ctx: Context,
  scope: Scope,
  id: string,
  { sourceId, rev, sourceRev, fields }: MergeRequest,
): Promise<Contact> {
  if (sourceId === id)
    throw new ApiError('invalid_request', 'A contact cannot be merged with itself.', {
      fields: { sourceId: 'invalid' },
    });
  return changeBook(ctx, scope.workspaceId, async (book) => {
    const { tx } = book;
    const survivor = await readContact(tx, scope, id);
    const source = await readContact(tx, scope, sourceId);
    if ((rev ?? survivor.rev) !== survivor.rev || (sourceRev ?? source.rev) !== source.rev) {
      throw new ApiError('edit_conflict', 'Somebody has changed the contact since it was read.');
    }
    const { values, overflow } = mergeContacts(survivor, source, fields);
    if (overflow.length > 0) {
      const codes = overflow.map((field) => [field, field === 'notes' ? 'too_long' : 'too_many'] as const);
      throw new ApiError('merge_overflow', 'Together they hold more than one contact can.', {
        fields: Object.fromEntries(codes),
      });
    }
    const merged = await checkedValues(tx, scope, values);
    await refuseTakenPhones(tx, scope, values.phones, [id, sourceId]);

    await book.erase([sourceId]);
    await book.rewrite([{ id, ...merged }]);
    // A partner who made one of the two must not gain what the other held.
    await tx
      .update(contacts)
      .set({ createdBy: null })
      .where(inArray(contacts.id, [id, sourceId]));
    await moveHistory(tx, sourceId, id);
    await showInConversations(tx, [id]);
    const { workspaceId } = scope;
    const creatorRooms = [survivor, source].flatMap(({ createdBy }) =>
      createdBy ? memberRoom(workspaceId, createdBy) : [],
    );
    tx.afterCommit(() => emitTo(ctx, creatorRooms, 'contacts:changed', { workspaceId }));
    return readContact(tx, scope, id);
  });
}
