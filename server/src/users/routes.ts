import { sql } from 'drizzle-orm';
import {
  account,
  accountChange,
  accountsQuery,
  newAccount,
  type Account,
} from '@staff-messaging/contract/admin';
import { idParams, pageOf } from '@staff-messaging/contract/common';
import { profileChange, user } from '@staff-messaging/contract/users';
import { audit, byAdministrator, byUser } from '../audit/trail';
import type { Context } from '../context';
import { byName, sortedPage } from '../db/sorted-page';
import type { Api } from '../http/api';
import { accountColumns, changeAccount, createAccount, lockAccount, signOutEverywhere } from './accounts';
import { deleteAccount } from './delete-account';
import { changeProfile, readProfile } from './profile';

export function profileRoutes(api: Api, ctx: Context): void {
  api.get('/me', { schema: { summary: 'Read my profile', response: { 200: user } } }, ({ caller }) =>
    readProfile(ctx.db, caller.userId),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change my profile', body: profileChange, response: { 200: user } } },
    ({ caller, body }) => ctx.write((tx) => changeProfile(tx, caller.userId, body)),
  );

  api.delete('/me', { schema: { summary: 'Delete my account' } }, async (request, reply) => {
    await ctx.write((tx) => deleteAccount(tx, byUser(request), request.caller.userId));
    return reply.code(204).send();
  });
}

export function adminUserRoutes(api: Api, ctx: Context): void {
  api.get(
    '/admin/users',
    {
      schema: {
        summary: 'List accounts by name',
        querystring: accountsQuery,
        response: { 200: pageOf(account) },
      },
    },
    ({ query }) =>
      sortedPage<Account>(
        ctx.db,
        sql`select ${accountColumns}, ${byName(sql`display_name`, sql`id`)} from users
          where deleted_at is null and strpos(lower(display_name || ' ' || email), lower(${query.q ?? ''})) > 0`,
        query,
      ),
  );

  api.post(
    '/admin/users',
    { schema: { summary: 'Create an account', body: newAccount, response: { 201: account } } },
    async (request, reply) =>
      reply.code(201).send(await createAccount(ctx, byAdministrator(request), request.body)),
  );

  api.patch(
    '/admin/users/:id',
    {
      schema: {
        summary: 'Change or disable an account',
        params: idParams,
        body: accountChange,
        response: { 200: account },
      },
    },
    (request) => changeAccount(ctx, byAdministrator(request), request.params.id, request.body),
  );

  api.post(
    '/admin/users/:id/sign-out',
    { schema: { summary: 'Sign a person out everywhere', params: idParams } },
    async (request, reply) => {
      await ctx.write(async (tx) => {
        const { id: userId } = await lockAccount(tx, request.params.id);
        await signOutEverywhere(tx, userId);
        await audit(tx, byAdministrator(request), 'signed_out_everywhere', { userId });
      });
      return reply.code(204).send();
    },
  );
}
