import type { Call, CallFilter } from '@staff-messaging/contract/calls';
import { id, instant, type Page, type PageQuery } from '@staff-messaging/contract/common';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Scope } from '../access/scope';
import { seesCall } from '../access/visibility';
import { pageFrom, readCursor } from '../db/keyset';
import { rows, type Db } from '../db/query';
import { callJson, visibleContact } from './view';

const position = z.tuple([instant, id]);
const filters: Record<CallFilter, SQL> = {
  missed: sql`calls.direction = 'in' and calls.state = 'missed'`,
  incoming: sql`calls.direction = 'in'`,
  outgoing: sql`calls.direction = 'out'`,
};

export async function callLog(
  db: Db,
  scope: Scope,
  { contactId, filter, limit, cursor }: PageQuery & { contactId?: string; filter?: CallFilter },
): Promise<Page<Call>> {
  const last = cursor ? readCursor(cursor, position) : undefined;
  const found = await rows<{ call: Call }>(
    db,
    sql`select ${callJson} as call from calls ${visibleContact(scope)}
        where ${seesCall(scope)}
          ${contactId ? sql`and contacts.id = ${contactId}` : sql``}
          ${filter ? sql`and ${filters[filter]}` : sql``}
          ${last ? sql`and (calls.started_at, calls.id) < (${last[0]}, ${last[1]})` : sql``}
        order by calls.started_at desc, calls.id desc limit ${limit + 1}`,
  );
  return pageFrom(
    found,
    limit,
    ({ call }) => call,
    ({ call }) => [call.startedAt, call.id],
  );
}
