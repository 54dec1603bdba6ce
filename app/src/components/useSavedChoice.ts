import { useState } from 'react';
import { toastSaveFailure } from './toast-failure';

/** Shows a choice while the server is still saving it. If that fails, the old one returns and a toast says why. */
export function useSavedChoice<Value>(
  saved: Value,
  save: (value: Value) => Promise<unknown>,
): [shown: Value, choose: (value: Value) => void] {
  const [waiting, setWaiting] = useState<{ value: Value }>();
  function choose(value: Value): void {
    const choice = { value };
    setWaiting(choice);
    void save(value)
      .catch(toastSaveFailure)
      .then(() => setWaiting((latest) => (latest === choice ? undefined : latest)));
  }
  return [waiting ? waiting.value : saved, choose];
}
