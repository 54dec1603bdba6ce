import { attachment, uploadQuery } from '@staff-messaging/contract/attachments';
import { id } from '@staff-messaging/contract/common';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { sendFile } from './download';
import { linkedFile } from './outbound';
import { visibleFile } from './reach';
import { renditionOf } from './renditions';
import { acceptUpload } from './upload';

export function attachmentRoutes(api: Api, ctx: Context): void {
  api.post(
    '/attachments',
    {
      schema: {
        summary: 'Upload a file as multipart `file`, repeated for the parts of a voice note',
        querystring: uploadQuery,
        response: { 201: attachment },
      },
    },
    async (request, reply) => {
      const { workspaceId, kind } = request.query;
      return reply.code(201).send(await acceptUpload(ctx, request.caller.scope(workspaceId), kind, request));
    },
  );

  api.get(
    '/attachments/:id',
    {
      schema: {
        summary: 'Download an attachment, a range of it, or a photo’s or video’s preview',
        params: z.object({ id }),
        querystring: z.object({ rendition: z.literal('preview').optional() }),
      },
    },
    async (request, reply) => {
      const file = await visibleFile(ctx.db, request.caller, request.params.id);
      const { rendition } = request.query;
      return sendFile(ctx, request, reply, rendition ? renditionOf(file, rendition) : file);
    },
  );
}

export function mediaLinkRoutes(api: Api, ctx: Context): void {
  api.get(
    '/media/:name',
    {
      schema: {
        summary: 'Download an outbound message’s media by the signed link given to its bridge',
        params: z.object({ name: z.string() }),
        querystring: z.object({ token: z.string().max(2000) }),
      },
    },
    async (request, reply) => sendFile(ctx, request, reply, await linkedFile(ctx, request.query.token)),
  );
}
