import { sql, type SQL } from 'drizzle-orm';
import { PREVIEW_CHARS, type Conversation } from '@staff-messaging/contract/conversations';
import type { WorkspaceList } from '@staff-messaging/contract/events';
import type { Message } from '@staff-messaging/contract/messages';
import { eachMember, seesContact, seesConversation } from '../access/visibility';
import type { Context, Tx } from '../context';
import { conversationJoins, conversationJson } from '../conversations/view';
import { rows, uuids } from '../db/query';
import { messageJoins, messageJson } from '../messages/view';
import { emitTo } from './emit';
import { gathered } from './gathered';
import { recountSoon, sendMemberships } from './memberships';
import { memberRoom, signInRoom, userRoom } from './rooms';

// Writers say what changed. Rows and recipients are both read here, after the commit and in one
// statement, so no writer chooses who hears and nobody gets a row that they may not see.

type Assignment = Pick<Conversation, 'assigneeId' | 'teamId'>;
interface Audience {
  conversation: Conversation;
  viewers: string[];
  formerViewers: string[];
}

export const membersWhere = (test: SQL): SQL =>
  sql`(select coalesce(json_agg(mb.user_id), '[]') from memberships mb join users u on u.id = mb.user_id
       where not u.disabled and ${test})`;

function audienceColumns(before: Assignment | undefined): SQL {
  const viewers = membersWhere(seesConversation(eachMember));
  const formerViewers = before
    ? sql`(select ${viewers} from (select c.workspace_id, ${before.assigneeId}::uuid as assignee_id, ${before.teamId}::uuid as team_id) c)`
    : sql`null`;
  return sql`${conversationJson} as conversation, ${viewers} as viewers, coalesce(${formerViewers}, '[]'::json) as "formerViewers"`;
}

export const roomsOf = (workspaceId: string, userIds: string[]): string[] =>
  userIds.map((userId) => memberRoom(workspaceId, userId));

function sendConversation(
  ctx: Context,
  { conversation, viewers, formerViewers }: Audience,
  reassigned: boolean,
): void {
  const { id, workspaceId, rev } = conversation;
  emitTo(ctx, roomsOf(workspaceId, viewers), 'conversation:update', conversation);
  if (!reassigned) return;
  const lost = formerViewers.filter((userId) => !viewers.includes(userId));
  const gained = viewers.filter((userId) => !formerViewers.includes(userId));
  // A phone also holds the conversations of workspaces that it does not have open.
  emitTo(ctx, lost.map(userRoom), 'conversation:removed', { id, workspaceId, rev });
  // A partner's contact book follows their conversations.
  emitTo(ctx, roomsOf(workspaceId, [...lost, ...gained]), 'contacts:changed', { workspaceId });
  recountSoon(ctx, workspaceId, [...lost, ...gained]);
}

/** Thousands of rows would hold up the server and every phone, which has loaded few of them. */
const MOST_SENT_WHOLE = 100;

async function askToRefetch(ctx: Context, ids: string[]): Promise<void> {
  const found = await rows<{ workspaceId: string; userId: string }>(
    ctx.db,
    sql`select distinct c.workspace_id as "workspaceId", viewer as "userId"
        from (select distinct workspace_id, assignee_id, team_id from conversations where id = any(${uuids(ids)})) c,
          json_array_elements_text(${membersWhere(seesConversation(eachMember))}) viewer`,
  );
  for (const { workspaceId, userId } of found)
    emitTo(ctx, [memberRoom(workspaceId, userId)], 'conversations:changed', { workspaceId });
}

/** Give `before` when the assignee or team changed, so that those who lose sight of it are told. */
export function announceConversations(tx: Tx, ids: string[], { before }: { before?: Assignment } = {}): void {
  if (ids.length === 0) return;
  if (ids.length > MOST_SENT_WHOLE && !before) return tx.afterCommit((ctx) => askToRefetch(ctx, ids));
  tx.afterCommit(async (ctx) => {
    const found = await rows<Audience>(
      ctx.db,
      sql`select ${audienceColumns(before)} from conversations c ${conversationJoins} where c.id = any(${uuids(ids)})`,
    );
    for (const audience of found) {
      sendConversation(ctx, audience, before !== undefined);
      recountSoon(ctx, audience.conversation.workspaceId, audience.viewers);
    }
  });
}

