import { sql } from 'drizzle-orm';
import {
  PREVIEW_CHARS,
  type Conversation,
  type MessagePreview,
} from '@staff-messaging/contract/conversations';
import { iso } from '../db/query';

type Contact = NonNullable<Conversation['contact']>;

/** Flat, because PostgreSQL takes three times as long to build a page of JSON as to find its rows. */
export interface ConversationRow
  extends
    Omit<Conversation, 'contact' | 'lastMessage'>,
    Omit<Contact, 'id'>,
    Omit<MessagePreview, 'id' | 'status'> {
  messageId: string | null;
  messageStatus: MessagePreview['status'];
}

/** The `ConversationRow` of the conversation `c`. It needs `conversationJoins`. */
export const conversationColumns = sql`c.id, c.workspace_id as "workspaceId", c.rev, c.channel_id as "channelId",
  ch.type as "channelType", c.address, c.status, c.assignee_id as "assigneeId", c.team_id as "teamId",
  c.label_ids as "labelIds", c.unread_count as "unreadCount",
  ${iso(sql`c.last_message_at`)} as "lastMessageAt", ${iso(sql`c.last_inbound_at`)} as "lastInboundAt",
  ct.id as "contactId", ct.name, ct.phones, ct.email,
  lm.id as "messageId", lm.seq, lm.direction, lm.type, lm.status as "messageStatus",
  left(lm.body, ${sql.raw(String(PREVIEW_CHARS))}) as body, la.duration_ms as "durationMs", la.file_name as "fileName"`;

export const conversationJoins = sql`join channels ch on ch.id = c.channel_id
  left join contacts ct on ct.id = c.contact_id and ct.deleted_at is null
  left join messages lm on lm.id = c.last_message_id
  left join attachments la on la.id = lm.attachment_id`;

/** A conversation as the API gives it, in lists, replies and events alike. */
export function asConversation(row: ConversationRow): Conversation {
  const { contactId, name, phones, email, messageId, seq, direction, type, body, durationMs, fileName } = row;
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    rev: row.rev,
    channelId: row.channelId,
    channelType: row.channelType,
    address: row.address,
    contactId,
    contact: contactId === null ? null : { id: contactId, name, phones, email },
    status: row.status,
    assigneeId: row.assigneeId,
    teamId: row.teamId,
    labelIds: row.labelIds,
    lastMessageAt: row.lastMessageAt,
    lastInboundAt: row.lastInboundAt,
    unreadCount: row.unreadCount,
    lastMessage:
      messageId === null
        ? null
        : { id: messageId, seq, direction, type, body, status: row.messageStatus, durationMs, fileName },
  };
}
