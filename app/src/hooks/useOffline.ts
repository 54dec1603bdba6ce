import { useStore } from 'zustand';
import { useEngines } from '../auth/contexts';

/** True with no network, and also while the server is slow or unreachable. */
export function useOffline(): boolean {
  return !useStore(useEngines().connection.online);
}
