import type { WorkspaceList } from '@staff-messaging/contract/events';
import { useMemo } from 'react';
import type { WorkspaceListItems } from '../api/workspace-lists';
import { workspaceListKey } from '../state/queries';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const NONE: never[] = [];

export function useWorkspaceList<List extends WorkspaceList>(list: List): WorkspaceListItems[List][] {
  const options = useMemo(() => ({ queryKey: workspaceListKey(list) }), [list]);
  return useWorkspaceQuery<WorkspaceListItems[List][]>(options).data ?? NONE;
}
