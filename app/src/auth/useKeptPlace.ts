import type { NavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { attached } from '../state/attached';
import type { Engines } from '../state/engines';
import { useEngines, useWorkspaceSession } from './contexts';

interface KeptPlace {
  initialState: NavigationState | undefined;
  onStateChange(state: NavigationState | undefined): void;
}

/** Holds one place at most, by user and workspace. Only an expired sign-in leaves it standing. */
const placesOf = attached(({ signIn }: Engines) => {
  const places = new Map<string, NavigationState | undefined>();
  signIn.store.subscribe((state) => {
    if (state.phase === 'signedOut' && state.ending !== 'expired') places.clear();
  });
  return places;
});

/** Brings a person back to the screen they were on, after an expired sign-in or a change of role. */
export function useKeptPlace(): KeptPlace {
  const places = placesOf(useEngines());
  const { workspaceId, session } = useWorkspaceSession();
  const key = `${session.userId}/${workspaceId}`;
  const [initialState] = useState(() => places.get(key));
  return {
    initialState,
    onStateChange(state) {
      places.clear();
      places.set(key, state);
    },
  };
}
