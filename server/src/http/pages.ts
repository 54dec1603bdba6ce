import { existsSync } from 'node:fs';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { packageFile } from '../package-files';

/** What a browser opens: the web app and the console, once they are built, and the OpenAPI page. */
export async function pages(app: FastifyInstance): Promise<void> {
  const local = ["'self'", 'blob:', 'data:'];
  const directives = {
    connectSrc: local,
    imgSrc: local,
    mediaSrc: local,
    fontSrc: local,
    upgradeInsecureRequests: null,
  };
  await app.register(helmet, { contentSecurityPolicy: { directives } });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
  const root = packageFile('../app/dist/web');
  // Expo keeps packages' assets under their own paths, which may hold dots.
  if (existsSync(root)) await app.register(staticFiles, { root, dotfiles: 'allow' });
  const consoleRoot = packageFile('../console/dist');
  if (existsSync(consoleRoot)) {
    await app.register(staticFiles, {
      root: consoleRoot,
      prefix: '/console',
      redirect: true,
      decorateReply: !app.hasReplyDecorator('sendFile'),
    });
  }
}
