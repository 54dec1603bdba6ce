import type { User } from '@staff-messaging/contract/users';
import { useStore } from 'zustand';
import { useUserSession } from '../auth/contexts';

export function useCurrentUser(): User {
  return useStore(useUserSession().user);
}
