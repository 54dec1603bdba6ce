import {
  adminChannel,
  replacedSecret,
  retirement,
  setUpQuery,
  type AdminChannel,
} from '@staff-messaging/contract/admin-channels';
import { idParams, pageOf } from '@staff-messaging/contract/common';
import { sql } from 'drizzle-orm';
import { byAdministrator } from '../audit/trail';
import type { Context } from '../context';
import { byName, matching, sortedPage } from '../db/sorted-page';
import type { Api } from '../http/api';
import { adminChannelColumns, findAdminChannel } from './admin-view';
import { removeUnusedChannel, replaceChannelSecret, setChannelRetired } from './lifetime';

/** What is the same for a channel whatever carries it. */
export function channelLifetimeRoutes(api: Api, ctx: Context): void {
  api.get(
    '/admin/channels',
    {
      schema: {
        summary: 'List channels by name, retired ones included',
        querystring: setUpQuery,
        response: { 200: pageOf(adminChannel) },
      },
    },
    ({ query }) =>
      sortedPage<AdminChannel>(
        ctx.db,
        sql`select ${adminChannelColumns(ctx)}, ${byName(sql`ch.display_name`, sql`ch.id`)}
          from channels ch where ${matching(sql`ch.workspace_id`, query.workspaceId)}`,
        query,
      ),
  );

  api.post(
    '/admin/channels/:id/secret',
    {
      schema: {
        summary: 'Replace a bridged channel’s secret; the old one stops working at once',
        params: idParams,
        response: { 200: replacedSecret },
      },
    },
    async (request) => ({
      secret: await ctx.write((tx) => replaceChannelSecret(tx, byAdministrator(request), request.params.id)),
    }),
  );

  api.put(
    '/admin/channels/:id/retired',
    {
      schema: {
        summary: 'Retire a channel, keeping its conversations, or bring it back',
        params: idParams,
        body: retirement,
        response: { 200: adminChannel },
      },
    },
    async (request) => {
      const { id } = request.params;
      await ctx.write((tx) => setChannelRetired(tx, byAdministrator(request), id, request.body.retired));
      return findAdminChannel(ctx, id);
    },
  );

  api.delete(
    '/admin/channels/:id',
    { schema: { summary: 'Delete a channel that has no conversations', params: idParams } },
    async (request, reply) => {
      await ctx.write((tx) => removeUnusedChannel(tx, byAdministrator(request), request.params.id));
      return reply.code(204).send();
    },
  );
}
