import { idParams, pageOf, workspaceQuery } from '@staff-messaging/contract/common';
import { newQuickReply, quickReply, quickReplyFields } from '@staff-messaging/contract/quick-replies';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { addQuickReply, changeQuickReply, dropQuickReply, offeredTo } from './changes';
import { quickReplies } from './tables';

export function quickReplyRoutes(api: Api, ctx: Context): void {
  api.get(
    '/quick-replies',
    {
      schema: {
        summary: "List one's own and the shared quick replies",
        querystring: workspaceQuery,
        response: { 200: pageOf(quickReply) },
      },
    },
    async ({ caller, query }) => {
      const { workspaceId, userId } = caller.scope(query.workspaceId);
      const offered = and(eq(quickReplies.workspaceId, workspaceId), offeredTo(userId));
      const order = [quickReplies.shortcut, quickReplies.ownerUserId];
      return {
        items: await ctx.db
          .select()
          .from(quickReplies)
          .where(offered)
          .orderBy(...order),
        nextCursor: null,
      };
    },
  );
  api.post(
    '/quick-replies',
    { schema: { summary: 'Create a quick reply', body: newQuickReply, response: { 201: quickReply } } },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await ctx.write((tx) => addQuickReply(tx, caller.scope(body.workspaceId), body))),
  );
  api.patch(
    '/quick-replies/:id',
    {
      schema: {
        summary: 'Change a quick reply',
        params: idParams,
        body: quickReplyFields.partial(),
        response: { 200: quickReply },
      },
    },
    ({ caller, params, body }) => ctx.write((tx) => changeQuickReply(tx, caller, params.id, body)),
  );
  api.delete(
    '/quick-replies/:id',
    { schema: { summary: 'Delete a quick reply', params: idParams } },
    async ({ caller, params }, reply) => {
      await ctx.write((tx) => dropQuickReply(tx, caller, params.id));
      return reply.code(204).send();
    },
  );
}
