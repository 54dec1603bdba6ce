import { useLayoutEffect, useState } from 'react';

/** The whole seconds left until a moment, in milliseconds. It follows the clock, so time in the background counts. */
export function useCountdown(untilMs: number): number {
  const [seen, setSeen] = useState(() => ({ untilMs, now: Date.now() }));
  useLayoutEffect(() => {
    const tick = (): void => {
      const now = Date.now();
      setSeen({ untilMs, now });
      if (now >= untilMs) clearInterval(timer);
    };
    const timer = setInterval(tick, 1000);
    tick();
    return () => clearInterval(timer);
  }, [untilMs]);
  return seen.untilMs === untilMs ? Math.max(0, Math.ceil((untilMs - seen.now) / 1000)) * 1000 : 0;
}
