import {
  adminChannel,
  channelChange,
  createdChannel,
  newChannel,
} from '@staff-messaging/contract/admin-channels';
import { idParams } from '@staff-messaging/contract/common';
import { byAdministrator } from '../audit/trail';
import { newBridgeSecret } from '../bridge/signing';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { findAdminChannel } from './admin-view';
import { insertChannel, updateChannel } from './set-up';

export function channelAdminRoutes(api: Api, ctx: Context): void {
  api.post(
    '/admin/channels',
    {
      schema: {
        summary: 'Add a bridge’s channel; its secret is shown only here',
        body: newChannel,
        response: { 201: createdChannel },
      },
    },
    async (request, reply) => {
      const secret = newBridgeSecret();
      const id = await ctx.write((tx) =>
        insertChannel(tx, byAdministrator(request), { ...request.body, secret }),
      );
      return reply.code(201).send({ ...(await findAdminChannel(ctx, id)), secret });
    },
  );

  api.patch(
    '/admin/channels/:id',
    {
      schema: {
        summary: 'Change a bridged channel’s name, bridge or voice format',
        params: idParams,
        body: channelChange,
        response: { 200: adminChannel },
      },
    },
    async (request) => {
      const { id } = request.params;
      await ctx.write((tx) =>
        updateChannel(tx, byAdministrator(request), { id, via: 'bridge' }, request.body),
      );
      return findAdminChannel(ctx, id);
    },
  );
}
