import { failedDelivery, type FailedDelivery } from '@staff-messaging/contract/admin';
import { id, instant, pageOf, pageQuery } from '@staff-messaging/contract/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { pageFrom, readCursor } from '../db/keyset';
import { iso, rows } from '../db/query';
import type { Api } from '../http/api';

/** The administrator is no member, so neither a message's text nor its customer is selected. */
export function failedDeliveryRoutes(api: Api, { db }: Context): void {
  api.get(
    '/admin/failed-deliveries',
    {
      schema: {
        summary: 'List a workspace’s replies that stand failed, newest first',
        querystring: pageQuery.extend({ workspaceId: id }),
        response: { 200: pageOf(failedDelivery) },
      },
    },
    async ({ query: { workspaceId, cursor, limit } }) => {
      const last = cursor ? readCursor(cursor, z.tuple([instant, id])) : undefined;
      const older = last ? sql`(m.created_at, m.id) < (${last[0]}, ${last[1]})` : sql`true`;
      const found = await rows<FailedDelivery>(
        db,
        sql`select m.id, m.delivery_id as "deliveryId", m.type, m.error_code as "errorCode", m.refused,
            ${iso(sql`m.created_at`)} as "createdAt", ch.id as "channelId", ch.display_name as "channelName",
            case when u.deleted_at is null then u.display_name end as "senderName"
          from messages m join channels ch on ch.id = m.channel_id left join users u on u.id = m.sender_user_id
          where m.workspace_id = ${workspaceId} and m.error_code is not null
            and m.direction = 'out' and m.status = 'failed' and ${older}
          order by m.created_at desc, m.id desc limit ${limit + 1}`,
      );
      return pageFrom(
        found,
        limit,
        (failure) => failure,
        (failure) => [failure.createdAt, failure.id],
      );
    },
  );
}
