import type { Call, CallFilter } from '@staff-messaging/contract/calls';
import { useMemo } from 'react';
import { listCalls } from '../../api/calls';
import { useWorkspaceSession } from '../../auth/contexts';
import { outcomeOf, type Outcome } from '../../lib/calls/outcome';
import { farNumber, identify, type Party } from '../../lib/calls/party';
import { callLogKey } from '../../state/calls/call-state';
import { useBook, useBookState } from '../contacts/useBook';
import { usePagedQuery, type PagedList } from '../contacts/usePagedQuery';
import { useWorkspaceList } from '../useWorkspaceList';

export interface LoggedCall {
  call: Call;
  party: Party;
  outcome: Outcome | null;
}

/** Newest first. The call engine refreshes it, and it is kept on the phone. */
export function useCallLog(filter: CallFilter | undefined): PagedList<LoggedCall> {
  const { http, workspaceId } = useWorkspaceSession();
  const book = useBook();
  const bookState = useBookState();
  const numbers = useWorkspaceList('numbers');
  const log = usePagedQuery([...callLogKey, filter ?? 'all'], (cursor, signal) =>
    listCalls(http, { workspaceId, filter, cursor }, signal),
  );
  const items = useMemo(
    () =>
      log.items.map((call): LoggedCall => {
        const { contactId: id, contactName: name, numberId } = call;
        const e164 = farNumber(call);
        // The book knows of contacts added, renamed or deleted since the log was fetched.
        const linked = id && name ? (bookState.phase === 'ready' ? book.entry(id) : { id, name }) : undefined;
        const owner = e164 ? book.ownerOf(e164) : undefined;
        const personal = !numbers.some((number) => number.id === numberId && number.kind === 'virtual');
        return { call, party: identify(e164, linked ?? owner, numbers), outcome: outcomeOf(call, personal) };
      }),
    [log.items, book, bookState, numbers],
  );
  return { ...log, items };
}
