import type { InboundMessage, Sender } from '@staff-messaging/contract/bridge';
import type { ChannelRow } from '@staff-messaging/contract/channels';
import { sql } from 'drizzle-orm';
import { queueMediaCopy, type KeptFile } from '../attachments/inbound';
import { lockBook } from '../contacts/book-writes';
import { contactForSender } from '../contacts/sender-contact';
import type { Tx } from '../context';
import { addressKey } from '../conversations/address';
import { rows, type Db } from '../db/query';
import { announceContacts, announceMessage } from '../live/announce';
import { searchVector } from '../messages/search-words';

export type ReceivingChannel = Pick<ChannelRow, 'id' | 'workspaceId' | 'type'>;
/** A bridge names `media` that is fetched afterwards. A mailbox has stored its `file` beforehand. */
export type Incoming = Omit<InboundMessage, 'type'> & { file?: KeptFile };

/**
 * Adds the message to its sender's conversation, in one statement, unless it is there already.
 * False means that the sender has no conversation yet, or that its contact was deleted.
 */
async function appendToThread(tx: Tx, channel: ReceivingChannel, hook: Incoming): Promise<boolean> {
  // A bridge's fast clock must not hold the reply window open.
  const sentAt = new Date(Math.max(0, Math.min(Date.parse(hook.sentAt), Date.now())));
  const text = hook.text || null;
  const [outcome] = await rows<{ messageId: string | null }>(
    tx,
    sql`
      with thread as (
        select id, workspace_id, channel_id, last_seq from conversations c
        where channel_id = ${channel.id} and address_key = ${addressKey(channel.type, hook.from.address)}
          and (select deleted_at is null from contacts where contacts.id = c.contact_id)
        for no key update
      ),
      added as (
        insert into messages (workspace_id, conversation_id, channel_id, seq, direction, type, body, search,
          external_message_id, status, sent_at, created_at, attachment_id, error_code)
        select workspace_id, id, channel_id, last_seq + 1, 'in', ${(hook.media ?? hook.file)?.kind ?? 'text'}, ${text},
          ${text && searchVector(text)}::tsvector, ${hook.id}, 'delivered', ${sentAt}, clock_timestamp(),
          ${hook.file?.attachmentId ?? null}::uuid, ${hook.file?.errorCode ?? null}
        from thread
        on conflict (channel_id, direction, external_message_id) do nothing
        returning id, conversation_id, seq, sent_at, created_at
      ),
      raised as (
        update conversations c set rev = rev + 1, status = 'open', address = ${hook.from.address},
          last_seq = added.seq, last_message_id = added.id, last_message_at = added.created_at,
          last_inbound_at = greatest(last_inbound_at, added.sent_at), unread_count = unread_count + 1
        from added where c.id = added.conversation_id
      )
      select (select id from added) as "messageId"
      where exists (select from thread) or exists (
        select from messages
        where channel_id = ${channel.id} and direction = 'in' and external_message_id = ${hook.id})`,
  );
  if (outcome?.messageId) {
    if (hook.media) await queueMediaCopy(tx, outcome.messageId, channel.id, hook.media);
    announceMessage(tx, outcome.messageId, 'message:new', { push: true });
  }
  return outcome !== undefined;
}

async function linkSender(tx: Tx, channel: ReceivingChannel, sender: Sender): Promise<void> {
  const contactId = await contactForSender(tx, channel.workspaceId, sender, channel.type);
  await rows(
    tx,
    sql`
      insert into conversations (workspace_id, channel_id, address, address_key, contact_id)
      values (${channel.workspaceId}, ${channel.id}, ${sender.address},
        ${addressKey(channel.type, sender.address)}, ${contactId})
      on conflict (channel_id, address_key) do update set contact_id = excluded.contact_id`,
  );
  announceContacts(tx, channel.workspaceId, [contactId]);
}

export async function hasReceived(db: Db, channelId: string, externalId: string): Promise<boolean> {
  const found = await rows(
    db,
    sql`select from messages
      where channel_id = ${channelId} and direction = 'in' and external_message_id = ${externalId}`,
  );
  return found.length > 0;
}

export async function receiveMessage(tx: Tx, channel: ReceivingChannel, hook: Incoming): Promise<void> {
  if (await appendToThread(tx, channel, hook)) return;
  // A new sender's messages queue at the contact book, and all but the first then find the conversation.
  await lockBook(tx, channel.workspaceId);
  if (await appendToThread(tx, channel, hook)) return;
  await linkSender(tx, channel, hook.from);
  if (!(await appendToThread(tx, channel, hook))) throw new Error('A linked sender has no conversation');
}
