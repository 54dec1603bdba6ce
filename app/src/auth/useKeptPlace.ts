import type { NavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useEngines, useWorkspaceSession } from './contexts';

interface PlaceProps {
  initialState: NavigationState | undefined;
  onStateChange(state: NavigationState | undefined): void;
}

/** Brings a person back to the screen they were on, after an expired sign-in or a change of role. */
export function useKeptPlace(): PlaceProps {
  const { place } = useEngines();
  const { workspaceId, session } = useWorkspaceSession();
  const { userId } = session;
  const [last] = useState(place.get);
  return {
    initialState: last?.userId === userId && last.workspaceId === workspaceId ? last.screens : undefined,
    onStateChange: (screens) => place.set({ userId, workspaceId, screens }),
  };
}
