import {
  adminChannel,
  channelChange,
  createdChannel,
  createdNumber,
  newChannel,
  newNumber,
  newTemplate,
} from '@staff-messaging/contract/admin-channels';
import { idParams } from '@staff-messaging/contract/common';
import { template } from '@staff-messaging/contract/templates';
import { byAdministrator } from '../audit/trail';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { addChannel, addNumber, addTemplate, changeChannel } from './set-up';

export function channelAdminRoutes(api: Api, ctx: Context): void {
  api.post(
    '/admin/channels',
    {
      schema: {
        summary: 'Add a channel; its secret is shown only here',
        body: newChannel,
        response: { 201: createdChannel },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await ctx.write((tx) => addChannel(tx, byAdministrator(request), request.body))),
  );

  api.patch(
    '/admin/channels/:id',
    {
      schema: {
        summary: 'Change a channel’s name, bridge or voice format',
        params: idParams,
        body: channelChange,
        response: { 200: adminChannel },
      },
    },
    (request) =>
      ctx.write((tx) => changeChannel(tx, byAdministrator(request), request.params.id, request.body)),
  );

  api.post(
    '/admin/templates',
    { schema: { summary: 'List an approved template', body: newTemplate, response: { 201: template } } },
    async (request, reply) =>
      reply.code(201).send(await ctx.write((tx) => addTemplate(tx, byAdministrator(request), request.body))),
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
}
