import { id, instant } from '@staff-messaging/contract/common';
import type { InboxItem, InboxQuery, InboxTab } from '@staff-messaging/contract/conversations';
import { may } from '@staff-messaging/contract/roles';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Scope } from '../access/scope';
import { assignedConversations, seesConversation } from '../access/visibility';
import { pageFrom, readCursor } from '../db/keyset';
import { rows, type Db } from '../db/query';
import { NEWEST_FIRST } from './order';
import { searchStatement } from './search';
import { conversationJoins, conversationText } from './view';

/** PostgreSQL has no year 0. */
const position = z.tuple([instant.refine((time) => !time.startsWith('0000')), id]);

/** The index of labels holds only these, so it serves only a statement that says so. */
const LABELLED = sql`c.label_ids <> '{}'`;

function inTab(tab: InboxTab, userId: string): SQL | undefined {
  return {
    all: undefined,
    mine: sql`c.assignee_id = ${userId}`,
    unassigned: sql`c.assignee_id is null`,
    labelled: LABELLED,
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
    labelId && sql`${LABELLED} and c.label_ids @> array[${labelId}::uuid]`,
    cursor && after(cursor),
  ];
  return sql.join(
    conditions.flatMap((condition) => (condition ? [sql`(${condition})`] : [])),
    sql` and `,
  );
}

const PAGE_STEP = 20;

/**
 * Cuts the page before the joins, so that only its own rows pay for them. With a parameter for its limit,
 * PostgreSQL would plan the statement afresh each time, so the limit is written in, in one of a few sizes.
 */
function candidates(scope: Scope, where: SQL, limit: number): SQL {
  const enough = sql.raw(String(Math.ceil(limit / PAGE_STEP) * PAGE_STEP + 1));
  const newest = (test: SQL): SQL =>
    sql`(select c.* from conversations c where ${test} ${NEWEST_FIRST} limit ${enough})`;
  if (may(scope.role, 'seeAllConversations')) return newest(where);
  return sql`(${assignedConversations(scope, (share) => newest(sql`${share} and ${where}`))}
    order by last_message_at desc, id desc limit ${enough})`;
}

const positionOf = ({ lastMessageAt, id }: InboxItem): string[] => [lastMessageAt, id];

/** A `Page<InboxItem>` as JSON text: the rows go out as PostgreSQL wrote them, without being parsed. */
export async function listInbox(db: Db, scope: Scope, query: InboxQuery): Promise<string> {
  const where = listed(scope, query);
  const size = sql`${query.limit + 1}`;
  if (query.q) {
    const search = searchStatement(scope.workspaceId, query.q, where, size);
    const hits = await rows<{ row: InboxItem; match: InboxItem['match'] }>(db, search, { replan: true });
    return JSON.stringify(
      pageFrom(
        hits,
        query.limit,
        ({ row, match }) => ({ ...row, match }),
        ({ row }) => positionOf(row),
      ),
    );
  }
  const found = await rows<{ row: string }>(
    db,
    sql`select ${conversationText} as row from ${candidates(scope, where, query.limit)} c
        ${conversationJoins} ${NEWEST_FIRST} limit ${size}`,
    // A rare label is best found by its index, and a common one by walking the inbox.
    { replan: query.labelId !== undefined },
  );
  const { items, nextCursor } = pageFrom(
    found,
    query.limit,
    ({ row }) => row,
    ({ row }) => positionOf(JSON.parse(row) as InboxItem),
  );
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
