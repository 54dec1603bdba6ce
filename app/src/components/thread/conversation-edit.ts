import type { Conversation, ConversationChange } from '@staff-messaging/contract/conversations';

export interface EditSheetProps {
  conversation: Conversation;
  open: boolean;
  onChange: (change: ConversationChange) => void;
  onClose: () => void;
}
