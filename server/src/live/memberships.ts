import { sql, type SQL } from 'drizzle-orm';
import { rolesThatMay } from '@staff-messaging/contract/roles';
import type { Membership } from '@staff-messaging/contract/workspaces';
import { eachMember, seesConversation } from '../access/visibility';
import type { Context } from '../context';
import { rows, texts, uuids, type Db } from '../db/query';
import { emitTo } from './emit';
import { gathered } from './gathered';
import { memberRoom, userRoom } from './rooms';

const RECOUNT_AFTER_MS = 200;

/** `which` chooses among the rows `mb`. Those who see everything share one count, made once a workspace. */
export function readMemberships(db: Db, which: SQL): Promise<{ userId: string; membership: Membership }[]> {
  return rows(
    db,
    sql`with chosen as (select mb.*, mb.active and mb.role = any(${texts(rolesThatMay('seeAllConversations'))}) as sees_all
          from memberships mb where ${which}),
        totals as materialized (
          select workspace_id, (select count(*) from conversations c where c.workspace_id = whole.workspace_id and c.unread_count > 0) as unread
          from (select distinct workspace_id from chosen where sees_all) whole)
        select mb.user_id as "userId", json_build_object('workspaceId', w.id,
            'workspace', json_build_object('id', w.id, 'name', w.name, 'timezone', w.timezone, 'country', w.country,
              'partnersSeeAllContacts', w.partners_see_all_contacts),
            'role', mb.role, 'teamIds', mb.team_ids, 'active', mb.active,
            'unreadCount', case when mb.sees_all then totals.unread
              else (select count(*) from conversations c where c.unread_count > 0 and ${seesConversation(eachMember)}) end,
            'rev', (extract(epoch from now()) * 1000000)::bigint) as membership
        from chosen mb join workspaces w on w.id = mb.workspace_id left join totals using (workspace_id)
        order by lower(w.name), w.id`,
  );
}

/** Without `userIds`, every active member. One whose membership has ended also leaves its room. */
export async function sendMemberships(ctx: Context, workspaceId: string, userIds?: string[]): Promise<void> {
  const who = userIds ? sql`mb.user_id = any(${uuids(userIds)})` : sql`mb.active`;
  const alike = new Map<string, { membership: Membership; rooms: string[] }>();
  for (const { userId, membership } of await readMemberships(
    ctx.db,
    sql`mb.workspace_id = ${workspaceId} and ${who}`,
  )) {
    const key = JSON.stringify(membership);
    const group = alike.get(key) ?? { membership, rooms: [] };
    alike.set(key, group);
    group.rooms.push(userRoom(userId));
    if (!membership.active) ctx.live.in(userRoom(userId)).socketsLeave(memberRoom(workspaceId, userId));
  }
  for (const { membership, rooms } of alike.values()) emitTo(ctx, rooms, 'membership:update', membership);
}

export const recountSoon = gathered(RECOUNT_AFTER_MS, sendMemberships);
