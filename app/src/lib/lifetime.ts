/** Runs the clean-ups when the signal aborts. */
export function atEnd(signal: AbortSignal, ...cleanUps: (() => void)[]): void {
  for (const cleanUp of cleanUps) {
    if (signal.aborted) cleanUp();
    else signal.addEventListener('abort', () => cleanUp());
  }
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
