import { idParams, pageOf } from '@staff-messaging/contract/common';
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
  workspacePageQuery,
} from '@staff-messaging/contract/contacts';
import { countriesQuery, countryNames } from '@staff-messaging/contract/countries';
import { demand } from '../access/scope';
import type { Context } from '../context';
import { ApiError, notFound } from '../errors';
import type { Api } from '../http/api';
import { changeMany } from './bulk';
import { readContact, scopeOfContact } from './contact-rows';
import { countryNamesIn } from './country-names';
import { listDeleted } from './deleted';
import { mergeInto } from './merge';
import { createContact, editContact } from './save';
import { searchContacts } from './search';
import { syncContacts } from './sync';

export function contactBookRoutes(api: Api, ctx: Context): void {
  api.get(
    '/contacts',
    {
      schema: {
        summary: 'List or search contacts',
        querystring: contactListQuery,
        response: { 200: pageOf(contact) },
      },
    },
    ({ caller, query }) => searchContacts(ctx.db, caller.scope(query.workspaceId), query),
  );
  api.get(
    '/contacts/sync',
    { schema: { summary: 'Read the changes to the contact book since a cursor', querystring: syncQuery } },
    ({ caller, query }) => syncContacts(ctx.db, caller.scope(query.workspaceId), query.cursor),
  );
  api.get(
    '/contacts/deleted',
    {
      schema: {
        summary: 'List the contacts that can be restored',
        querystring: workspacePageQuery,
        response: { 200: pageOf(deletedContact) },
      },
    },
    ({ caller, query }) => listDeleted(ctx.db, caller.scope(query.workspaceId), query),
  );
  api.post(
    '/contacts',
    { schema: { summary: 'Create a contact', body: newContact, response: { 201: contact } } },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await createContact(ctx, caller.scope(body.workspaceId), body)),
  );
  api.post(
    '/contacts/bulk',
    {
      schema: {
        summary: 'Tag, untag, delete or restore contacts',
        body: bulkChange,
        response: { 200: bulkResult },
      },
    },
    ({ caller, body }) => changeMany(ctx, caller.scope(body.workspaceId), body),
  );
  api.get(
    '/countries',
    {
      schema: {
        summary: 'Name the countries that can be dialled',
        querystring: countriesQuery,
        response: { 200: countryNames },
      },
    },
    ({ query }) => countryNamesIn(query.locale),
  );
}

export function oneContactRoutes(api: Api, ctx: Context): void {
  const one = { params: idParams, response: { 200: contact } };
  api.get('/contacts/:id', { schema: { summary: 'Read a contact', ...one } }, async ({ caller, params }) =>
    readContact(ctx.db, await scopeOfContact(ctx.db, caller, params.id), params.id),
  );
  api.put(
    '/contacts/:id',
    { schema: { summary: 'Edit a contact', ...one, body: contactEdit } },
    async ({ caller, params, body }) =>
      editContact(ctx, await scopeOfContact(ctx.db, caller, params.id), params.id, body),
  );
  api.post(
    '/contacts/:id/merge',
    { schema: { summary: 'Merge another contact into this one', ...one, body: mergeRequest } },
    async ({ caller, params, body }) => {
      const scope = await scopeOfContact(ctx.db, caller, params.id);
      // A hidden contact is not found, whatever the role: a refusal would tell that it exists.
      await readContact(ctx.db, scope, params.id);
      demand(scope, 'mergeContacts');
      return mergeInto(ctx, scope, params.id, body);
    },
  );
  api.delete(
    '/contacts/:id',
    { schema: { summary: 'Delete a contact', params: idParams } },
    async ({ caller, params }, reply) => {
      const scope = await scopeOfContact(ctx.db, caller, params.id);
      const { refused } = await changeMany(ctx, scope, {
        workspaceId: scope.workspaceId,
        action: 'delete',
        ids: [params.id],
      });
      if (refused[0]?.code === 'forbidden')
        throw new ApiError('forbidden', 'You may not delete this contact.');
      if (refused[0]) throw notFound('contact');
      return reply.code(204).send();
    },
  );
}
