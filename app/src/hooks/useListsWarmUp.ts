import { QueryObserver } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspaceSession } from '../auth/contexts';
import { workspaceListKey } from '../state/queries';

/** The lists that the Inbox's rows don't read themselves. */
const LISTS = ['quickReplies', 'templates', 'channels', 'numbers'] as const;
/** So that the Inbox is fetched and drawn first. */
const DELAY_MS = 1000;

/** Keeps the workspace's small lists on the phone, so that they are there offline even if never yet opened. */
export function useListsWarmUp(): void {
  const { queryClient } = useWorkspaceSession();
  useEffect(() => {
    let stops: (() => void)[] = [];
    // Watched rather than fetched once, since only a watched query is fetched again after a failure or a gap.
    const timer = setTimeout(() => {
      stops = LISTS.map((list) =>
        new QueryObserver(queryClient, { queryKey: workspaceListKey(list) }).subscribe(() => undefined),
      );
    }, DELAY_MS);
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [queryClient]);
}
