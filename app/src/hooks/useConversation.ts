import type { Conversation } from '@staff-messaging/contract/conversations';
import { useQuery } from '@tanstack/react-query';
import { useWorkspaceSession } from '../auth/contexts';
import { conversationKey } from '../state/queries';

export interface ConversationView {
  conversation: Conversation | undefined;
  /** It does not exist, or this person may no longer see it. */
  gone: boolean;
  error: unknown;
  reload(): void;
}

export function useConversation(id: string): ConversationView {
  const { inbox } = useWorkspaceSession();
  const { data, error, refetch } = useQuery<Conversation | null>({
    queryKey: conversationKey(id),
    initialData: () => inbox.find(id),
    initialDataUpdatedAt: 0,
  });
  return {
    conversation: data ?? undefined,
    gone: data === null,
    error: data === undefined ? error : null,
    reload: () => void refetch(),
  };
}
