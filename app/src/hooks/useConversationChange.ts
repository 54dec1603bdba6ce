import type { Conversation, ConversationChange } from '@staff-messaging/contract/conversations';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { patchConversation } from '../api/conversations';
import { useWorkspaceSession } from '../auth/contexts';

/** `shown` already has the changes that are on their way. One that the server refuses drops out of it. */
export function useConversationChange(
  saved: Conversation,
): [shown: Conversation, change: (change: ConversationChange) => Promise<Conversation>] {
  const { http, inbox } = useWorkspaceSession();
  const { id } = saved;
  const mutationKey = ['conversation', id];
  const { mutateAsync } = useMutation({
    mutationKey,
    // Changes to one conversation go in the order that they were made.
    scope: { id },
    mutationFn: (change: ConversationChange) => inbox.acceptReply(patchConversation(http, id, change)),
  });
  const onTheirWay = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as ConversationChange,
  });
  return [onTheirWay.reduce<Conversation>((soFar, change) => ({ ...soFar, ...change }), saved), mutateAsync];
}
