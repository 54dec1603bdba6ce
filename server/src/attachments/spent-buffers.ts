import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const COLLECT_EVERY_BYTES = 8 * 2 ** 20;

setFlagsFromString('--expose-gc');
const collect = runInNewContext('gc') as (options: { type: 'minor' }) => void;
let spentBytes = 0;

/**
 * Streaming a file makes so few objects that V8 lets over 30 MB of its used chunks pile up before it
 * collects them. Collecting only the young generation is cheap, and keeps the process that much smaller.
 */
export function countSpentBuffer({ length }: { length: number }): void {
  spentBytes += length;
  if (spentBytes < COLLECT_EVERY_BYTES) return;
  spentBytes = 0;
  collect({ type: 'minor' });
}
