import { useCallback, useRef, useState } from 'react';

/** Runs one load at a time and says whether it is under way. A failed load can simply be asked for again. */
export function useBusy(load: () => Promise<unknown>): [busy: boolean, start: () => void] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const start = useCallback(() => {
    if (running.current) return;
    const mark = (value: boolean): void => setBusy((running.current = value));
    mark(true);
    load().then(
      () => mark(false),
      () => mark(false),
    );
  }, [load]);
  return [busy, start];
}
