import type { Conversation, ConversationChange } from '@staff-messaging/contract/conversations';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { patchConversation } from '../api/conversations';
import { useWorkspaceSession } from '../auth/contexts';

export function useConversationChange(
  id: string,
): UseMutationResult<Conversation, Error, ConversationChange> {
  const { http, inbox } = useWorkspaceSession();
  return useMutation({
    // Changes to one conversation go in the order that they were made.
    scope: { id },
    mutationFn: (change) => inbox.acceptReply(patchConversation(http, id, change)),
  });
}
