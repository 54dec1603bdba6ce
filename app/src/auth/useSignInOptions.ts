import type { SignInOptions } from '@staff-messaging/contract/auth';
import { useEffect, useState } from 'react';
import { getSignInOptions } from '../api/auth';
import { useOffline } from '../hooks/useOffline';
import { bestEffort } from '../lib/lifetime';
import { readStored } from '../lib/stored-json';
import { untilAnswered } from '../state/read-again';
import { useEngines } from './contexts';

const KEY = 'signInOptions';
const NONE: SignInOptions = { emailCode: false, customerServiceUrl: null };

/** What the server offers. It is remembered, so that the screen looks the same offline. */
export function useSignInOptions(): SignInOptions {
  const { connection, device } = useEngines();
  const offline = useOffline();
  const [options, setOptions] = useState<SignInOptions | null>(null);
  useEffect(() => {
    const remembered = readStored<SignInOptions>(device.storage, KEY);
    bestEffort(remembered.then((stored) => setOptions((fresh) => fresh ?? stored)));
    if (offline) return;
    const shown = new AbortController();
    void untilAnswered({ connection, signal: shown.signal }, async () => {
      const fresh = await getSignInOptions(connection.http);
      setOptions(fresh);
      await device.storage.set(KEY, JSON.stringify(fresh));
    })();
    return () => shown.abort();
  }, [connection, device, offline]);
  return options ?? NONE;
}
