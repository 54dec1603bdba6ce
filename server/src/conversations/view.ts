import { sql } from 'drizzle-orm';
import {
  PREVIEW_CHARS,
  type Conversation,
  type MessagePreview,
} from '@staff-messaging/contract/conversations';
import { escaped, ifFound, number, object, time, token } from '../db/json-text';

const contact = object<NonNullable<Conversation['contact']>>({
  id: token('ct.id'),
  name: escaped('ct.name'),
  phones: escaped('ct.phones'),
  email: escaped('ct.email'),
});

const lastMessage = object<MessagePreview>({
  id: token('lm.id'),
  seq: number('lm.seq'),
  direction: token('lm.direction'),
  type: token('lm.type'),
  body: escaped(`left(lm.body, ${PREVIEW_CHARS})`),
  status: token('lm.status'),
  durationMs: number('la.duration_ms'),
  fileName: escaped('la.file_name'),
});

/** The conversation `c` as the API gives it, in lists, replies and events alike. It needs `conversationJoins`. */
export const conversationText = sql.raw(
  object<Conversation>({
    id: token('c.id'),
    workspaceId: token('c.workspace_id'),
    rev: number('c.rev'),
    channelId: token('c.channel_id'),
    channelType: token('ch.type'),
    address: escaped('c.address'),
    contactId: token('ct.id'),
    contact: ifFound('ct.id', contact),
    status: token('c.status'),
    assigneeId: token('c.assignee_id'),
    teamId: token('c.team_id'),
    labelIds: escaped('c.label_ids'),
    lastMessageAt: time('c.last_message_at'),
    lastInboundAt: time('c.last_inbound_at'),
    unreadCount: number('c.unread_count'),
    lastMessage: ifFound('lm.id', lastMessage),
  }),
);
export const conversationJson = sql`${conversationText}::json`;

export const conversationJoins = sql`join channels ch on ch.id = c.channel_id
  left join contacts ct on ct.id = c.contact_id and ct.deleted_at is null
  left join messages lm on lm.id = c.last_message_id
  left join attachments la on la.id = lm.attachment_id`;
