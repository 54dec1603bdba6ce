import { fieldCodes } from '@staff-messaging/contract/errors';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError } from '../errors';
import type { Api } from '../http/api';
import { bridgeJson } from './json';
import { demandSignature } from './signing';

/** A signature covers the bytes as they were sent, so these routes get their bodies unparsed. */
export function withRawBodies(api: Api, addRoutes: (hooks: Api) => void): void {
  void api.register(async (hooks: Api) => {
    hooks.removeAllContentTypeParsers();
    hooks.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    // A route names its body's schema for the OpenAPI document; `readHook` is what applies it.
    const usual = api.validatorCompiler!;
    hooks.setValidatorCompiler((part) => (part.httpPart === 'body' ? (): boolean => true : usual(part)));
    addRoutes(hooks);
  });
}

/** Nothing is parsed before its signature has been checked. */
export function readHook<Hook>(request: FastifyRequest, secret: string, schema: z.ZodType<Hook>): Hook {
  const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
  demandSignature(secret, bytes, request.headers);
  const { data, error } = schema.safeParse(bridgeJson(bytes), { reportInput: true });
  if (!error) return data;
  throw new ApiError('invalid_request', 'The body is not a webhook of the bridge contract.', {
    fields: fieldCodes(error.issues),
  });
}
