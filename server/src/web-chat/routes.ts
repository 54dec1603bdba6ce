import { idParams } from '@staff-messaging/contract/common';
import {
  chatLine,
  chatQuery,
  visitorHeaders,
  visitorMessage,
  visitorReceipt,
  type ChatLine,
} from '@staff-messaging/contract/web-chat';
import { z } from 'zod';
import { networkOf } from '../auth/attempts';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { linesAfter, takeReceipt, takeVisitorMessage } from './conversation';
import { findVisitor, type Visitor } from './find';
import { waitingVisitors } from './waiting';

/** Room for the longest text with every character escaped. */
const BODY_BYTES = 32 * 1024;

interface VisitorRequest {
  params: z.infer<typeof idParams>;
  headers: z.infer<typeof visitorHeaders>;
}

export function visitorRoutes(api: Api, ctx: Context): void {
  const asVisitor = { params: idParams, headers: visitorHeaders };
  const response = { 200: z.object({}) };
  const visitorOf = ({ params, headers }: VisitorRequest): Promise<Visitor> =>
    findVisitor(ctx.db, params.id, headers['x-visitor-key']);
  api.addHook('onReady', async () => void waitingVisitors(ctx));
  api.addHook('preClose', async () => waitingVisitors(ctx).close());

  api.get(
    '/web-chats/:id/messages',
    {
      schema: {
        summary: 'Read a visitor’s own conversation, oldest first',
        ...asVisitor,
        querystring: chatQuery,
        response: { 200: z.object({ items: z.array(chatLine) }) },
      },
    },
    async (request, reply) => {
      const gone = new AbortController();
      reply.raw.once('close', () => gone.abort());
      const visitor = await visitorOf(request);
      const read = (): Promise<ChatLine[]> => linesAfter(ctx, visitor, request.query.after);
      if (!request.query.wait) return { items: await read() };
      const who = { address: visitor.address, network: networkOf(request.ip) };
      return { items: await waitingVisitors(ctx).untilAny(who, gone.signal, read) };
    },
  );

  api.post(
    '/web-chats/:id/messages',
    {
      bodyLimit: BODY_BYTES,
      schema: {
        summary: 'Write as a visitor; a repeated `clientId` is ignored',
        ...asVisitor,
        body: visitorMessage,
        response,
      },
    },
    async (request) => {
      const visitor = await visitorOf(request);
      const network = ctx.signer.digest('network', networkOf(request.ip));
      await ctx.write((tx) => takeVisitorMessage(tx, visitor, network, request.body));
      return {};
    },
  );

  api.post(
    '/web-chats/:id/receipts',
    {
      bodyLimit: BODY_BYTES,
      schema: {
        summary: 'Say how far a visitor has received or read',
        ...asVisitor,
        body: visitorReceipt,
        response,
      },
    },
    async (request) => {
      await takeReceipt(ctx, await visitorOf(request), request.body);
      return {};
    },
  );
}
