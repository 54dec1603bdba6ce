import { eq, sql } from 'drizzle-orm';
import { auditEntries } from '../audit/tables';
import { audit, type Origin } from '../audit/trail';
import { phoneNumbers } from '../channels/tables';
import type { Tx } from '../context';
import { conversations } from '../conversations/tables';
import { announceConversations, announceList } from '../live/announce';
import { quickReplies } from '../quick-replies/tables';
import { memberships } from '../workspaces/tables';
import { lockAccount, signOutEverywhere } from './accounts';
import { announceTeammate } from './profile';
import { users } from './tables';

const unset = sql`default`;

async function handBackWork(tx: Tx, userId: string): Promise<void> {
  const unassigned = await tx
    .update(conversations)
    .set({ assigneeId: null, rev: sql`rev + 1` })
    .where(eq(conversations.assigneeId, userId))
    .returning({ id: conversations.id });
  announceConversations(
    tx,
    unassigned.map(({ id }) => id),
  );
  const freed = await tx
    .update(phoneNumbers)
    .set({ assignedUserId: null })
    .where(eq(phoneNumbers.assignedUserId, userId))
    .returning({ workspaceId: phoneNumbers.workspaceId });
  for (const { workspaceId } of freed) announceList(tx, workspaceId, 'numbers');
}

/** Leaves only the id and `deletedAt`, so that what the person sent reads as a former member's. */
export async function deleteAccount(tx: Tx, origin: Origin, userId: string): Promise<void> {
  await lockAccount(tx, userId);
  await signOutEverywhere(tx, userId);
  await announceTeammate(tx, userId);
  await tx.update(memberships).set({ active: false, teamIds: [] }).where(eq(memberships.userId, userId));
  await tx.delete(quickReplies).where(eq(quickReplies.ownerUserId, userId));
  await handBackWork(tx, userId);
  await tx
    .update(users)
    .set({
      email: null,
      displayName: null,
      passwordHash: null,
      locale: unset,
      availability: unset,
      notifyMessages: unset,
      notifyCalls: unset,
      createdAt: sql`now()`,
      deletedAt: sql`now()`,
    })
    .where(eq(users.id, userId));
  await audit(tx, origin, 'account_deleted', { userId });
  await tx
    .update(auditEntries)
    .set({ networkAddress: null })
    .where(sql`user_id = ${userId} and actor = 'user'`);
}
