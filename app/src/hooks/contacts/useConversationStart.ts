import type { Conversation } from '@staff-messaging/contract/conversations';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { startConversation } from '../../api/conversations';
import { useWorkspaceSession } from '../../auth/contexts';
import type { MessageRoute } from '../../lib/contacts/message-routes';

export function useConversationStart(
  contactId: string,
): UseMutationResult<Conversation, Error, MessageRoute> {
  const { http, workspaceId, inbox } = useWorkspaceSession();
  return useMutation({
    mutationFn: ({ channel, address }) =>
      inbox.acceptReply(startConversation(http, { workspaceId, contactId, channelId: channel.id, address })),
  });
}
