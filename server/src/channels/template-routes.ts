import { newTemplate, setUpQuery, templateChange } from '@staff-messaging/contract/admin-channels';
import { idParams, pageOf } from '@staff-messaging/contract/common';
import { template } from '@staff-messaging/contract/templates';
import { byAdministrator } from '../audit/trail';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { addTemplate, changeTemplate, dropTemplate, templatesPage } from './templates';

export function adminTemplateRoutes(api: Api, ctx: Context): void {
  api.get(
    '/admin/templates',
    {
      schema: {
        summary: 'List templates by name',
        querystring: setUpQuery,
        response: { 200: pageOf(template) },
      },
    },
    ({ query }) => templatesPage(ctx.db, query),
  );

  api.post(
    '/admin/templates',
    { schema: { summary: 'Add an approved template', body: newTemplate, response: { 201: template } } },
    async (request, reply) =>
      reply.code(201).send(await ctx.write((tx) => addTemplate(tx, byAdministrator(request), request.body))),
  );

  api.patch(
    '/admin/templates/:id',
    {
      schema: {
        summary: 'Change a template',
        params: idParams,
        body: templateChange,
        response: { 200: template },
      },
    },
    (request) =>
      ctx.write((tx) => changeTemplate(tx, byAdministrator(request), request.params.id, request.body)),
  );

  api.delete(
    '/admin/templates/:id',
    { schema: { summary: 'Delete a template; messages sent with it stay', params: idParams } },
    async (request, reply) => {
      await ctx.write((tx) => dropTemplate(tx, byAdministrator(request), request.params.id));
      return reply.code(204).send();
    },
  );
}
