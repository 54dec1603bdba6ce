import {
  adminNumber,
  createdNumber,
  newNumber,
  numberChange,
  replacedSecret,
  setUpQuery,
  type AdminNumber,
} from '@staff-messaging/contract/admin-channels';
import { idParams, pageOf } from '@staff-messaging/contract/common';
import { sql } from 'drizzle-orm';
import { byAdministrator } from '../audit/trail';
import type { Context } from '../context';
import { byName, matching, sortedPage } from '../db/sorted-page';
import type { Api } from '../http/api';
import { addNumber, changeNumber, removeUnusedNumber, replaceNumberSecret } from './numbers';

export function adminNumberRoutes(api: Api, ctx: Context): void {
  api.get(
    '/admin/numbers',
    {
      schema: {
        summary: 'List phone numbers, retired ones included',
        querystring: setUpQuery,
        response: { 200: pageOf(adminNumber) },
      },
    },
    ({ query }) =>
      sortedPage<AdminNumber>(
        ctx.db,
        sql`select id, workspace_id as "workspaceId", e164, kind, assigned_user_id as "assignedUserId",
            bridge_url as "bridgeUrl", retired, ${byName(sql`e164`, sql`id`)}
          from phone_numbers where ${matching(sql`workspace_id`, query.workspaceId)}`,
        query,
      ),
  );

  api.post(
    '/admin/numbers',
    {
      schema: {
        summary: 'Add a phone number; a virtual one’s secret is shown only here',
        body: newNumber,
        response: { 201: createdNumber },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await ctx.write((tx) => addNumber(tx, byAdministrator(request), request.body))),
  );

  api.patch(
    '/admin/numbers/:id',
    {
      schema: {
        summary: 'Change a number’s holder or bridge, retire it, or bring it back',
        params: idParams,
        body: numberChange,
        response: { 200: adminNumber },
      },
    },
    (request) =>
      ctx.write((tx) => changeNumber(tx, byAdministrator(request), request.params.id, request.body)),
  );

  api.post(
    '/admin/numbers/:id/secret',
    {
      schema: {
        summary: 'Replace a virtual number’s secret; the old one stops working at once',
        params: idParams,
        response: { 200: replacedSecret },
      },
    },
    async (request) => ({
      secret: await ctx.write((tx) => replaceNumberSecret(tx, byAdministrator(request), request.params.id)),
    }),
  );

  api.delete(
    '/admin/numbers/:id',
    { schema: { summary: 'Delete a number that has no calls', params: idParams } },
    async (request, reply) => {
      await ctx.write((tx) => removeUnusedNumber(tx, byAdministrator(request), request.params.id));
      return reply.code(204).send();
    },
  );
}
