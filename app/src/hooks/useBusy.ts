import { useCallback, useRef, useState } from 'react';

type Load = () => Promise<unknown>;

/** Runs a load once at a time and says whether it is under way. Another `load`, such as the next workspace's, is not. */
export function useBusy(load: Load): [busy: boolean, start: () => void] {
  const [shown, setShown] = useState<{ load: Load } | null>(null);
  const running = useRef<Load | null>(null);
  const start = useCallback(() => {
    if (running.current === load) return;
    running.current = load;
    setShown({ load });
    const finish = (): void => {
      if (running.current !== load) return;
      running.current = null;
      setShown(null);
    };
    load().then(finish, finish);
  }, [load]);
  return [shown?.load === load, start];
}
