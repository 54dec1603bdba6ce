import type { Conversation } from '@staff-messaging/contract/conversations';
import { useEffect, useSyncExternalStore } from 'react';
import { postRead } from '../api/conversations';
import { useWorkspaceSession } from '../auth/contexts';
import { bestEffort } from '../lib/lifetime';
import { useOffline } from './useOffline';

/** Clears the unread count while the person can really see the conversation. */
export function useMarkRead(conversation: Conversation | undefined, visible: boolean): void {
  const { http, inbox, session } = useWorkspaceSession();
  const { foreground } = session.device;
  const inForeground = useSyncExternalStore(foreground.subscribe, foreground.get);
  const offline = useOffline();
  const id = visible && inForeground && !offline && conversation?.unreadCount ? conversation.id : null;
  const rev = conversation?.rev;
  useEffect(() => {
    if (id) bestEffort(inbox.acceptReply(postRead(http, id)));
  }, [http, inbox, id, rev]);
}
