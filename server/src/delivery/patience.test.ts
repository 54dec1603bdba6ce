import { expect, test } from 'vitest';
import { nextAttemptInMs } from './patience';

test('waits double from 2 s up to a minute, and the last attempt is at 15 minutes', () => {
  const waits = [];
  let queuedForMs = 0;
  for (let wait; (wait = nextAttemptInMs(waits.length + 1, queuedForMs)) !== null; queuedForMs += wait) {
    waits.push(wait / 1000);
  }
  expect(waits.slice(0, 7)).toEqual([2, 4, 8, 16, 32, 60, 60]);
  expect(queuedForMs).toBe(15 * 60_000);
});
