import { randomUUID } from 'node:crypto';
import { adminChannel, newWebChat, webChatChange } from '@staff-messaging/contract/admin-channels';
import { idParams } from '@staff-messaging/contract/common';
import { eq } from 'drizzle-orm';
import { byAdministrator } from '../audit/trail';
import { findAdminChannel } from '../channels/admin-view';
import { insertChannel, updateChannel } from '../channels/set-up';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { webChats } from './tables';

/** Voice notes are stored as AAC, which browsers play as it is. */
const WEB_CHAT = { type: 'web', via: 'web_chat', voiceFormat: 'aac' } as const;

export function webChatAdminRoutes(api: Api, ctx: Context): void {
  api.post(
    '/admin/web-chats',
    { schema: { summary: 'Add a web chat channel', body: newWebChat, response: { 201: adminChannel } } },
    async (request, reply) => {
      const { workspaceId, displayName, ...page } = request.body;
      const id = await ctx.write(async (tx) => {
        const fields = { ...WEB_CHAT, workspaceId, displayName, externalId: randomUUID() };
        const channelId = await insertChannel(tx, byAdministrator(request), fields);
        await tx.insert(webChats).values({ channelId, ...page });
        return channelId;
      });
      return reply.code(201).send(await findAdminChannel(ctx, id));
    },
  );

  api.patch(
    '/admin/web-chats/:id',
    {
      schema: {
        summary: 'Change a web chat’s name, greeting or sites',
        params: idParams,
        body: webChatChange,
        response: { 200: adminChannel },
      },
    },
    async (request) => {
      const { id } = request.params;
      const { displayName, ...page } = request.body;
      await ctx.write(async (tx) => {
        await updateChannel(
          tx,
          byAdministrator(request),
          { id, via: 'web_chat' },
          { displayName },
          request.body,
        );
        await tx
          .update(webChats)
          .set({ ...page, channelId: id })
          .where(eq(webChats.channelId, id));
      });
      return findAdminChannel(ctx, id);
    },
  );
}
