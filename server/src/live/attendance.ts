import { sql } from 'drizzle-orm';
import type { AttendanceReport } from '@staff-messaging/contract/attendance';
import type { Caller } from '../access/scope';
import { eachMember, reachesConversation, seesConversation } from '../access/visibility';
import type { Context } from '../context';
import { rows } from '../db/query';
import { notFound } from '../errors';
import { membersWhere, roomsOf } from './announce';
import { emitTo } from './emit';

/** Keeps nothing, so the sender and those who hear may be on different servers. */
export async function relayAttendance(ctx: Context, caller: Caller, report: AttendanceReport): Promise<void> {
  const { userId, signInId } = caller;
  const [found] = await rows<{ workspaceId: string; displayName: string; colleagues: string[] }>(
    ctx.db,
    sql`select c.workspace_id as "workspaceId", sender.display_name as "displayName",
          ${membersWhere(sql`mb.user_id <> sender.id and ${seesConversation(eachMember)}`)} as colleagues
        from conversations c join users sender on sender.id = ${userId}
        where c.id = ${report.conversationId} and ${reachesConversation(caller)}`,
  );
  if (!found) throw notFound('conversation');
  const { workspaceId, displayName, colleagues } = found;
  emitTo(ctx, roomsOf(workspaceId, colleagues), 'attendance:update', {
    ...report,
    workspaceId,
    userId,
    displayName,
    deviceKey: ctx.signer.digest('attendance', signInId),
  });
}
