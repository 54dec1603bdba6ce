import { numberHook } from '@staff-messaging/contract/bridge';
import { idParams } from '@staff-messaging/contract/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { readHook, withRawBodies } from '../bridge/hooks';
import type { Context } from '../context';
import { rows } from '../db/query';
import { notFound } from '../errors';
import type { Api } from '../http/api';
import { receiveCallHook, type VirtualNumber } from './inbound';

export function numberHookRoutes(api: Api, ctx: Context): void {
  withRawBodies(api, (hooks) => {
    hooks.post(
      '/hooks/numbers/:id',
      {
        schema: {
          summary: 'Take a ring, an answer or a hang-up from a number’s bridge, signed by Standard Webhooks',
          params: idParams,
          body: numberHook,
          response: { 200: z.object({}) },
        },
      },
      async (request) => {
        const [number] = await rows<VirtualNumber & { secret: string; retired: boolean }>(
          ctx.db,
          sql`select n.id, n.workspace_id as "workspaceId", n.e164, n.assigned_user_id as "assignedUserId",
                n.secret, n.retired, w.country
              from phone_numbers n join workspaces w on w.id = n.workspace_id
              where n.id = ${request.params.id} and n.secret is not null`,
        );
        if (!number) throw notFound('number');
        const hook = readHook(request, number.secret, numberHook);
        // A call that was under way when its number was retired can still be hung up.
        if (number.retired && hook.type === 'ring') throw notFound('number');
        await ctx.write((tx) => receiveCallHook(tx, number, hook));
        return {};
      },
    );
  });
}
