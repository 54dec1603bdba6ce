import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { ProfileChange, User } from '@staff-messaging/contract/users';
import type { Tx } from '../context';
import type { Db } from '../db/query';
import { notFound } from '../errors';
import { announceList } from '../live/announce';
import { memberships } from '../workspaces/tables';
import { users } from './tables';

/** Only a deleted account lacks a name and an address. */
export const profile = {
  id: users.id,
  email: sql<string>`${users.email}`,
  displayName: sql<string>`${users.displayName}`,
  locale: users.locale,
  availability: users.availability,
  notifyMessages: users.notifyMessages,
  notifyCalls: users.notifyCalls,
  createdAt: users.createdAt,
};

export function livingUser(userId: string): SQL {
  return sql`${eq(users.id, userId)} and ${isNull(users.deletedAt)}`;
}

export async function readProfile(db: Db, userId: string): Promise<User> {
  const [found] = await db.select(profile).from(users).where(livingUser(userId));
  if (!found) throw notFound('user');
  return found;
}

/** Tells colleagues in each of the person's workspaces. */
export async function announceTeammate(tx: Tx, userId: string): Promise<void> {
  const held = await tx
    .select({ workspaceId: memberships.workspaceId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), memberships.active));
  for (const { workspaceId } of held) announceList(tx, workspaceId, 'teammates');
}

export async function changeProfile(tx: Tx, userId: string, change: ProfileChange): Promise<User> {
  if (Object.keys(change).length > 0) await tx.update(users).set(change).where(livingUser(userId));
  if (change.displayName ?? change.availability) await announceTeammate(tx, userId);
  return readProfile(tx, userId);
}
