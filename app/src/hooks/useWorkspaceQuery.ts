import { notifyManager, QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useWorkspaceSession } from '../auth/contexts';

interface WorkspaceQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

/**
 * For what stays mounted through a switch of workspace: `useQuery` would keep reading its first query client.
 * `options` must be memoised.
 */
export function useWorkspaceQuery<Data>(options: QueryObserverOptions<Data>): WorkspaceQuery<Data> {
  const { queryClient } = useWorkspaceSession();
  const observer = useMemo(() => new QueryObserver(queryClient, options), [queryClient, options]);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribe = observer.subscribe(notifyManager.batchCalls(onChange));
      // The query may have changed between the render and now.
      observer.updateResult();
      return unsubscribe;
    },
    [observer],
  );
  return {
    data: useSyncExternalStore(subscribe, () => observer.getCurrentResult().data),
    error: useSyncExternalStore(subscribe, () => observer.getCurrentResult().error),
    refetch: useCallback(() => observer.refetch(), [observer]),
  };
}
