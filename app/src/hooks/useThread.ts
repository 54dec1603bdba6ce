import type { Message } from '@staff-messaging/contract/messages';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspaceSession } from '../auth/contexts';
import { threadKey } from '../state/queries';
import { threadRows, type ThreadRow } from '../state/thread-rows';
import { useBusy } from './useBusy';
import { useConversation } from './useConversation';
import { useCurrentUser } from './useCurrentUser';
import { useWithNoteOnItsWay } from './voice/useWithNoteOnItsWay';

export interface ThreadView {
  /** Oldest first. A row stays the same object until it changes. */
  rows: ThreadRow[];
  loading: boolean;
  /** Set only when none of the server's messages can be shown. */
  error: unknown;
  reload(): void;
  hasOlder: boolean;
  loadingOlder: boolean;
  loadOlder(): void;
  loadBackTo(seq: number): Promise<void>;
}

export function useThread(conversationId: string): ThreadView {
  const { threads, session, queryClient } = useWorkspaceSession();
  const user = useCurrentUser();
  const { gone } = useConversation(conversationId);
  const { data, error, refetch } = useQuery<Message[]>({
    queryKey: threadKey(conversationId),
    enabled: !gone,
  });
  const queued = useStore(
    session.outbox.store,
    useShallow((items) => items.filter((item) => item.conversationId === conversationId)),
  );
  const pending = useWithNoteOnItsWay(conversationId, queued);
  // react-query tells its observers a tick late, by when the outbox has let go of a sent message.
  const messages = queryClient.getQueryData<Message[]>(threadKey(conversationId)) ?? data;
  const rows = useMemo(
    () => threadRows(gone ? [] : (messages ?? []), pending, user),
    [gone, messages, pending, user],
  );

  const hasOlder = (messages?.[0]?.seq ?? 1) > 1;
  const [loadingOlder, fetchOlder] = useBusy(
    useCallback(() => threads.loadOlder(conversationId), [threads, conversationId]),
  );
  const loadOlder = useCallback(() => (hasOlder ? fetchOlder() : undefined), [hasOlder, fetchOlder]);
  const loadBackTo = useCallback(
    async (seq: number): Promise<void> => {
      await queryClient.ensureQueryData({ queryKey: threadKey(conversationId) });
      await threads.loadOlder(conversationId, seq);
    },
    [queryClient, threads, conversationId],
  );

  return {
    rows,
    hasOlder,
    loadingOlder,
    loadOlder,
    loadBackTo,
    loading: !messages && !error && !gone,
    error: messages ? null : error,
    reload: () => void refetch(),
  };
}
