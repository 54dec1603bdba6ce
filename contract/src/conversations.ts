import { z } from 'zod';
import { channelType } from './channels';
import { id, instant, pageQuery, rev } from './common';
import { limits } from './limits';
import { messageStatus } from './message-status';
import { direction, messageType } from './messages';

export const PREVIEW_CHARS = 200;

export const conversationStatus = z.enum(['open', 'pending', 'closed']);
export type ConversationState = z.infer<typeof conversationStatus>;

export const inboxTab = z.enum(['all', 'mine', 'unassigned', 'labelled']);
export type InboxTab = z.infer<typeof inboxTab>;

export const messagePreview = z.object({
  id,
  seq: z.int(),
  direction,
  type: messageType,
  /** Cut to `PREVIEW_CHARS`. */
  body: z.string().nullable(),
  status: messageStatus,
  durationMs: z.int().nullable(),
  fileName: z.string().nullable(),
});
export type MessagePreview = z.infer<typeof messagePreview>;

export const conversation = z.object({
  id,
  workspaceId: id,
  rev,
  channelId: id,
  channelType,
  /** What the channel calls the customer: a number, an e-mail address or an opaque id. */
  address: z.string(),
  contactId: id.nullable(),
  /** Null once the contact is deleted. */
  contact: z
    .object({ id, name: z.string(), phones: z.array(z.string()), email: z.string().nullable() })
    .nullable(),
  status: conversationStatus,
  assigneeId: id.nullable(),
  teamId: id.nullable(),
  labelIds: z.array(id),
  lastMessageAt: instant,
  lastInboundAt: instant.nullable(),
  unreadCount: z.int(),
  lastMessage: messagePreview.nullable(),
});
export type Conversation = z.infer<typeof conversation>;

/** In a search, `match` is the newest message that holds the words; it is null where only the name matched. */
export const inboxItem = conversation.extend({
  match: z.object({ id, seq: z.int(), body: z.string() }).nullish(),
});
export type InboxItem = z.infer<typeof inboxItem>;

export const inboxFilter = z.object({
  tab: inboxTab.default('all'),
  channelId: id.optional(),
  labelId: id.optional(),
  contactId: id.optional(),
  status: conversationStatus.optional(),
  q: z.string().trim().max(limits.queryChars).optional(),
});
export type InboxFilter = z.infer<typeof inboxFilter>;

/** Newest `lastMessageAt` first; ties go by `id`, descending. */
export const inboxQuery = z.object({ workspaceId: id, ...inboxFilter.shape, ...pageQuery.shape });
export type InboxQuery = z.infer<typeof inboxQuery>;

export const newConversation = z.object({
  workspaceId: id,
  contactId: id,
  channelId: id,
  address: z.string().trim().min(1).max(limits.addressChars),
});
export type NewConversation = z.infer<typeof newConversation>;

export const conversationChange = z
  .object({
    status: conversationStatus,
    assigneeId: id.nullable(),
    teamId: id.nullable(),
    labelIds: z.array(id).max(limits.labelsPerConversation),
  })
  .partial();
export type ConversationChange = z.infer<typeof conversationChange>;