/** Push follows the open workspace: the devices registered for it, and the sockets that have joined it. */
const pushColumns = sql`, ${membersWhere(sql`u.notify_messages and ${seesConversation(eachMember)}`)} as notified,
  (select json_agg(json_build_object('userId', d.user_id, 'signInId', d.sign_in_id))
   from device_registrations d where d.workspace_id = c.workspace_id) as devices`;

interface PushTargets {
  notified?: string[];
  devices?: { userId: string; signInId: string }[] | null;
}

function sendPush(
  ctx: Context,
  message: Message,
  { conversation, notified = [], devices }: Audience & PushTargets,
): void {
  const { id, seq, direction, type, status, workspaceId, conversationId, attachment } = message;
  const wanted = new Set(notified);
  const registered = (devices ?? [])
    .filter(({ userId }) => wanted.has(userId))
    .map(({ signInId }) => signInRoom(signInId));
  const body = message.body && Array.from(message.body).slice(0, PREVIEW_CHARS).join('');
  emitTo(ctx, [...roomsOf(workspaceId, notified), ...registered], 'push', {
    kind: 'message',
    workspaceId,
    conversationId,
    from: conversation.contact?.name ?? conversation.address,
    message: {
      id,
      seq,
      direction,
      type,
      status,
      body,
      durationMs: attachment?.durationMs ?? null,
      fileName: attachment?.fileName ?? null,
    },
  });
}

/** Sends the message's conversation too. */
export function announceMessage(
  tx: Tx,
  messageId: string,
  event: 'message:new' | 'message:status',
  { push = false, before }: { push?: boolean; before?: Assignment } = {},
): void {
  tx.afterCommit(async (ctx) => {
    const [found] = await rows<Audience & PushTargets & { message: Message }>(
      ctx.db,
      sql`select ${messageJson} as message, ${audienceColumns(before)} ${push ? pushColumns : sql``}
          from messages m ${messageJoins} join conversations c on c.id = m.conversation_id ${conversationJoins}
          where m.id = ${messageId}`,
    );
    if (!found) return;
    const { message, viewers } = found;
    emitTo(ctx, roomsOf(message.workspaceId, viewers), event, message);
    sendConversation(ctx, found, before !== undefined);
    if (event === 'message:new' && message.direction === 'in') recountSoon(ctx, message.workspaceId, viewers);
    if (push) sendPush(ctx, message, found);
  });
}

async function roomsWhere(ctx: Context, workspaceId: string, test: SQL): Promise<string[]> {
  const [found] = await rows<{ members: string[] }>(
    ctx.db,
    sql`select ${membersWhere(sql`mb.workspace_id = ${workspaceId} and mb.active and ${test}`)} as members`,
  );
  return roomsOf(workspaceId, found?.members ?? []);
}

const BOOK_NEWS_AFTER_MS = 50;

/** For contacts whose change is committed. It reaches those who can see any of them. */
export const sendContactNews = gathered(BOOK_NEWS_AFTER_MS, async (ctx, workspaceId, contactIds) => {
  // The offset keeps the look-up by id, where a new workspace's statistics would suggest reading its whole book.
  const changed = sql`(select * from contacts where id = any(${uuids(contactIds)}) offset 0)`;
  const seesOne = sql`exists (select from ${changed} contacts where ${seesContact(eachMember)})`;
  emitTo(ctx, await roomsWhere(ctx, workspaceId, seesOne), 'contacts:changed', { workspaceId });
});

export function announceContacts(tx: Tx, workspaceId: string, contactIds: string[]): void {
  tx.afterCommit((ctx) => sendContactNews(ctx, workspaceId, contactIds));
}

export function announceList(tx: Tx, workspaceId: string, list: WorkspaceList): void {
  tx.afterCommit(async (ctx) =>
    emitTo(ctx, await roomsWhere(ctx, workspaceId, sql`true`), 'workspace:changed', { workspaceId, list }),
  );
}

export function announceMemberships(tx: Tx, workspaceId: string, userIds?: string[]): void {
  tx.afterCommit((ctx) => sendMemberships(ctx, workspaceId, userIds));
}

export function endSockets(tx: Tx, room: string): void {
  tx.afterCommit((ctx) => ctx.live.in(room).disconnectSockets(true));
}
