import type { MessagePreview } from '@staff-messaging/contract/conversations';
import { useStore } from 'zustand';
import { useUserSession } from '../auth/contexts';

/** What is still on the phone for a conversation: a failed message if there is one, or else the latest queued. */
export function useUnsentMessage(conversationId: string): Omit<MessagePreview, 'id' | 'seq'> | undefined {
  const item = useStore(useUserSession().outbox.store, (items) => {
    const own = items.filter((candidate) => candidate.conversationId === conversationId);
    return own.find(({ errorCode }) => errorCode) ?? own.at(-1);
  });
  return (
    item && {
      direction: 'out',
      type: item.media?.kind ?? 'text',
      body: item.body,
      status: item.errorCode ? 'failed' : 'queued',
      durationMs: item.media?.durationMs ?? null,
      fileName: item.media?.files[0]?.fileName ?? null,
    }
  );
}
