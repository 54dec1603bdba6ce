import type { Conversation } from '@staff-messaging/contract/conversations';
import { useEffect, useSyncExternalStore } from 'react';
import { postRead } from '../api/conversations';
import { useWorkspaceSession } from '../auth/contexts';
import { untilAnswered } from '../state/read-again';
import { useOffline } from './useOffline';

/** Clears the unread count while the person can really see the conversation. */
export function useMarkRead(conversation: Conversation | undefined, visible: boolean): void {
  const { http, inbox, session } = useWorkspaceSession();
  const { connection, device } = session;
  const { foreground } = device;
  const inForeground = useSyncExternalStore(foreground.subscribe, foreground.get);
  const offline = useOffline();
  const id = visible && inForeground && !offline && conversation?.unreadCount ? conversation.id : null;
  const rev = conversation?.rev;
  useEffect(() => {
    if (!id) return;
    // Tried again only while it stays in sight: later, it could clear messages that nobody has seen.
    const looking = new AbortController();
    void untilAnswered({ connection, signal: looking.signal }, () => inbox.acceptReply(postRead(http, id)))();
    return () => looking.abort();
  }, [connection, http, inbox, id, rev]);
}
