import type { Tabs } from './device';
import { takingTurns, type InTurn } from './in-turn';

export function singleTab(): Tabs {
  const locks = new Map<string, InTurn>();
  return {
    exclusively(lock, work) {
      const inTurn = locks.get(lock) ?? takingTurns();
      locks.set(lock, inTurn);
      return inTurn(work);
    },
    announce: () => undefined,
    onAnnounce: () => () => undefined,
  };
}
