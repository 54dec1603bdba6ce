import { fillTemplate, type Template } from '@staff-messaging/contract/templates';
import { useMemo } from 'react';
import { requeueMessage } from '../api/messages';
import { useWorkspaceSession } from '../auth/contexts';
import type { OutgoingMedia } from '../state/outbox-item';
import type { ThreadRow } from '../state/thread-rows';

/** A send resolves once the message is stored on the phone, and rejects only if it could not be. */
export interface Sending {
  /** Also clears the text draft. */
  sendText(body: string): Promise<void>;
  sendTemplate(template: Template, values: string[]): Promise<void>;
  sendMedia(media: OutgoingMedia): Promise<void>;
  /** For a message that never reached the server, and for one that the channel refused. */
  retry(row: ThreadRow): Promise<void>;
  discard(clientId: string): Promise<void>;
}

export function useSend(conversationId: string): Sending {
  const workspace = useWorkspaceSession();
  return useMemo(() => {
    const { workspaceId, http, threads, session } = workspace;
    const { outbox } = session;
    const to = { workspaceId, conversationId };
    return {
      sendText: (body) => outbox.send(to, { type: 'text', body, fromDraft: 'text' }),
      sendTemplate: ({ id, body }, values) =>
        outbox.send(to, { type: 'template', template: { id, values }, body: fillTemplate(body, values) }),
      sendMedia: (media) => outbox.send(to, { type: 'media', media }),
      retry: ({ message, clientId }) =>
        message ? requeueMessage(http, message.id).then(threads.accept) : outbox.retry(clientId),
      discard: outbox.discard,
    };
  }, [workspace, conversationId]);
}
