import { z } from 'zod';
import { attachment, attachmentKind } from './attachments';
import { id, instant, pageQuery, rev } from './common';
import { limits } from './limits';
import { messageStatus } from './message-status';

export const messageType = z.enum(['text', 'voice', 'image', 'video', 'file', 'template']);
export type MessageType = z.infer<typeof messageType>;

export const direction = z.enum(['in', 'out']);

export const message = z.object({
  id,
  workspaceId: id,
  conversationId: id,
  /** The place in the thread, by arrival: 1, 2, 3… with no gaps. */
  seq: z.int(),
  rev,
  direction,
  senderUserId: id.nullable(),
  /** Null on an outbound message means that the sender's account was deleted. */
  senderName: z.string().nullable(),
  type: messageType,
  /** The text, a caption, or a template as filled in. */
  body: z.string().nullable(),
  attachmentId: id.nullable(),
  /** Null on an inbound media message until its copy is stored, or for good if `errorCode` is set. */
  attachment: attachment.nullable(),
  externalMessageId: z.string().nullable(),
  status: messageStatus,
  errorCode: z.string().nullable(),
  clientId: id,
  createdAt: instant,
  /** When the customer sent it; null on outbound messages. */
  sentAt: instant.nullable(),
});
export type Message = z.infer<typeof message>;

/** Newest first. The cursor is a `seq`: a page holds the messages before it. */
export const threadQuery = pageQuery.extend({ cursor: z.coerce.number().pipe(z.int32().min(1)).optional() });

const text = z.string().max(limits.textChars);
const addressed = z.object({ conversationId: id, clientId: id });

export const templateUse = z.object({
  id,
  values: z.array(z.string().trim().min(1).max(1024)).max(limits.templateValues),
});
export type TemplateUse = z.infer<typeof templateUse>;

export const newMessage = z.discriminatedUnion('type', [
  addressed.extend({ type: z.literal('text'), body: text.refine((body) => body.trim() !== '', 'required') }),
  addressed.extend({ type: attachmentKind, attachmentId: id, body: text.nullish() }),
  addressed.extend({ type: z.literal('template'), template: templateUse }),
]);
export type NewMessage = z.infer<typeof newMessage>;
