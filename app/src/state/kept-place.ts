import type { NavigationState } from '@react-navigation/native';
import type { KeyValueStore } from '../lib/device';
import { bestEffort } from '../lib/lifetime';
import { readStored } from '../lib/stored-json';
import { ALL_CACHES } from './partitions';
import type { SignIn } from './sign-in';

/** Among the caches, which go when anybody else signs in. */
const KEY = `${ALL_CACHES}/place`;

export interface Place {
  userId: string;
  workspaceId: string;
  screens: NavigationState | undefined;
}

export interface KeptPlace {
  get(): Place | null;
  set(place: Place): void;
}

/** Where the person was last. It is on disk only from an expired sign-in until the next one. */
export function keepPlace(storage: KeyValueStore, signIn: SignIn): KeptPlace {
  let kept: Place | null = null;
  signIn.store.subscribe((state, before) => {
    if (state.phase === 'signedIn' && before.phase === 'signedOut') bestEffort(storage.remove([KEY]));
    if (state.phase !== 'signedOut') return;
    if (state.ending !== 'expired') kept = null;
    else if (before.phase === 'signedIn') bestEffort(storage.set(KEY, JSON.stringify(kept)));
    else bestEffort(readStored<Place>(storage, KEY).then((stored) => (kept ??= stored)));
  });
  return { get: () => kept, set: (place) => void (kept = place) };
}
