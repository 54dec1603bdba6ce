import { Readable } from 'node:stream';
import type {} from '@fastify/multipart';
import { idParams, pageOf, workspaceQuery } from '@staff-messaging/contract/common';
import { exportMime, exportQuery, importLimits, importQuery } from '@staff-messaging/contract/contact-import';
import { mergeRequest } from '@staff-messaging/contract/contact-merge';
import { syncQuery } from '@staff-messaging/contract/contact-sync';
import {
  bulkChange,
  bulkResult,
  contact,
  contactEdit,
  contactListQuery,
  deletedContact,
  newContact,
  tagCount,
  tagEditResult,
  tagRemoval,
  tagRename,
  workspacePageQuery,
} from '@staff-messaging/contract/contacts';
import { may, type Ability } from '@staff-messaging/contract/roles';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import pLimit from 'p-limit';
import { changeMany } from './bulk';
import { readContact, workspaceOfContact } from './contact-rows';
import { listDeleted } from './deleted';
import { exportContacts } from './export';
import { runImport } from './import/run-import';
import { mergeInto } from './merge';
import { createContact, editContact } from './save';
import { searchContacts } from './search';
import { Refusal, type Scope, type Services } from './surroundings';
import { syncContacts } from './sync';
import { countTags, removeTag, renameTag } from './tags';

const IMPORTS_AT_ONCE = 2;

function allowedTo(ability: Ability, scope: Scope): Scope {
  if (!may(scope.role, ability)) throw new Refusal('forbidden');
  return scope;
}

function addContactRoutes(server: FastifyInstance, services: Services): void {
  const app = server.withTypeProvider<ZodTypeProvider>();
  const { db, scopeIn } = services;
  const scopeOf = async (request: FastifyRequest & { params: { id: string } }): Promise<Scope> =>
    services.scopeOfRow(request, await workspaceOfContact(db, request.params.id));

  app.get(
    '/contacts',
    { schema: { querystring: contactListQuery, response: { 200: pageOf(contact) } } },
    async (request) => searchContacts(db, await scopeIn(request, request.query.workspaceId), request.query),
  );
  app.get('/contacts/sync', { schema: { querystring: syncQuery } }, async (request) =>
    syncContacts(db, await scopeIn(request, request.query.workspaceId), request.query.cursor),
  );
  app.get(
    '/contacts/deleted',
    { schema: { querystring: workspacePageQuery, response: { 200: pageOf(deletedContact) } } },
    async (request) => listDeleted(db, await scopeIn(request, request.query.workspaceId), request.query),
  );
  app.post(
    '/contacts',
    { schema: { body: newContact, response: { 201: contact } } },
    async (request, reply) => {
      const scope = await scopeIn(request, request.body.workspaceId);
      return reply.code(201).send(await createContact(services, scope, request.body));
    },
  );
  app.post(
    '/contacts/bulk',
    { schema: { body: bulkChange, response: { 200: bulkResult } } },
    async (request) => changeMany(services, await scopeIn(request, request.body.workspaceId), request.body),
  );

  const oneContact = { params: idParams, response: { 200: contact } };
  app.get('/contacts/:id', { schema: oneContact }, async (request) =>
    readContact(db, await scopeOf(request), request.params.id),
  );
  app.put('/contacts/:id', { schema: { ...oneContact, body: contactEdit } }, async (request) =>
    editContact(services, await scopeOf(request), request.params.id, request.body),
  );
  app.post('/contacts/:id/merge', { schema: { ...oneContact, body: mergeRequest } }, async (request) =>
    mergeInto(services, allowedTo('mergeContacts', await scopeOf(request)), request.params.id, request.body),
  );
  app.delete('/contacts/:id', { schema: { params: idParams } }, async (request, reply) => {
    const scope = await scopeOf(request);
    const { workspaceId } = scope;
    const { refused } = await changeMany(services, scope, {
      workspaceId,
      action: 'delete',
      ids: [request.params.id],
    });
    if (refused[0]) throw new Refusal(refused[0].code === 'forbidden' ? 'forbidden' : 'not_found');
    return reply.code(204).send();
  });
}

function addTagRoutes(server: FastifyInstance, services: Services): void {
  const app = server.withTypeProvider<ZodTypeProvider>();
  const editor = async (request: FastifyRequest, workspaceId: string): Promise<Scope> =>
    allowedTo('editTagsEverywhere', await services.scopeIn(request, workspaceId));
  const response = { 200: tagEditResult };

  app.get(
    '/tags',
    { schema: { querystring: workspaceQuery, response: { 200: pageOf(tagCount) } } },
    async (request) => ({
      items: await countTags(services.db, await services.scopeIn(request, request.query.workspaceId)),
      nextCursor: null,
    }),
  );
  app.post('/tags/rename', { schema: { body: tagRename, response } }, async (request) => {
    const { workspaceId, from, to } = request.body;
    return { changed: await renameTag(services, await editor(request, workspaceId), from, to) };
  });
  app.post('/tags/remove', { schema: { body: tagRemoval, response } }, async (request) => {
    const { workspaceId, name } = request.body;
    return { changed: await removeTag(services, await editor(request, workspaceId), name) };
  });
}

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: importLimits.fileBytes, files: 1 };
  const part = request.isMultipart() ? await request.file({ limits }) : undefined;
  if (!part) throw new Refusal('invalid_request', { fields: { file: 'required' } });
  return part.toBuffer().catch((error: unknown) => {
    throw part.file.truncated
      ? new Refusal('too_large', { limitBytes: importLimits.fileBytes }, 'The file is over 20 MB.')
      : error;
  });
}

function addFileRoutes(server: FastifyInstance, services: Services): void {
  const app = server.withTypeProvider<ZodTypeProvider>();
  const inTurn = pLimit(IMPORTS_AT_ONCE);

  app.post('/contacts/import', { schema: { querystring: importQuery } }, async (request, reply) => {
    const { workspaceId, progressId } = request.query;
    const scope = allowedTo('importContacts', await services.scopeIn(request, workspaceId));
    const bytes = await uploadedBytes(request);
    const report = await inTurn(
      runImport,
      services,
      scope,
      bytes,
      request.query,
      (done: number, total: number) => {
        if (progressId) services.announceProgress(scope.userId, { workspaceId, progressId, done, total });
      },
    );
    return reply.type('application/json; charset=utf-8').send(Readable.from(report));
  });
  app.get('/contacts/export', { schema: { querystring: exportQuery } }, async (request, reply) => {
    const { workspaceId, format } = request.query;
    const scope = allowedTo('exportContacts', await services.scopeIn(request, workspaceId));
    return reply
      .type(`${exportMime[format]}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="contacts.${format}"`)
      .header('cache-control', 'no-store')
      .send(Readable.from(exportContacts(services.db, scope, format), { objectMode: false }));
  });
}

/** `server` needs the zod compilers and @fastify/multipart. */
export function addContactBook(server: FastifyInstance, services: Services): void {
  for (const add of [addContactRoutes, addTagRoutes, addFileRoutes]) add(server, services);
}
