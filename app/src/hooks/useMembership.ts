import type { Membership } from '@staff-messaging/contract/workspaces';
import { useStore } from 'zustand';
import { useWorkspaceSession } from '../auth/contexts';

export function useMembership(): Membership {
  const workspace = useWorkspaceSession();
  return useStore(workspace.session.workspaces.store, workspace.membership);
}
