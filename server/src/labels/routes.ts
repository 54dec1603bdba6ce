import { idParams, pageOf, workspaceQuery } from '@staff-messaging/contract/common';
import { label, labelFields, newLabel } from '@staff-messaging/contract/labels';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { addLabel, changeLabel, dropLabel } from './changes';
import { labels } from './tables';

export function labelRoutes(api: Api, ctx: Context): void {
  api.get(
    '/labels',
    {
      schema: {
        summary: "List a workspace's labels",
        querystring: workspaceQuery,
        response: { 200: pageOf(label) },
      },
    },
    async ({ caller, query }) => {
      const { workspaceId } = caller.scope(query.workspaceId);
      const items = await ctx.db
        .select()
        .from(labels)
        .where(eq(labels.workspaceId, workspaceId))
        .orderBy(sql`lower(${labels.name})`);
      return { items, nextCursor: null };
    },
  );
  api.post(
    '/labels',
    { schema: { summary: 'Create a label', body: newLabel, response: { 201: label } } },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await ctx.write((tx) => addLabel(tx, caller.scope(body.workspaceId), body))),
  );
  api.patch(
    '/labels/:id',
    {
      schema: {
        summary: 'Rename or recolour a label',
        params: idParams,
        body: labelFields.partial(),
        response: { 200: label },
      },
    },
    ({ caller, params, body }) => ctx.write((tx) => changeLabel(tx, caller, params.id, body)),
  );
  api.delete(
    '/labels/:id',
    { schema: { summary: 'Delete a label, and take it off its conversations', params: idParams } },
    async ({ caller, params }, reply) => {
      await ctx.write((tx) => dropLabel(tx, caller, params.id));
      return reply.code(204).send();
    },
  );
}
