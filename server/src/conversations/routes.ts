import { idParams, pageOf } from '@staff-messaging/contract/common';
import {
  conversation,
  conversationChange,
  inboxItem,
  inboxQuery,
  newConversation,
} from '@staff-messaging/contract/conversations';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { changeConversation, clearUnread } from './change';
import { findConversation } from './find';
import { listInbox } from './inbox';
import { openConversation } from './start';

export function conversationRoutes(api: Api, ctx: Context): void {
  const byId = { params: idParams, response: { 200: conversation } };

  api.get(
    '/conversations',
    {
      schema: {
        summary: 'List or search the inbox, newest first',
        querystring: inboxQuery,
        response: { 200: pageOf(inboxItem) },
      },
    },
    async ({ caller, query }, reply) => {
      const page = await listInbox(ctx.db, caller.scope(query.workspaceId), query);
      // Fastify sends a string of this type as it is, which the response schema's types don't know.
      return reply.type('application/json').send(page as never);
    },
  );

  api.post(
    '/conversations',
    {
      schema: {
        summary: 'Start a conversation with a contact, or get the one that exists',
        body: newConversation,
        response: { 200: conversation, 201: conversation },
      },
    },
    async ({ caller, body }, reply) => {
      const scope = caller.scope(body.workspaceId);
      const opened = await ctx.write((tx) => openConversation(tx, scope, body));
      return reply.code(opened.created ? 201 : 200).send(opened.conversation);
    },
  );

  api.get(
    '/conversations/:id',
    { schema: { summary: 'Get a conversation', ...byId } },
    ({ caller, params }) => findConversation(ctx.db, caller, params.id),
  );

  api.patch(
    '/conversations/:id',
    { schema: { summary: 'Set status, assignee, team or labels', body: conversationChange, ...byId } },
    ({ caller, params, body }) => ctx.write((tx) => changeConversation(tx, caller, params.id, body)),
  );

  api.post(
    '/conversations/:id/read',
    { schema: { summary: 'Set the unread count to 0', ...byId } },
    ({ caller, params }) => ctx.write((tx) => clearUnread(tx, caller, params.id)),
  );
}
