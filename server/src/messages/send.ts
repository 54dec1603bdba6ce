import type { Message, MessageType, NewMessage } from '@staff-messaging/contract/messages';
import { replyWindowLeftMs } from '@staff-messaging/contract/reply-window';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../access/scope';
import type { Tx } from '../context';
import { NEXT_REV } from '../conversations/change';
import { lockConversation, type LockedConversation } from '../conversations/find';
import { conversations } from '../conversations/tables';
import { rows } from '../db/query';
import { queueDelivery } from '../delivery/deliver';
import { ApiError } from '../errors';
import { announceMessage } from '../live/announce';
import { contentOf } from './content';
import { anyMessageWhere, findMessage, messageWhere } from './find';
import { searchVector } from './search-words';
import { messages } from './tables';

function demandOpenWindow({ channelType, lastInboundAt }: LockedConversation, type: MessageType): void {
  if (type !== 'template' && replyWindowLeftMs(channelType, lastInboundAt, Date.now()) === 0) {
    throw new ApiError('reply_window_closed', 'Only a template can be sent until the customer writes again');
  }
}

/** Tells a sender who has lost sight of a message that it was taken, and nothing else about it. */
async function refuseHidden(tx: Tx, sameSend: SQL, error: unknown): Promise<never> {
  if (error instanceof ApiError && error.code === 'not_found') {
    const taken = await rows(tx, sql`select 1 from messages m where ${sameSend}`);
    if (taken.length > 0) throw new ApiError('already_exists', 'This message has been sent already');
  }
  throw error;
}

export async function storeReply(
  tx: Tx,
  caller: Caller,
  sent: NewMessage,
): Promise<{ message: Message; created: boolean }> {
  const { conversationId, clientId, type } = sent;
  const sameSend = sql`m.sender_user_id = ${caller.userId} and m.client_id = ${clientId}`;
  const hidden = (error: unknown): Promise<never> => refuseHidden(tx, sameSend, error);
  const conversation = await lockConversation(tx, caller, conversationId).catch(hidden);
  const { workspaceId, channelId, assigneeId, teamId } = conversation;

  // Before any rule: a repeat must get its answer even if the window has closed since the first try.
  const first = await messageWhere(tx, caller, sameSend);
  if (first) return { message: first, created: false };

  demandOpenWindow(conversation, type);
  const content = await contentOf(tx, caller.scope(workspaceId), channelId, sent);
  const seq = conversation.lastSeq + 1;
  const [stored] = await tx
    .insert(messages)
    .values({
      ...content,
      workspaceId,
      conversationId,
      channelId,
      seq,
      type,
      clientId,
      direction: 'out',
      status: 'queued',
      senderUserId: caller.userId,
      search: searchVector(content.body ?? ''),
    })
    // The lock doesn't cover the same clientId racing into another conversation.
    .onConflictDoNothing()
    .returning({ id: messages.id });

  if (!stored) return { message: await findMessage(tx, caller, sameSend).catch(hidden), created: false };

  await tx
    .update(conversations)
    .set({
      lastSeq: seq,
      lastMessageId: stored.id,
      lastMessageAt: sql`greatest(${conversations.lastMessageAt}, now())`,
      assigneeId: assigneeId ?? caller.userId,
      rev: NEXT_REV,
    })
    .where(eq(conversations.id, conversationId));
  await queueDelivery(tx, { id: stored.id, conversationId, channelId });
  announceMessage(tx, stored.id, 'message:new', assigneeId ? {} : { before: { assigneeId, teamId } });
  // Access was judged at the lock. A refusal now would undo the message while saying that it was taken.
  return { message: (await anyMessageWhere(tx, sql`m.id = ${stored.id}`))!, created: true };
}

/**
 * After a timeout the channel may have the message already, so it keeps its delivery id and the bridge
 * sends it at most once. Only a definite refusal earns a new id.
 */
export async function requeueFailed(tx: Tx, caller: Caller, id: string): Promise<Message> {
  const thisMessage = sql`m.id = ${id}`;
  const { conversationId, type } = await findMessage(tx, caller, thisMessage);
  const conversation = await lockConversation(tx, caller, conversationId);

  const requeued = await rows(
    tx,
    sql`
      update messages set status = 'queued', error_code = null, refused = false, rev = rev + 1,
        delivery_id = case when refused then gen_random_uuid() else delivery_id end,
        external_message_id = case when refused then null else external_message_id end
      where id = ${id} and direction = 'out' and status = 'failed'
      returning id`,
  );
  if (requeued.length === 0) throw new ApiError('wrong_state', 'Only a failed message can be retried');
  demandOpenWindow(conversation, type);

  await queueDelivery(tx, { id, conversationId, channelId: conversation.channelId });
  announceMessage(tx, id, 'message:status');
  return findMessage(tx, caller, thisMessage);
}
