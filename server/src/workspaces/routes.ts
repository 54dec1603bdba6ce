import { pageOf, pageQuery, workspaceQuery } from '@staff-messaging/contract/common';
import { team, teammate } from '@staff-messaging/contract/workspaces';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listTeammates } from './memberships';
import { listTeams } from './teams';

const querystring = pageQuery.extend(workspaceQuery.shape);

export function teamRoutes(api: Api, ctx: Context): void {
  api.get(
    '/teammates',
    {
      schema: {
        summary: 'List a workspace’s members by name',
        querystring,
        response: { 200: pageOf(teammate) },
      },
    },
    ({ caller, query }) => listTeammates(ctx.db, caller.scope(query.workspaceId), query),
  );

  api.get(
    '/teams',
    { schema: { summary: 'List a workspace’s teams by name', querystring, response: { 200: pageOf(team) } } },
    ({ caller, query }) =>
      listTeams(ctx.db, { ...query, workspaceId: caller.scope(query.workspaceId).workspaceId }),
  );
}
