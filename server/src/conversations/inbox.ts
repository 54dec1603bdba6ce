import { id, instant, type Page } from '@staff-messaging/contract/common';
import type { InboxItem, InboxQuery, InboxTab } from '@staff-messaging/contract/conversations';
import { limits } from '@staff-messaging/contract/limits';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Scope } from '../access/scope';
import { seesConversation } from '../access/visibility';
import { pageFrom, readCursor } from '../db/keyset';
import { rows, type Db } from '../db/query';
import { NEWEST_FIRST } from './order';
import { searchStatement } from './search';
import { conversationJoins, conversationJson } from './view';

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

/**
 * The page is cut before the joins, so that only its own rows pay for them. With nothing but a parameter for
 * its limit, PostgreSQL would plan the statement afresh each time.
 */
function pageStatement(where: SQL, size: SQL): SQL {
  return sql`
    select ${conversationJson} as row
    from (select c.* from conversations c where ${where} ${NEWEST_FIRST} limit ${LARGEST_PAGE}) c
    ${conversationJoins} ${NEWEST_FIRST} limit ${size}`;
}

export async function listInbox(db: Db, scope: Scope, query: InboxQuery): Promise<Page<InboxItem>> {
  const where = listed(scope, query);
  const size = sql`${query.limit + 1}`;
  type Found = { row: InboxItem; match?: InboxItem['match'] };
  const found = query.q
    ? await rows<Found>(db, searchStatement(scope.workspaceId, query.q, where, size), { replan: true })
    : await rows<Found>(db, pageStatement(where, size));
  return pageFrom(
    found,
    query.limit,
    ({ row, match }) => ({ ...row, match }),
    ({ row }) => [row.lastMessageAt, row.id],
  );
}
