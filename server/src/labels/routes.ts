import { id, idParams, pageOf, pageQuery } from '@staff-messaging/contract/common';
import { label, labelFields, newLabel, type Label } from '@staff-messaging/contract/labels';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { byName, sortedPage } from '../db/sorted-page';
import type { Api } from '../http/api';
import { addLabel, changeLabel, dropLabel } from './changes';

const labelQuery = pageQuery.extend({ workspaceId: id });

export function labelRoutes(api: Api, ctx: Context): void {
  api.get(
    '/labels',
    {
      schema: {
        summary: "List a workspace's labels",
        querystring: labelQuery,
        response: { 200: pageOf(label) },
      },
    },
    ({ caller, query }) => {
      const { workspaceId } = caller.scope(query.workspaceId);
      const list = sql`
        select id, workspace_id as "workspaceId", name, color, ${byName(sql`name`, sql`id`)}
        from labels where workspace_id = ${workspaceId}`;
      return sortedPage<Label>(ctx.db, list, query);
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
