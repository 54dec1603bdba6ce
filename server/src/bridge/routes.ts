import { channelHook } from '@staff-messaging/contract/bridge';
import { idParams } from '@staff-messaging/contract/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { rows } from '../db/query';
import { recordStatus } from '../delivery/statuses';
import { notFound } from '../errors';
import type { Api } from '../http/api';
import { readHook, withRawBodies } from './hooks';
import { receiveMessage, type ReceivingChannel } from './inbound';

export function channelHookRoutes(api: Api, ctx: Context): void {
  withRawBodies(api, (hooks) => {
    hooks.post(
      '/hooks/channels/:id',
      {
        schema: {
          summary: 'Take a message or a status from a channel’s bridge, signed by Standard Webhooks',
          params: idParams,
          body: channelHook,
          response: { 200: z.object({}) },
        },
      },
      async (request) => {
        const [channel] = await rows<ReceivingChannel & { secret: string; retired: boolean }>(
          ctx.db,
          sql`select id, workspace_id as "workspaceId", type, secret, retired from channels
            where id = ${request.params.id} and via = 'bridge'`,
        );
        if (!channel) throw notFound('channel');
        const hook = readHook(request, channel.secret, channelHook);
        // Ticks for what was sent earlier still count.
        if (channel.retired && hook.type === 'message') throw notFound('channel');
        await ctx.write((tx) =>
          hook.type === 'message' ? receiveMessage(tx, channel, hook) : recordStatus(tx, channel.id, hook),
        );
        return {};
      },
    );
  });
}
