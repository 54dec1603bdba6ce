import { readFile } from 'node:fs/promises';
import { idParams } from '@staff-messaging/contract/common';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { packageFile } from '../package-files';
import { findWebChat } from './find';
import { pageHtml, wordingFor } from './page-html';

const TYPES = { 'page.js': 'text/javascript', 'page.css': 'text/css' };
const POLICY = `default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; img-src 'self' data:; media-src 'self'; base-uri 'none'; form-action 'none'`;

const built = (name: string): Promise<string> => readFile(packageFile(`dist/web-chat/${name}`), 'utf8');

/** Apart from the other pages, whose headers forbid any site to frame them or load their scripts. */
export function webChatPages(api: Api, ctx: Context): void {
  const schema = { hide: true, params: idParams };
  api.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'cache-control': 'no-cache',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cross-origin-resource-policy': 'cross-origin',
      vary: 'accept-language',
    });
  });

  api.get('/chat/:id', { schema }, async ({ params, headers }, reply) => {
    const chat = await findWebChat(ctx.db, params.id);
    return reply
      .header('content-security-policy', `${POLICY}; frame-ancestors ${chat.origins.join(' ') || "'none'"}`)
      .type('text/html; charset=utf-8')
      .send(pageHtml(chat, await wordingFor(headers['accept-language'])));
  });

  api.get('/chat/:id/embed.js', { schema }, async ({ params, headers }, reply) => {
    const { displayName: title } = await findWebChat(ctx.db, params.id);
    const { open, openUnread } = (await wordingFor(headers['accept-language'])).words;
    return reply
      .header('cache-control', 'max-age=300')
      .type('text/javascript; charset=utf-8')
      .send(`{const labels=${JSON.stringify({ title, open, openUnread })};${await built('embed.js')}}`);
  });

  api.get(
    '/chat/files/:name',
    { schema: { hide: true, params: z.object({ name: z.enum(['page.js', 'page.css']) }) } },
    async ({ params: { name } }, reply) =>
      reply.type(`${TYPES[name]}; charset=utf-8`).send(await built(name)),
  );
}
