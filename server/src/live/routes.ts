import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { id, pageOf, pageQuery } from '@staff-messaging/contract/common';
import { membership } from '@staff-messaging/contract/workspaces';
import type { Context } from '../context';
import { pageFrom, readCursor } from '../db/keyset';
import type { Api } from '../http/api';
import { readMemberships } from './memberships';

const position = z.tuple([z.string(), id]);

function after(cursor: string): SQL {
  const [name, workspaceId] = readCursor(cursor, position);
  return sql`mb.workspace_id in (select id from workspaces where (lower(name), id) > (lower(${name}), ${workspaceId}))`;
}

export function membershipCountRoutes(api: Api, ctx: Context): void {
  const schema = {
    summary: 'Your workspaces, with unread counts',
    querystring: pageQuery,
    response: { 200: pageOf(membership) },
  };
  api.get('/memberships', { schema }, async ({ caller, query: { limit, cursor } }) => {
    const mine = sql`mb.user_id = ${caller.userId} and mb.active and ${cursor ? after(cursor) : sql`true`}`;
    return pageFrom(
      await readMemberships(ctx.db, mine),
      limit,
      (row) => row.membership,
      ({ membership: { workspace } }) => [workspace.name, workspace.id],
    );
  });
}
