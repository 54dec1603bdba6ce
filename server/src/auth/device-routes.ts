import { eq, sql } from 'drizzle-orm';
import { pushRegistration, signedInDevice, type SignedInDevice } from '@staff-messaging/contract/auth';
import { idParams, pageOf, pageQuery } from '@staff-messaging/contract/common';
import { byUser } from '../audit/trail';
import type { Context } from '../context';
import { iso } from '../db/query';
import { sortedPage } from '../db/sorted-page';
import { ApiError, notFound } from '../errors';
import type { Api } from '../http/api';
import { isIdle, signOut } from './sign-ins';
import { deviceRegistrations, signIns } from './tables';

export function deviceRoutes(api: Api, ctx: Context): void {
  api.get(
    '/devices',
    {
      schema: {
        summary: 'List my signed-in devices, oldest first',
        querystring: pageQuery,
        response: { 200: pageOf(signedInDevice) },
      },
    },
    ({ caller, query }) =>
      sortedPage<SignedInDevice>(
        ctx.db,
        sql`select id, device_name as name, platform, id = ${caller.signInId} as current,
            ${iso(sql`created_at`)} as "createdAt", ${iso(sql`last_used_at`)} as "lastUsedAt",
            ${iso(sql`created_at`)} || id as sort_key
          from sign_ins where user_id = ${caller.userId} and not ${isIdle}`,
        query,
      ),
  );

  api.delete(
    '/devices/:id',
    { schema: { summary: 'Sign one of my devices out', params: idParams } },
    async (request, reply) => {
      const mine = sql`id = ${request.params.id} and user_id = ${request.caller.userId}`;
      if (!(await ctx.write((tx) => signOut(tx, byUser(request), mine)))) throw notFound('device');
      return reply.code(204).send();
    },
  );

  api.put(
    '/devices/current/push',
    { schema: { summary: 'Have this device notified about a workspace', body: pushRegistration } },
    async ({ caller, body }, reply) => {
      const { userId } = caller.scope(body.workspaceId);
      await ctx.write(async (tx) => {
        const [signIn] = await tx
          .select()
          .from(signIns)
          .where(eq(signIns.id, caller.signInId))
          .for('key share');
        if (!signIn) throw new ApiError('access_revoked', 'This sign-in has been ended.');
        await tx
          .insert(deviceRegistrations)
          .values({ ...body, userId, signInId: signIn.id })
          .onConflictDoUpdate({ target: deviceRegistrations.signInId, set: body });
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/devices/current/push',
    { schema: { summary: 'Stop notifying this device' } },
    async ({ caller }, reply) => {
      await ctx.write(async (tx) => {
        await tx.delete(deviceRegistrations).where(eq(deviceRegistrations.signInId, caller.signInId));
      });
      return reply.code(204).send();
    },
  );
}
