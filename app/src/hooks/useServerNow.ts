import { useEffect, useState } from 'react';
import { useUserSession } from '../auth/contexts';

export function useServerNow(everyMs = 30_000): number {
  const { live } = useUserSession();
  const [now, setNow] = useState(live.now);
  useEffect(() => {
    const tick = (): void => setNow(live.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = live.onSync(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [live, everyMs]);
  return now;
}
