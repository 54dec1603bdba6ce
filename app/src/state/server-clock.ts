import type { KeyValueStore } from '../lib/device';
import { bestEffort } from '../lib/lifetime';
import { readStored } from '../lib/stored-json';

const KEY = 'clockOffset';

/** A phone's clock may be wrong by hours, and the reply window is judged by the server's. */
export interface ServerClock {
  now(): number;
  set(serverTime: string, askedAt: number): void;
}

export async function loadServerClock(storage: KeyValueStore): Promise<ServerClock> {
  let offsetMs = (await readStored<number>(storage, KEY)) ?? 0;
  return {
    now: () => Date.now() + offsetMs,
    set(serverTime, askedAt) {
      offsetMs = Math.round(Date.parse(serverTime) - (askedAt + Date.now()) / 2);
      bestEffort(storage.set(KEY, String(offsetMs)));
    },
  };
}
