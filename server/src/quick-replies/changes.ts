import { randomUUID } from 'node:crypto';
import { limits } from '@staff-messaging/contract/limits';
import type { QuickReply, QuickReplyFields } from '@staff-messaging/contract/quick-replies';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { demand, type Caller, type Scope } from '../access/scope';
import type { Tx } from '../context';
import { demandListRoom } from '../db/list-room';
import { refuseTaken } from '../db/refuse-taken';
import { notFound } from '../errors';
import { announceList } from '../live/announce';
import { quickReplies } from './tables';

export function offeredTo(userId: string): SQL | undefined {
  return or(isNull(quickReplies.ownerUserId), eq(quickReplies.ownerUserId, userId));
}

const refuseTakenShortcut = refuseTaken(
  'quick_replies_shortcut_unique',
  'shortcut',
  'Another quick reply has this shortcut.',
);

async function lockQuickReply(tx: Tx, caller: Caller, id: string): Promise<QuickReply> {
  const offered = and(eq(quickReplies.id, id), offeredTo(caller.userId));
  const [found] = await tx.select().from(quickReplies).where(offered).for('update');
  const scope = found && caller.scopes.find((held) => held.workspaceId === found.workspaceId);
  if (!found || !scope) throw notFound('quick reply');
  if (found.ownerUserId === null) demand(scope, 'manageSharedQuickReplies');
  return found;
}

export async function addQuickReply(
  tx: Tx,
  scope: Scope,
  { shortcut, text, shared }: QuickReplyFields & { shared: boolean },
): Promise<QuickReply> {
  if (shared) demand(scope, 'manageSharedQuickReplies');
  const { workspaceId, userId } = scope;
  const added = { id: randomUUID(), workspaceId, ownerUserId: shared ? null : userId, shortcut, text };
  await demandListRoom(tx, workspaceId, {
    table: quickReplies,
    where: sql`workspace_id = ${workspaceId} and owner_user_id is not distinct from ${added.ownerUserId}`,
    most: limits.quickReplies,
    called: 'quick replies',
    field: 'shortcut',
  });
  await tx.insert(quickReplies).values(added).catch(refuseTakenShortcut);
  announceList(tx, workspaceId, 'quickReplies');
  return added;
}

export async function changeQuickReply(
  tx: Tx,
  caller: Caller,
  id: string,
  change: Partial<QuickReplyFields>,
): Promise<QuickReply> {
  const changed = { ...(await lockQuickReply(tx, caller, id)), ...change };
  await tx.update(quickReplies).set(changed).where(eq(quickReplies.id, id)).catch(refuseTakenShortcut);
  announceList(tx, changed.workspaceId, 'quickReplies');
  return changed;
}

export async function dropQuickReply(tx: Tx, caller: Caller, id: string): Promise<void> {
  const { workspaceId } = await lockQuickReply(tx, caller, id);
  await tx.delete(quickReplies).where(eq(quickReplies.id, id));
  announceList(tx, workspaceId, 'quickReplies');
}
