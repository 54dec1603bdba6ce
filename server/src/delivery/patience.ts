const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;
const GIVE_UP_MS = 15 * 60_000;

/** The wait after a failed attempt, counted from 1, or null once the message has been queued too long. */
export function nextAttemptInMs(attempt: number, queuedForMs: number): number | null {
  if (queuedForMs >= GIVE_UP_MS) return null;
  return Math.min(FIRST_WAIT_MS * 2 ** (attempt - 1), LONGEST_WAIT_MS, GIVE_UP_MS - queuedForMs);
}
