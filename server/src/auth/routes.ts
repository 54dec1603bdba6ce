import { z } from 'zod';
import {
  codeSignIn,
  passwordSignIn,
  refreshRequest,
  signedIn,
  signInOptions,
  tokenPair,
} from '@staff-messaging/contract/auth';
import { byUser } from '../audit/trail';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { canMail } from '../mail/send';
import { askForCode, signInByCode } from './by-code';
import { signInByPassword } from './by-password';
import { refreshSignIn, signOutByToken } from './sign-ins';

export function signInRoutes(api: Api, ctx: Context): void {
  api.get(
    '/auth/options',
    { schema: { summary: 'What the sign-in screen offers', response: { 200: signInOptions } } },
    () => ({
      emailCode: canMail(ctx.settings),
      customerServiceUrl: ctx.settings.CUSTOMER_SERVICE_URL ?? null,
    }),
  );

  api.post(
    '/auth/login',
    { schema: { summary: 'Sign in with a password', body: passwordSignIn, response: { 200: signedIn } } },
    (request) => signInByPassword(ctx, byUser(request), request.body),
  );

  api.post(
    '/auth/otp',
    {
      schema: {
        summary: 'Ask for an e-mail code, or sign in with one',
        body: codeSignIn,
        response: { 200: signedIn, 202: z.object({}) },
      },
    },
    async (request, reply) => {
      const { email, code, device, locale } = request.body;
      if (code) return signInByCode(ctx, byUser(request), { email, code, device });
      await askForCode(ctx, byUser(request), email, locale);
      return reply.code(202).send({});
    },
  );

  api.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequest,
        response: { 200: tokenPair },
      },
    },
    (request) => refreshSignIn(ctx, byUser(request), request.body.refreshToken),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'End a sign-in', body: refreshRequest } },
    async (request, reply) => {
      await signOutByToken(ctx, byUser(request), request.body.refreshToken);
      return reply.code(204).send();
    },
  );
}
