import { adminChannel, mailboxChange, newMailbox } from '@staff-messaging/contract/admin-channels';
import { idParams } from '@staff-messaging/contract/common';
import { byAdministrator } from '../audit/trail';
import { findAdminChannel } from '../channels/admin-view';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { addMailbox, changeMailbox } from './set-up';

export function mailboxAdminRoutes(api: Api, ctx: Context): void {
  api.post(
    '/admin/mailboxes',
    {
      schema: {
        summary: 'Add an e-mail channel on a mailbox, after signing in to it',
        body: newMailbox,
        response: { 201: adminChannel },
      },
    },
    async (request, reply) => {
      const id = await addMailbox(ctx, byAdministrator(request), request.body);
      return reply.code(201).send(await findAdminChannel(ctx, id));
    },
  );

  api.patch(
    '/admin/mailboxes/:id',
    {
      schema: {
        summary: 'Change a mailbox’s name, address or login',
        params: idParams,
        body: mailboxChange,
        response: { 200: adminChannel },
      },
    },
    async (request) => {
      await changeMailbox(ctx, byAdministrator(request), request.params.id, request.body);
      return findAdminChannel(ctx, request.params.id);
    },
  );
}
