import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ListedMembership, MembershipGrant, MembershipsQuery } from '@staff-messaging/contract/admin';
import type { Page, PageQuery } from '@staff-messaging/contract/common';
import type { Teammate } from '@staff-messaging/contract/workspaces';
import type { Scope } from '../access/scope';
import { audit, type Origin } from '../audit/trail';
import { deviceRegistrations } from '../auth/tables';
import type { Tx } from '../context';
import type { Db } from '../db/query';
import { byName, matching, sortedPage } from '../db/sorted-page';
import { announceList, announceMemberships } from '../live/announce';
import { livingUser } from '../users/profile';
import { users } from '../users/tables';
import { memberships, teams } from './tables';
import { badReference, checkWorkspaceId } from './workspaces';

export async function setMembership(
  tx: Tx,
  origin: Origin,
  asked: MembershipGrant,
): Promise<MembershipGrant> {
  const { userId, workspaceId, ...rest } = asked;
  const terms = { ...rest, teamIds: [...new Set(asked.teamIds)].sort() };
  // The locks keep the account and the teams from being deleted in between.
  const [user] = await tx.select({ id: users.id }).from(users).where(livingUser(userId)).for('share');
  if (!user) throw badReference('userId');
  await checkWorkspaceId(tx, workspaceId);
  const known = await tx
    .select({ id: teams.id })
    .from(teams)
    .where(and(eq(teams.workspaceId, workspaceId), inArray(teams.id, terms.teamIds)))
    .for('share');
  if (known.length < terms.teamIds.length) throw badReference('teamIds');

  await tx
    .insert(memberships)
    .values({ userId, workspaceId, ...terms })
    .onConflictDoUpdate({ target: [memberships.userId, memberships.workspaceId], set: terms });
  if (!terms.active)
    await tx.delete(deviceRegistrations).where(sql`user_id = ${userId} and workspace_id = ${workspaceId}`);
  await audit(tx, origin, 'membership_set', { userId, workspaceId, details: terms });
  announceMemberships(tx, workspaceId, [userId]);
  announceList(tx, workspaceId, 'teammates');
  return { userId, workspaceId, ...terms };
}

export function listMemberships(db: Db, query: MembershipsQuery): Promise<Page<ListedMembership>> {
  return sortedPage(
    db,
    sql`select user_id as "userId", workspace_id as "workspaceId", role, team_ids as "teamIds", active,
        display_name as "displayName", email, w.name as "workspaceName",
        ${byName(sql`display_name || ' ' || w.name`, sql`user_id::text || workspace_id`)}
      from memberships join users u on u.id = user_id join workspaces w on w.id = workspace_id
      where deleted_at is null
        and ${matching(sql`workspace_id`, query.workspaceId)} and ${matching(sql`user_id`, query.userId)}`,
    query,
  );
}

/** Those who can be given work. */
export function listTeammates(db: Db, scope: Scope, page: PageQuery): Promise<Page<Teammate>> {
  return sortedPage(
    db,
    sql`select id, display_name as "displayName", role, team_ids as "teamIds", availability,
        ${byName(sql`display_name`, sql`id`)}
      from memberships join users on id = user_id
      where workspace_id = ${scope.workspaceId} and active and not disabled`,
    page,
  );
}
