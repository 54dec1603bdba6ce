import { channel } from '@staff-messaging/contract/channels';
import { id, pageOf, workspaceQuery } from '@staff-messaging/contract/common';
import { template } from '@staff-messaging/contract/templates';
import { phoneNumber } from '@staff-messaging/contract/workspaces';
import { and, eq, getTableColumns, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { channels, phoneNumbers, templates } from './tables';

const templateQuery = workspaceQuery.extend({ channelId: id.optional() });

/** Short lists that come whole. Columns are named one by one, which keeps bridge addresses and secrets out. */
export function channelListRoutes(api: Api, { db }: Context): void {
  api.get(
    '/channels',
    {
      schema: {
        summary: "List a workspace's channels",
        querystring: workspaceQuery,
        response: { 200: pageOf(channel) },
      },
    },
    async ({ caller, query }) => {
      const { id, workspaceId, type, externalId, displayName } = channels;
      const items = await db
        .select({ id, workspaceId, type, externalId, displayName })
        .from(channels)
        .where(eq(workspaceId, caller.scope(query.workspaceId).workspaceId))
        .orderBy(displayName, id);
      return { items, nextCursor: null };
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
    async ({ caller, query }) => {
      const { workspaceId } = caller.scope(query.workspaceId);
      const items = await db
        .select(getTableColumns(templates))
        .from(templates)
        .innerJoin(channels, eq(channels.id, templates.channelId))
        .where(
          and(
            eq(channels.workspaceId, workspaceId),
            query.channelId ? eq(channels.id, query.channelId) : undefined,
          ),
        )
        .orderBy(templates.name, templates.language, templates.id);
      return { items, nextCursor: null };
    },
  );

  api.get(
    '/numbers',
    {
      schema: {
        summary: "List the virtual numbers, and the caller's own personal ones",
        querystring: workspaceQuery,
        response: { 200: pageOf(phoneNumber) },
      },
    },
    async ({ caller, query }) => {
      const scope = caller.scope(query.workspaceId);
      const { id, workspaceId, e164, kind, assignedUserId } = phoneNumbers;
      const items = await db
        .select({ id, workspaceId, e164, kind, assignedUserId })
        .from(phoneNumbers)
        .where(
          and(eq(workspaceId, scope.workspaceId), or(eq(kind, 'virtual'), eq(assignedUserId, scope.userId))),
        )
        .orderBy(e164);
      return { items, nextCursor: null };
    },
  );
}
