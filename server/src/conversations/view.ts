import { sql } from 'drizzle-orm';
import { PREVIEW_CHARS } from '@staff-messaging/contract/conversations';
import { iso } from '../db/query';

/** The message `lm` with its attachment `la`. */
export const previewJson = sql`json_build_object('id', lm.id, 'seq', lm.seq, 'direction', lm.direction, 'type', lm.type,
  'body', left(lm.body, ${sql.raw(String(PREVIEW_CHARS))}), 'status', lm.status, 'durationMs', la.duration_ms, 'fileName', la.file_name)`;

/** The conversation `c` as the API gives it, in lists, replies and events alike. It needs `conversationJoins`. */
export const conversationJson = sql`json_build_object('id', c.id, 'workspaceId', c.workspace_id, 'rev', c.rev,
  'channelId', c.channel_id, 'channelType', ch.type, 'address', c.address, 'contactId', ct.id,
  'contact', case when ct.id is not null
    then json_build_object('id', ct.id, 'name', ct.name, 'phones', ct.phones, 'email', ct.email) end,
  'status', c.status, 'assigneeId', c.assignee_id, 'teamId', c.team_id, 'labelIds', c.label_ids,
  'lastMessageAt', ${iso(sql`c.last_message_at`)}, 'lastInboundAt', ${iso(sql`c.last_inbound_at`)},
  'unreadCount', c.unread_count, 'lastMessage', case when lm.id is not null then ${previewJson} end)`;

export const conversationJoins = sql`join channels ch on ch.id = c.channel_id
  left join contacts ct on ct.id = c.contact_id and ct.deleted_at is null
  left join messages lm on lm.id = c.last_message_id
  left join attachments la on la.id = lm.attachment_id`;
