import type { AttachmentKind } from '@staff-messaging/contract/attachments';
import type { ErrorCode } from '@staff-messaging/contract/errors';
import type { NewMessage, TemplateUse } from '@staff-messaging/contract/messages';
import type { LocalFile } from '../lib/device';
import type { DraftKind } from './drafts';

export interface OutgoingMedia {
  kind: AttachmentKind;
  /** Already among the session's files. The outbox deletes them once they are sent or discarded. */
  files: LocalFile[];
  caption?: string;
  durationMs?: number;
  waveform?: number[];
  width?: number;
  height?: number;
  fromDraft?: DraftKind;
}

export type Outgoing =
  | { type: 'text'; body: string; fromDraft?: DraftKind }
  | { type: 'template'; template: TemplateUse; body: string }
  | { type: 'media'; media: OutgoingMedia };

export interface Destination {
  workspaceId: string;
  conversationId: string;
}

export type OutboxFailure = ErrorCode | 'gave_up' | 'file_missing';

export interface OutboxItem extends Destination {
  clientId: string;
  createdAt: string;
  /** The place in the queue, which a change of the phone's clock does not move. */
  position: number;
  /** The text, a caption, or a template as filled in. */
  body: string | null;
  template: TemplateUse | null;
  media: OutgoingMedia | null;
  /** Set once the upload is done, so that it is not repeated. */
  attachmentId: string | null;
  draftId: string | null;
  attempts: number;
  retryAt: number;
  /** Null until the item has failed. */
  errorCode: OutboxFailure | null;
}

export const FIRST_TRY = { attachmentId: null, attempts: 0, retryAt: 0, errorCode: null } as const;

export function contentOf(outgoing: Outgoing): Pick<OutboxItem, 'body' | 'template' | 'media'> {
  if (outgoing.type === 'media') {
    return { body: outgoing.media.caption || null, template: null, media: outgoing.media };
  }
  return {
    body: outgoing.body,
    template: outgoing.type === 'template' ? outgoing.template : null,
    media: null,
  };
}

export function draftKindOf(outgoing: Outgoing): DraftKind | undefined {
  if (outgoing.type === 'template') return undefined;
  return outgoing.type === 'media' ? outgoing.media.fromDraft : outgoing.fromDraft;
}

export function asNewMessage(item: OutboxItem, attachmentId: string | null): NewMessage {
  const { conversationId, clientId, body, template, media } = item;
  if (template) return { conversationId, clientId, type: 'template', template };
  if (media && attachmentId) return { conversationId, clientId, type: media.kind, attachmentId, body };
  return { conversationId, clientId, type: 'text', body: body ?? '' };
}
