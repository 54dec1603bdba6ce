import type { Conversation, ConversationChange } from '@staff-messaging/contract/conversations';
import { mayAssign } from '@staff-messaging/contract/roles';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../access/scope';
import type { Tx } from '../context';
import { ApiError } from '../errors';
import { announceConversations } from '../live/announce';
import { conversationWhere, findConversation, lockConversation } from './find';
import { holdReferences } from './references';
import { conversations } from './tables';

export const NEXT_REV = sql`${conversations.rev} + 1`;

/** Answers with the new row even when the change has put it out of the caller's sight. */
export async function changeConversation(
  tx: Tx,
  caller: Caller,
  id: string,
  change: ConversationChange,
): Promise<Conversation> {
  // Removing a label or a member locks that row and then its conversations, so this keeps the same order.
  const { workspaceId } = await findConversation(tx, caller, id);
  await holdReferences(tx, workspaceId, change);
  const before = await lockConversation(tx, caller, id);

  const { assigneeId = before.assigneeId, teamId = before.teamId } = change;
  const reassigned = assigneeId !== before.assigneeId || teamId !== before.teamId;
  if (reassigned && !mayAssign(caller.scope(workspaceId), before.assigneeId)) {
    throw new ApiError('forbidden', 'Only support staff can reassign a colleague’s conversation');
  }

  const labelIds = change.labelIds && [...new Set(change.labelIds)];
  await tx
    .update(conversations)
    .set({ status: change.status, assigneeId, teamId, labelIds, rev: NEXT_REV })
    .where(eq(conversations.id, id));
  announceConversations(tx, [id], reassigned ? { before } : {});
  return (await conversationWhere(tx, sql`c.id = ${id}`))!;
}

export async function clearUnread(tx: Tx, caller: Caller, id: string): Promise<Conversation> {
  const { unreadCount } = await lockConversation(tx, caller, id);
  if (unreadCount > 0) {
    await tx.update(conversations).set({ unreadCount: 0, rev: NEXT_REV }).where(eq(conversations.id, id));
    announceConversations(tx, [id]);
  }
  return findConversation(tx, caller, id);
}
