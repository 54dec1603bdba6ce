import { sql } from 'drizzle-orm';
import {
  listedMembership,
  membershipGrant,
  membershipsQuery,
  newTeam,
  newWorkspace,
  teamChange,
  teamsQuery,
  workspaceChange,
} from '@staff-messaging/contract/admin';
import { idParams, pageOf, pageQuery } from '@staff-messaging/contract/common';
import { team, workspace, type Workspace } from '@staff-messaging/contract/workspaces';
import { byAdministrator } from '../audit/trail';
import type { Context } from '../context';
import { byName, sortedPage } from '../db/sorted-page';
import type { Api } from '../http/api';
import { listMemberships, setMembership } from './memberships';
import { createTeam, deleteTeam, listTeams, renameTeam } from './teams';
import { changeWorkspace, createWorkspace, workspaceColumns } from './workspaces';

export function adminWorkspaceRoutes(api: Api, ctx: Context): void {
  api.get(
    '/admin/workspaces',
    {
      schema: {
        summary: 'List workspaces by name',
        querystring: pageQuery,
        response: { 200: pageOf(workspace) },
      },
    },
    ({ query }) =>
      sortedPage<Workspace>(
        ctx.db,
        sql`select ${workspaceColumns}, ${byName(sql`name`, sql`id`)} from workspaces`,
        query,
      ),
  );

  api.post(
    '/admin/workspaces',
    { schema: { summary: 'Create a workspace', body: newWorkspace, response: { 201: workspace } } },
    async (request, reply) =>
      reply
        .code(201)
        .send(await ctx.write((tx) => createWorkspace(tx, byAdministrator(request), request.body))),
  );

  api.patch(
    '/admin/workspaces/:id',
    {
      schema: {
        summary: 'Change a workspace',
        params: idParams,
        body: workspaceChange,
        response: { 200: workspace },
      },
    },
    (request) =>
      ctx.write((tx) => changeWorkspace(tx, byAdministrator(request), request.params.id, request.body)),
  );

  api.get(
    '/admin/memberships',
    {
      schema: {
        summary: 'List memberships, ended ones included',
        querystring: membershipsQuery,
        response: { 200: pageOf(listedMembership) },
      },
    },
    ({ query }) => listMemberships(ctx.db, query),
  );

  api.put(
    '/admin/memberships',
    {
      schema: {
        summary: 'Grant, change or end a membership',
        body: membershipGrant,
        response: { 200: membershipGrant },
      },
    },
    (request) => ctx.write((tx) => setMembership(tx, byAdministrator(request), request.body)),
  );
}

export function adminTeamRoutes(api: Api, ctx: Context): void {
  api.get(
    '/admin/teams',
    { schema: { summary: 'List teams by name', querystring: teamsQuery, response: { 200: pageOf(team) } } },
    ({ query }) => listTeams(ctx.db, query),
  );

  api.post(
    '/admin/teams',
    { schema: { summary: 'Create a team', body: newTeam, response: { 201: team } } },
    async (request, reply) =>
      reply.code(201).send(await ctx.write((tx) => createTeam(tx, byAdministrator(request), request.body))),
  );

  api.patch(
    '/admin/teams/:id',
    { schema: { summary: 'Rename a team', params: idParams, body: teamChange, response: { 200: team } } },
    (request) =>
      ctx.write((tx) => renameTeam(tx, byAdministrator(request), request.params.id, request.body.name)),
  );

  api.delete(
    '/admin/teams/:id',
    { schema: { summary: 'Delete a team', params: idParams } },
    async (request, reply) => {
      await ctx.write((tx) => deleteTeam(tx, byAdministrator(request), request.params.id));
      return reply.code(204).send();
    },
  );
}
