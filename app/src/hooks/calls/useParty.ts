import type { PhoneNumber } from '@staff-messaging/contract/workspaces';
import { useEffect, useState } from 'react';
import { useUserSession } from '../../auth/contexts';
import { identify, type Party } from '../../lib/calls/party';
import { atEnd, bestEffort } from '../../lib/lifetime';
import type { CallFacts } from '../../state/calls/call-state';
import { contactBookOf } from '../../state/contacts/contact-book';
import { workspaceListKey } from '../../state/queries';

export type PartyFacts = Omit<CallFacts, 'id'>;

/** Who a live call is with, by the contacts and numbers of its own workspace, which need not be the open one. */
export function useParty({ workspaceId, farE164, contactId, contactName }: PartyFacts): Party {
  const workspace = useUserSession().workspaces.get(workspaceId);
  const [, redraw] = useState({});
  const queryKey = workspaceListKey('numbers');
  useEffect(() => {
    if (!workspace) return undefined;
    const book = contactBookOf(workspace);
    const changed = (): void => redraw({});
    // A workspace that is not open hears no events, so what the phone holds of it may be old.
    void book.catchUp();
    bestEffort(workspace.restored.then(changed));
    bestEffort(workspace.queryClient.fetchQuery({ queryKey: workspaceListKey('numbers') }).then(changed));
    return atEnd(workspace.signal, book.store.subscribe(changed));
  }, [workspace]);

  const owner = workspace && farE164 ? contactBookOf(workspace).ownerOf(farE164) : undefined;
  // The server's match covers the moment before the book is read.
  const named = contactId && contactName ? { id: contactId, name: contactName } : undefined;
  return identify(
    farE164,
    owner ?? named,
    workspace?.queryClient.getQueryData<PhoneNumber[]>(queryKey) ?? [],
  );
}
