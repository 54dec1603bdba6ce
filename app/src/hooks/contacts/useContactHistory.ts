import type { Call } from '@staff-messaging/contract/calls';
import type { Conversation } from '@staff-messaging/contract/conversations';
import { useEffect } from 'react';
import { listCalls } from '../../api/calls';
import { failureCode } from '../../api/failure';
import { useWorkspaceSession } from '../../auth/contexts';
import { bestEffort } from '../../lib/lifetime';
import { contactCallsKey } from '../../state/contacts/contact-queries';
import { refetchNow } from '../../state/queries';
import { useInbox } from '../useInbox';
import { usePagedQuery } from './usePagedQuery';

export type HistoryEvent = { id: string; at: string } & ({ conversation: Conversation } | { call: Call });

export interface ContactHistory {
  /** Newest first. */
  events: HistoryEvent[];
  conversations: Conversation[];
  loading: boolean;
  /** Part of the history could not be fetched. */
  incomplete: boolean;
  hasMore: boolean;
  loadMore(): void;
  reload(): void;
}

export function useContactHistory(contactId: string): ContactHistory {
  const { http, workspaceId, queryClient, on } = useWorkspaceSession();
  const inbox = useInbox({ tab: 'all', contactId });
  const calls = usePagedQuery(contactCallsKey(contactId), (cursor, signal) =>
    listCalls(http, { workspaceId, contactId, cursor }, signal),
  );
  useEffect(
    () =>
      on('call:update', (call) => {
        if (call.contactId === contactId)
          bestEffort(refetchNow(queryClient, { queryKey: contactCallsKey(contactId) }));
      }),
    [on, queryClient, contactId],
  );

  const events = [
    ...inbox.items.map((conversation) => ({
      id: conversation.id,
      at: conversation.lastMessageAt,
      conversation,
    })),
    ...calls.items.map((call) => ({ id: call.id, at: call.startedAt, call })),
  ].sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
  return {
    events,
    conversations: inbox.items,
    loading: inbox.loading,
    incomplete: [inbox.error, calls.error].some((error) => error && failureCode(error) !== 'not_found'),
    hasMore: calls.hasMore,
    loadMore() {
      inbox.loadMore();
      calls.loadMore();
    },
    reload() {
      inbox.refresh();
      calls.reload();
    },
  };
}
