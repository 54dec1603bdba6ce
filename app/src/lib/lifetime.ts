const waiting = new WeakMap<AbortSignal, Set<() => void>>();

function cleanUpsOf(signal: AbortSignal): Set<() => void> {
  const known = waiting.get(signal);
  if (known) return known;
  const cleanUps = new Set<() => void>();
  waiting.set(signal, cleanUps);
  signal.addEventListener('abort', () => cleanUps.forEach((cleanUp) => cleanUp()));
  return cleanUps;
}

/** Runs the clean-ups once: when the signal aborts, or earlier if the function returned is called. */
export function atEnd(signal: AbortSignal, ...cleanUps: (() => void)[]): () => void {
  const pending = cleanUpsOf(signal);
  const end = (): void => {
    if (pending.delete(end)) cleanUps.forEach((cleanUp) => cleanUp());
  };
  pending.add(end);
  if (signal.aborted) end();
  return end;
}

export interface Alarm {
  /** Replaces the time set before. */
  set(delayMs: number): void;
  clear(): void;
}

/** One timer, which never outlives the signal. */
export function createAlarm(signal: AbortSignal, ring: () => void): Alarm {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const clear = (): void => clearTimeout(timer);
  atEnd(signal, clear);
  return {
    clear,
    set(delayMs) {
      clear();
      if (!signal.aborted) timer = setTimeout(ring, delayMs);
    },
  };
}

/** For work whose failure needs no answer, because a later sync or start does it again. */
export function bestEffort(work: Promise<unknown>): void {
  work.catch(() => undefined);
}

/** Doubles from half a second to ten, spread out so that phones don't all return to a restarted server at once. */
export function reconnectDelayMs(failures: number): number {
  return Math.min(10_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
}
