import { call } from '@staff-messaging/contract/calls';
import { id, pageOf, pageQuery } from '@staff-messaging/contract/common';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { callLog } from './log';

const callLogQuery = pageQuery.extend({ workspaceId: id, contactId: id.optional() });

export function callRoutes(api: Api, { db }: Context): void {
  api.get(
    '/calls',
    {
      schema: {
        summary: 'List calls, newest first',
        querystring: callLogQuery,
        response: { 200: pageOf(call) },
      },
    },
    ({ caller, query }) => callLog(db, caller.scope(query.workspaceId), query),
  );
}
