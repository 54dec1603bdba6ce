import { useCallback, useState } from 'react';
import { useWorkspaceSession } from '../auth/contexts';

/** State that starts again from `initial` in the very render that brings another workspace. */
export function useWorkspaceState<Value>(initial: Value): [value: Value, setValue: (value: Value) => void] {
  const { key } = useWorkspaceSession();
  const [held, setHeld] = useState({ key, value: initial });
  if (held.key !== key) setHeld({ key, value: initial });
  const setValue = useCallback((value: Value) => setHeld((now) => ({ key: now.key, value })), []);
  return [held.key === key ? held.value : initial, setValue];
}
