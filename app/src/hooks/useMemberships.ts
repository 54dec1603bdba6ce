import type { Membership } from '@staff-messaging/contract/workspaces';
import { useStore } from 'zustand';
import { useUserSession } from '../auth/contexts';

const NONE: Membership[] = [];

export function useMemberships(): Membership[] {
  return useStore(useUserSession().workspaces.store, ({ memberships }) => memberships ?? NONE);
}
