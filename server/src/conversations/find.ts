import type { ChannelKind } from '@staff-messaging/contract/channels';
import type { Conversation } from '@staff-messaging/contract/conversations';
import { sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../access/scope';
import { reachesConversation } from '../access/visibility';
import { iso, rows, type Db } from '../db/query';
import { notFound } from '../errors';
import { conversationJoins, conversationJson } from './view';

export interface LockedConversation extends Pick<
  Conversation,
  'id' | 'workspaceId' | 'channelId' | 'assigneeId' | 'teamId' | 'lastInboundAt' | 'unreadCount'
> {
  channelType: ChannelKind;
  lastSeq: number;
}

export async function conversationWhere(db: Db, where: SQL): Promise<Conversation | undefined> {
  const [found] = await rows<{ row: Conversation }>(
    db,
    sql`select ${conversationJson} as row from conversations c ${conversationJoins} where ${where}`,
  );
  return found?.row;
}

export async function findConversation(db: Db, caller: Caller, id: string): Promise<Conversation> {
  const found = await conversationWhere(db, sql`c.id = ${id} and ${reachesConversation(caller)}`);
  if (!found) throw notFound('conversation');
  return found;
}

/** Access is judged on the row as it is once locked, so a reassignment that was waited for counts. */
export async function lockConversation(tx: Db, caller: Caller, id: string): Promise<LockedConversation> {
  const [locked] = await rows<LockedConversation>(
    tx,
    sql`
      select c.id, c.workspace_id as "workspaceId", c.channel_id as "channelId", ch.type as "channelType",
        c.assignee_id as "assigneeId", c.team_id as "teamId", c.unread_count as "unreadCount",
        ${iso(sql`c.last_inbound_at`)} as "lastInboundAt", c.last_seq as "lastSeq"
      from conversations c join channels ch on ch.id = c.channel_id
      where c.id = ${id} and ${reachesConversation(caller)}
      for no key update of c`,
  );
  if (!locked) throw notFound('conversation');
  return locked;
}
