import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { auditEntry, auditQuery, type AuditEntry } from '@staff-messaging/contract/admin';
import { pageOf } from '@staff-messaging/contract/common';
import { pageFrom, readCursor } from '../db/keyset';
import type { Context } from '../context';
import { iso, rows } from '../db/query';
import { matching } from '../db/sorted-page';
import type { Api } from '../http/api';

export function adminAuditRoutes(api: Api, ctx: Context): void {
  api.get(
    '/admin/audit',
    {
      schema: {
        summary: 'List sign-ins, failures and access changes, newest first',
        querystring: auditQuery,
        response: { 200: pageOf(auditEntry) },
      },
    },
    async ({ query: { cursor, limit, userId, workspaceId, action } }) => {
      const before = cursor ? readCursor(cursor, z.tuple([z.int()]))[0] : Number.MAX_SAFE_INTEGER;
      const found = await rows<AuditEntry>(
        ctx.db,
        sql`select a.id::float8 as id, ${iso(sql`a.created_at`)} as at, a.action, a.actor, a.user_id as "userId",
            u.email, a.workspace_id as "workspaceId", a.network_address as "networkAddress", a.details
          from audit_entries a left join users u on u.id = a.user_id
          where a.id < ${before} and ${matching(sql`a.user_id`, userId)}
            and ${matching(sql`a.workspace_id`, workspaceId)} and ${matching(sql`a.action`, action)}
          order by a.id desc limit ${limit + 1}`,
        { replan: true },
      );
      return pageFrom(
        found,
        limit,
        (entry) => entry,
        (entry) => [entry.id],
      );
    },
  );
}
