import type { ChannelKind } from '@staff-messaging/contract/channels';
import type { Conversation, NewConversation } from '@staff-messaging/contract/conversations';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import { seesContact, seesConversation } from '../access/visibility';
import { channels } from '../channels/tables';
import { contacts } from '../contacts/book-tables';
import type { Tx } from '../context';
import { ApiError } from '../errors';
import { announceContacts, announceConversations } from '../live/announce';
import { addressKey } from './address';
import { NEXT_REV } from './change';
import { conversationWhere } from './find';
import { badReference } from './references';
import { conversations } from './tables';

interface Reachable {
  phones: string[];
  email: string | null;
}

/** A web visitor can't be written to first. */
function addressesOn(channelType: ChannelKind, { phones, email }: Reachable): string[] {
  return { external_chat: phones, sms: phones, email: email ? [email] : [], web: [] }[channelType];
}

/** The address's last contact was deleted, so its history passes to the contact that has it now. */
async function relink(tx: Tx, { id, workspaceId }: Conversation, contactId: string): Promise<Conversation> {
  await tx.update(conversations).set({ contactId, rev: NEXT_REV }).where(eq(conversations.id, id));
  announceConversations(tx, [id]);
  announceContacts(tx, workspaceId, [contactId]);
  return (await conversationWhere(tx, sql`c.id = ${id}`))!;
}

export async function openConversation(
  tx: Tx,
  scope: Scope,
  { contactId, channelId, address }: NewConversation,
): Promise<{ conversation: Conversation; created: boolean }> {
  const { workspaceId, userId } = scope;
  // Held, so that a merge can't move the contact's history and miss this conversation.
  const [contact] = await tx
    .select({ phones: contacts.phones, email: contacts.email })
    .from(contacts)
    .where(and(eq(contacts.id, contactId), isNull(contacts.deletedAt), seesContact(scope)))
    .for('share');
  if (!contact) throw badReference('contactId');
  const [channel] = await tx
    .select({ type: channels.type })
    .from(channels)
    .where(
      and(eq(channels.id, channelId), eq(channels.workspaceId, workspaceId), eq(channels.retired, false)),
    );
  if (!channel) throw badReference('channelId');

  const key = addressKey(channel.type, address);
  const own = addressesOn(channel.type, contact).find((each) => addressKey(channel.type, each) === key);
  const inserted = own
    ? await tx
        .insert(conversations)
        .values({ workspaceId, channelId, contactId, address: own, addressKey: key, assigneeId: userId })
        .onConflictDoNothing()
        .returning({ id: conversations.id })
    : [];

  const conversation = await conversationWhere(
    tx,
    sql`c.channel_id = ${channelId} and c.address_key = ${key} and ${seesConversation(scope)}`,
  );
  if (!own && conversation?.contactId !== contactId) throw badReference('address');
  if (!conversation) throw new ApiError('forbidden', 'Someone else has the conversation with this address');

  if (conversation.contact === null) {
    return { conversation: await relink(tx, conversation, contactId), created: false };
  }
  const created = inserted.length > 0;
  if (created) announceConversations(tx, [conversation.id]);
  return { conversation, created };
}
