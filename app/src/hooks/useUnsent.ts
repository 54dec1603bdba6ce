import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useUserSession } from '../auth/contexts';
import { unsentItems, type UnsentItem } from '../state/unsent';

/** The drafts and queued messages of every workspace, those that the person has left included. */
export function useUnsent(): UnsentItem[] {
  const session = useUserSession();
  const drafts = useStore(session.drafts.store);
  const queued = useStore(session.outbox.store);
  return useMemo(() => unsentItems(session, Object.values(drafts), queued), [session, drafts, queued]);
}
