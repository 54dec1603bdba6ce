import { id, instant, type Page } from '@staff-messaging/contract/common';
import type { InboxItem, InboxQuery, InboxTab } from '@staff-messaging/contract/conversations';
import { limits } from '@staff-messaging/contract/limits';
import { may } from '@staff-messaging/contract/roles';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Scope } from '../access/scope';
import { assignedConversations, seesConversation } from '../access/visibility';
import { pageFrom, readCursor } from '../db/keyset';
import { rows, type Db } from '../db/query';
import { NEWEST_FIRST } from './order';
import { searchStatement } from './search';
import { asConversation, conversationColumns, conversationJoins, type ConversationRow } from './view';

/** PostgreSQL has no year 0. */
const position = z.tuple([instant.refine((time) => !time.startsWith('0000')), id]);

function inTab(tab: InboxTab, userId: string): SQL | undefined {
  return {
    all: undefined,
    mine: sql`c.assignee_id = ${userId}`,
    unassigned: sql`c.assignee_id is null`,
    labelled: sql`c.label_ids <> '{}'`,
  }[tab];
}

function after(cursor: string): SQL {
  const [lastMessageAt, lastId] = readCursor(cursor, position);
  return sql`(c.last_message_at, c.id) < (${lastMessageAt}::timestamptz, ${lastId}::uuid)`;
}

function listed(scope: Scope, { tab, status, channelId, contactId, labelId, cursor }: InboxQuery): SQL {
  const conditions = [
    seesConversation(scope),
    inTab(tab, scope.userId),
    status && sql`c.status = ${status}`,
    channelId && sql`c.channel_id = ${channelId}`,
    contactId && sql`c.contact_id = ${contactId}`,
    labelId && sql`c.label_ids @> array[${labelId}::uuid]`,
    cursor && after(cursor),
  ];
  return sql.join(
    conditions.flatMap((condition) => (condition ? [sql`(${condition})`] : [])),
    sql` and `,
  );
}

const LARGEST_PAGE = sql.raw(String(limits.pageItems + 1));

const newest = (where: SQL): SQL =>
  sql`(select c.* from conversations c where ${where} ${NEWEST_FIRST} limit ${LARGEST_PAGE})`;

function candidates(scope: Scope, where: SQL): SQL {
  if (may(scope.role, 'seeAllConversations')) return newest(where);
  return sql`(${assignedConversations(scope, (share) => newest(sql`${share} and ${where}`))}
    order by last_message_at desc, id desc limit ${LARGEST_PAGE})`;
}

export async function listInbox(db: Db, scope: Scope, query: InboxQuery): Promise<Page<InboxItem>> {
  const where = listed(scope, query);
  const size = sql`${query.limit + 1}`;
  // The page is cut before the joins, so that only its own rows pay for them. With nothing but a parameter
  // for its limit, PostgreSQL would plan the statement afresh each time.
  const statement = query.q
    ? searchStatement(scope.workspaceId, query.q, where, size)
    : sql`select ${conversationColumns} from ${candidates(scope, where)} c
          ${conversationJoins} ${NEWEST_FIRST} limit ${size}`;
  return pageFrom(
    await rows<ConversationRow & Pick<InboxItem, 'match'>>(db, statement, { replan: Boolean(query.q) }),
    query.limit,
    (row) => Object.assign(asConversation(row), { match: row.match }),
    (row) => [row.lastMessageAt, row.id],
  );
}
