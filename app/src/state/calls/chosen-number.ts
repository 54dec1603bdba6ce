import { createStore, type StoreApi } from 'zustand/vanilla';
import { bestEffort } from '../../lib/lifetime';
import { attached } from '../attached';
import type { WorkspaceSession } from '../sessions';

const KEY = 'callFrom';

interface ChosenNumber {
  store: StoreApi<string | null>;
  choose(id: string): void;
}

/** The number that this person last chose to call from. */
export const chosenNumberOf = attached(({ cache }: WorkspaceSession): ChosenNumber => {
  const store = createStore<string | null>(() => null);
  bestEffort(cache.get(KEY).then((stored) => store.setState((chosen) => chosen ?? stored)));
  return {
    store,
    choose(id) {
      store.setState(id);
      bestEffort(cache.set(KEY, id));
    },
  };
});
