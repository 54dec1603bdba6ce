import type { WorkspaceList } from '@staff-messaging/contract/events';
import { useQuery } from '@tanstack/react-query';
import type { WorkspaceListItems } from '../api/workspace-lists';
import { workspaceListKey } from '../state/queries';

const NONE: never[] = [];

export function useWorkspaceList<List extends WorkspaceList>(list: List): WorkspaceListItems[List][] {
  return useQuery<WorkspaceListItems[List][]>({ queryKey: workspaceListKey(list) }).data ?? NONE;
}
