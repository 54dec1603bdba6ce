import { hash, timingSafeEqual } from 'node:crypto';
import { readFileSync } from 'node:fs';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { limits } from '@staff-messaging/contract/limits';
import { version } from '../../package.json';
import { authenticate } from '../access/scope';
import type { Context } from '../context';
import { ApiError, notFound } from '../errors';
import { measureRequests } from '../metrics/routes';
import { webChatPages } from '../web-chat/pages';
import type { Routes } from './api';
import { replyWithError } from './error-reply';
import { demandModestShape } from './json-shape';
import { pages } from './pages';
import { adminRoutes, publicRoutes, staffRoutes } from './routes';
import { dropIfSlow } from './slow-bodies';

const SLOW_MS = 1000;

function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function createFastify({ settings, log }: Context): FastifyInstance {
  const { TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY } = settings;
  const https =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
      : null;
  const app = Fastify({
    https,
    loggerInstance: log,
    // Fastify's own lines hold the address, and with it search words and signed links.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TLS_PROXY ?? false,
    bodyLimit: limits.jsonBodyBytes,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: replyWithError,
  }) as unknown as FastifyInstance;

  // Many clients label every request as JSON, those with no body too, which Fastify would refuse.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.setValidatorCompiler<ZodType>(({ schema }) => (data) => {
    demandModestShape(data);
    const result = schema.safeParse(data, { reportInput: true });
    return result.success ? { value: result.data } : { error: result.error };
  });
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.server.on('request', (request, response) => dropIfSlow(request, () => response.headersSent));
  measureRequests(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound('route'), request, reply));
  app.addHook('onResponse', (request, reply, done) => {
    const notable = reply.statusCode >= 400 || reply.elapsedTime > SLOW_MS;
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    request.log[notable ? 'info' : 'debug'](line, 'request');
    done();
  });
  return app;
}

export async function buildApp(ctx: Context, adminToken: string): Promise<FastifyInstance> {
  const app = createFastify(ctx);
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      info: { title: 'Staff Messaging', version },
      components: { securitySchemes: { staff: bearer, admin: bearer } },
    },
    transform: jsonSchemaTransform,
  });

  function group(name: string, list: Routes[], guard?: (request: FastifyRequest) => Promise<void>): void {
    const plugin = async (api: FastifyInstance): Promise<void> => {
      api.addHook('onRoute', (route) => {
        route.schema = { ...route.schema, tags: [name], security: guard ? [{ [name]: [] }] : [] };
      });
      api.addHook('onRequest', async (request, reply) => {
        reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
        await guard?.(request);
      });
      if (name === 'staff') await api.register(multipart);
      for (const routes of list) await api.register(async (own) => routes(own.withTypeProvider(), ctx));
    };
    void app.register(plugin, { prefix: '/api' });
  }

  app.decorateRequest('caller');
  group('public', publicRoutes);
  group('staff', staffRoutes, async (request) => {
    request.caller = await authenticate(ctx, bearerToken(request));
  });
  const adminDigest = hash('sha256', adminToken, 'buffer');
  group('admin', adminRoutes, async (request) => {
    if (timingSafeEqual(hash('sha256', bearerToken(request), 'buffer'), adminDigest)) return;
    throw new ApiError('unauthenticated', "The administrator's token is missing or wrong.");
  });
  app.get('/healthz', { schema: { hide: true } }, async () => {
    await ctx.db.$client.query('select 1');
    return { ok: true };
  });
  void app.register(pages);
  void app.register(async (own) => webChatPages(own.withTypeProvider(), ctx));
  return app;
}
