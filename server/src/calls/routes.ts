import { call } from '@staff-messaging/contract/calls';
import { id, instant, pageOf, pageQuery } from '@staff-messaging/contract/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { seesCall } from '../access/visibility';
import { pageFrom, readCursor } from '../db/keyset';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { calls } from './tables';

const callLogQuery = pageQuery.extend({ workspaceId: id, contactId: id.optional() });
const position = z.tuple([instant, id]);

export function callRoutes(api: Api, { db }: Context): void {
  api.get(
    '/calls',
    {
      schema: {
        summary: 'List calls, newest first',
        querystring: callLogQuery,
        response: { 200: pageOf(call) },
      },
    },
    async ({ caller, query: { workspaceId, contactId, limit, cursor } }) => {
      const scope = caller.scope(workspaceId);
      const last = cursor ? readCursor(cursor, position) : undefined;
      const found = await db
        .select()
        .from(calls)
        .where(
          and(
            seesCall(scope),
            contactId ? eq(calls.contactId, contactId) : undefined,
            last && sql`(${calls.startedAt}, ${calls.id}) < (${last[0]}, ${last[1]})`,
          ),
        )
        .orderBy(desc(calls.startedAt), desc(calls.id))
        .limit(limit + 1);
      return pageFrom(
        found,
        limit,
        (row) => row,
        (row) => [row.startedAt, row.id],
      );
    },
  );
}
