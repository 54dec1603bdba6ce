import { eq, sql } from 'drizzle-orm';
import type { TeamsQuery } from '@staff-messaging/contract/admin';
import type { Page } from '@staff-messaging/contract/common';
import type { Team } from '@staff-messaging/contract/workspaces';
import { audit, type Origin } from '../audit/trail';
import type { Tx } from '../context';
import { conversations } from '../conversations/tables';
import type { Db } from '../db/query';
import { byName, matching, sortedPage } from '../db/sorted-page';
import { notFound } from '../errors';
import { announceConversations, announceList, announceMemberships } from '../live/announce';
import { memberships, teams } from './tables';
import { checkWorkspaceId } from './workspaces';

export function listTeams(db: Db, query: TeamsQuery): Promise<Page<Team>> {
  return sortedPage(
    db,
    sql`select id, workspace_id as "workspaceId", name, ${byName(sql`name`, sql`id`)}
      from teams where ${matching(sql`workspace_id`, query.workspaceId)}`,
    query,
  );
}

async function reportTeam(
  tx: Tx,
  origin: Origin,
  action: 'team_created' | 'team_renamed' | 'team_deleted',
  team: Team | undefined,
): Promise<Team> {
  if (!team) throw notFound('team');
  const { id: teamId, workspaceId, name } = team;
  await audit(tx, origin, action, { workspaceId, details: { teamId, name } });
  announceList(tx, workspaceId, 'teams');
  return team;
}

export async function createTeam(tx: Tx, origin: Origin, fields: Omit<Team, 'id'>): Promise<Team> {
  await checkWorkspaceId(tx, fields.workspaceId);
  const [created] = await tx.insert(teams).values(fields).returning();
  return reportTeam(tx, origin, 'team_created', created);
}

export async function renameTeam(tx: Tx, origin: Origin, teamId: string, name: string): Promise<Team> {
  const [renamed] = await tx.update(teams).set({ name }).where(eq(teams.id, teamId)).returning();
  return reportTeam(tx, origin, 'team_renamed', renamed);
}

/** Its members and conversations stay, without it. */
export async function deleteTeam(tx: Tx, origin: Origin, teamId: string): Promise<void> {
  const [deleted] = await tx.delete(teams).where(eq(teams.id, teamId)).returning();
  const { workspaceId } = await reportTeam(tx, origin, 'team_deleted', deleted);
  const members = await tx
    .update(memberships)
    .set({ teamIds: sql`array_remove(team_ids, ${teamId})` })
    .where(sql`workspace_id = ${workspaceId} and ${teamId} = any(team_ids)`)
    .returning({ userId: memberships.userId });
  const released = await tx
    .update(conversations)
    .set({ teamId: null, rev: sql`rev + 1` })
    .where(eq(conversations.teamId, teamId))
    .returning({ id: conversations.id });
  announceMemberships(
    tx,
    workspaceId,
    members.map(({ userId }) => userId),
  );
  announceConversations(
    tx,
    released.map(({ id }) => id),
  );
  announceList(tx, workspaceId, 'teammates');
}
