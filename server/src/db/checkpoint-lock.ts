import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

/** Keeps the embedded database's upkeep and a backup apart. Gives the way to unlock, or null if it is taken. */
export function tryCheckpointLock(dataDir: string): (() => void) | null {
  const lock = openSync(join(dataDir, 'checkpoint-lock'), 'a+');
  if (tryLock(lock, { shared: false })) return () => closeSync(lock);
  closeSync(lock);
  return null;
}
