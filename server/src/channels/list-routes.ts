import { channel, type ChannelRow } from '@staff-messaging/contract/channels';
import { id, pageOf, pageQuery } from '@staff-messaging/contract/common';
import { template } from '@staff-messaging/contract/templates';
import { phoneNumber, type PhoneNumber } from '@staff-messaging/contract/workspaces';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { byName, sortedPage } from '../db/sorted-page';
import type { Api } from '../http/api';
import { templatesPage } from './templates';

const querystring = pageQuery.extend({ workspaceId: id });
const templateQuery = querystring.extend({ channelId: id.optional() });

/** Columns are named one by one, which keeps bridge addresses and secrets out. */
export function channelListRoutes(api: Api, { db }: Context): void {
  api.get(
    '/channels',
    { schema: { summary: "List a workspace's channels", querystring, response: { 200: pageOf(channel) } } },
    ({ caller, query }) => {
      const { workspaceId } = caller.scope(query.workspaceId);
      const list = sql`
      select id, workspace_id as "workspaceId", type, external_id as "externalId", display_name as "displayName",
        ${byName(sql`display_name`, sql`id`)}
      from channels where workspace_id = ${workspaceId} and not retired`;
      return sortedPage<ChannelRow>(db, list, query);
    },
  );

  api.get(
    '/templates',
    {
      schema: {
        summary: 'List the approved templates',
        querystring: templateQuery,
        response: { 200: pageOf(template) },
      },
    },
    ({ caller, query }) => {
      const { workspaceId } = caller.scope(query.workspaceId);
      return templatesPage(db, { ...query, workspaceId });
    },
  );

  api.get(
    '/numbers',
    {
      schema: {
        summary: "List the virtual numbers, and the caller's own personal ones",
        querystring,
        response: { 200: pageOf(phoneNumber) },
      },
    },
    ({ caller, query }) => {
      const { workspaceId, userId } = caller.scope(query.workspaceId);
      const list = sql`
      select id, workspace_id as "workspaceId", e164, kind, assigned_user_id as "assignedUserId",
        ${byName(sql`e164`, sql`id`)}
      from phone_numbers
      where workspace_id = ${workspaceId} and not retired and (kind = 'virtual' or assigned_user_id = ${userId})`;
      return sortedPage<PhoneNumber>(db, list, query);
    },
  );
}
