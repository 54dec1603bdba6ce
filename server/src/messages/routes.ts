import { idParams, pageOf } from '@staff-messaging/contract/common';
import { message, newMessage, threadQuery } from '@staff-messaging/contract/messages';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readThread } from './find';
import { requeueFailed, storeReply } from './send';

export function messageRoutes(api: Api, ctx: Context): void {
  api.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'List a conversation’s messages, newest first',
        params: idParams,
        querystring: threadQuery,
        response: { 200: pageOf(message) },
      },
    },
    ({ caller, params, query }) => readThread(ctx.db, caller, params.id, query),
  );

  api.post(
    '/messages',
    {
      schema: {
        summary: 'Send a message; a repeated clientId answers with the first one, or 409 once that is hidden',
        body: newMessage,
        response: { 200: message, 201: message },
      },
    },
    async ({ caller, body }, reply) => {
      const stored = await ctx.write((tx) => storeReply(tx, caller, body));
      return reply.code(stored.created ? 201 : 200).send(stored.message);
    },
  );

  api.post(
    '/messages/:id/retry',
    { schema: { summary: 'Queue a failed message again', params: idParams, response: { 200: message } } },
    ({ caller, params }) => ctx.write((tx) => requeueFailed(tx, caller, params.id)),
  );
}
