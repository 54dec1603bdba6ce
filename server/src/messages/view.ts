import { sql } from 'drizzle-orm';
import { iso } from '../db/query';

/** The message `m` as the API gives it, in lists, replies and events alike. It needs `messageJoins`. */
export const messageJson = sql`json_build_object('id', m.id, 'workspaceId', m.workspace_id,
  'conversationId', m.conversation_id, 'seq', m.seq, 'rev', m.rev, 'direction', m.direction,
  'senderUserId', m.sender_user_id, 'senderName', sender.display_name, 'type', m.type, 'body', m.body,
  'attachmentId', m.attachment_id,
  'attachment', case when a.id is not null then json_build_object('id', a.id, 'mime', a.mime, 'sizeBytes', a.size_bytes,
    'fileName', a.file_name, 'durationMs', a.duration_ms, 'waveform', a.waveform, 'width', a.width, 'height', a.height) end,
  'externalMessageId', m.external_message_id, 'status', m.status, 'errorCode', m.error_code, 'clientId', m.client_id,
  'createdAt', ${iso(sql`m.created_at`)}, 'sentAt', ${iso(sql`m.sent_at`)})`;

export const messageJoins = sql`left join users sender on sender.id = m.sender_user_id
  left join attachments a on a.id = m.attachment_id`;
