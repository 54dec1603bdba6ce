import { useStore } from 'zustand';
import { useUserSession } from '../auth/contexts';

/** From 0 to 1 while the message's files are going up, and otherwise null. */
export function useUploadProgress(clientId: string): number | null {
  return useStore(useUserSession().outbox.progress, (progress) => progress[clientId] ?? null);
}
