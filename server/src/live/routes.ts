import { sql } from 'drizzle-orm';
import { pageOf } from '@staff-messaging/contract/common';
import { membership } from '@staff-messaging/contract/workspaces';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readMemberships } from './memberships';

export function membershipCountRoutes(api: Api, ctx: Context): void {
  const schema = { summary: 'Your workspaces, with unread counts', response: { 200: pageOf(membership) } };
  api.get('/memberships', { schema }, async ({ caller }) => {
    const found = await readMemberships(ctx.db, sql`mb.user_id = ${caller.userId} and mb.active`);
    return { items: found.map((row) => row.membership), nextCursor: null };
  });
}
