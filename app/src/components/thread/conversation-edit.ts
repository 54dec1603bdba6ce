import type { Conversation, ConversationChange } from '@staff-messaging/contract/conversations';
import { useConversationChange } from '../../hooks/useConversationChange';
import { toastSaveFailure } from '../toast-failure';

export interface EditSheetProps {
  conversation: Conversation;
  open: boolean;
  onClose: () => void;
}

/** Shows a change at once. If the server refuses it, the old value returns and a toast says why. */
export function useConversationEdit(
  conversation: Conversation,
): [shown: Conversation, change: (change: ConversationChange) => void] {
  const { mutateAsync, isPending, variables } = useConversationChange(conversation.id);
  return [
    isPending ? { ...conversation, ...variables } : conversation,
    (change) => void mutateAsync(change).catch(toastSaveFailure),
  ];
}
