import type { Attachment } from '@staff-messaging/contract/attachments';
import type { Message } from '@staff-messaging/contract/messages';
import type { User } from '@staff-messaging/contract/users';
import type { OutboxItem } from './outbox-item';

/** A bubble. Exactly one of `message` and `pending` is set, and `clientId` stays as one becomes the other. */
export interface ThreadRow extends Pick<
  Message,
  'clientId' | 'conversationId' | 'direction' | 'type' | 'body' | 'status' | 'errorCode'
> {
  /** The time to show. */
  at: string;
  seq: number | null;
  senderUserId: string | null;
  senderName: string | null;
  attachment: Attachment | null;
  message: Message | null;
  pending: OutboxItem | null;
}

// A row is made once for each version of its source, so that a bubble renders only when it changed.
const rows = new WeakMap<Message | OutboxItem, ThreadRow>();

function once<Source extends Message | OutboxItem>(
  source: Source,
  make: (source: Source) => ThreadRow,
): ThreadRow {
  const row = rows.get(source) ?? make(source);
  rows.set(source, row);
  return row;
}

function storedRow(message: Message): ThreadRow {
  return { ...message, at: message.sentAt ?? message.createdAt, message, pending: null };
}

function pendingRow(pending: OutboxItem, sender: User): ThreadRow {
  const { clientId, conversationId, body, errorCode, media, template, createdAt } = pending;
  return {
    clientId,
    conversationId,
    body,
    errorCode,
    pending,
    direction: 'out',
    type: media?.kind ?? (template ? 'template' : 'text'),
    status: errorCode ? 'failed' : 'queued',
    at: createdAt,
    seq: null,
    senderUserId: sender.id,
    senderName: sender.displayName,
    attachment: null,
    message: null,
  };
}

/** Oldest first: the server's messages, then what it has not yet taken. */
export function threadRows(messages: Message[], pending: OutboxItem[], sender: User): ThreadRow[] {
  const taken = new Set(pending.length > 0 ? messages.map(({ clientId }) => clientId) : []);
  const waiting = pending.filter(({ clientId }) => !taken.has(clientId));
  return [
    ...messages.map((message) => once(message, storedRow)),
    ...waiting.map((item) => once(item, () => pendingRow(item, sender))),
  ];
}
