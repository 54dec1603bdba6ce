import type { Page } from '@staff-messaging/contract/common';
import type { Message } from '@staff-messaging/contract/messages';
import { sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../access/scope';
import { reachesConversation } from '../access/visibility';
import { rows, type Db } from '../db/query';
import { notFound } from '../errors';
import { messageJoins, messageJson } from './view';

const PAST_THE_END = 2 ** 31 - 1;

/** Checks no access: for a caller who has been judged already. */
export async function anyMessageWhere(db: Db, where: SQL): Promise<Message | undefined> {
  const [found] = await rows<{ row: Message }>(
    db,
    sql`select ${messageJson} as row from messages m ${messageJoins} where ${where}`,
  );
  return found?.row;
}

export function messageWhere(db: Db, caller: Caller, where: SQL): Promise<Message | undefined> {
  const seen = sql`exists (select from conversations c where c.id = m.conversation_id and ${reachesConversation(caller)})`;
  return anyMessageWhere(db, sql`${where} and ${seen}`);
}

export async function findMessage(db: Db, caller: Caller, where: SQL): Promise<Message> {
  const found = await messageWhere(db, caller, where);
  if (!found) throw notFound('message');
  return found;
}

/** `seq` has no gaps, so a page is a range of it, and the thread goes on until a page holds message 1. */
export async function readThread(
  db: Db,
  caller: Caller,
  conversationId: string,
  { limit, cursor = PAST_THE_END }: { limit: number; cursor?: number },
): Promise<Page<Message>> {
  const end = sql`least(${cursor}::int, c.last_seq + 1)`;
  const [thread] = await rows<{ items: Message[] }>(
    db,
    sql`
      select (
        select coalesce(json_agg(${messageJson} order by m.seq desc), '[]') from messages m ${messageJoins}
        where m.conversation_id = c.id and m.seq < ${end} and m.seq >= ${end} - ${limit}::int
      ) as items
      from conversations c where c.id = ${conversationId} and ${reachesConversation(caller)}`,
  );
  if (!thread) throw notFound('conversation');
  const oldest = thread.items.at(-1)?.seq ?? 1;
  return { items: thread.items, nextCursor: oldest > 1 ? String(oldest) : null };
}
