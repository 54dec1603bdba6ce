import { createStore, type StoreApi } from 'zustand/vanilla';
import { getSignInOptions } from '../api/auth';
import { ApiFailure, failureCode } from '../api/failure';
import { anonymousHttp, httpFrom, type Http } from '../api/http';
import type { Device } from '../lib/device';
import { atEnd, createAlarm, reconnectDelayMs } from '../lib/lifetime';

const PROBE_TIMEOUT_MS = 5000;

export interface Connection {
  /** The phone has a network, and the server answers in good time. */
  online: StoreApi<boolean>;
  /** Carries no token. A request that gets no answer makes it check the server. */
  http: Http;
  /** Asks the server now, and says whether it is answering. */
  check(): Promise<boolean>;
  /** Runs each time that the app comes back online. */
  onReturn(listener: () => void): () => void;
}

export function createConnection(device: Device, signal: AbortSignal): Connection {
  const { network, foreground } = device;
  const plain = anonymousHttp(device.serverUrl);
  const online = createStore<boolean>(() => network.get());
  const nextProbe = createAlarm(signal, () => void check());
  let probing: Promise<boolean> | null = null;
  let failures = 0;

  async function probe(): Promise<boolean> {
    const answers = await getSignInOptions(plain, PROBE_TIMEOUT_MS).then(
      () => true,
      (error: unknown) => failureCode(error) === 'rate_limited',
    );
    probing = null;
    if (answers) failures = 0;
    else nextProbe.set(reconnectDelayMs(failures++));
    online.setState(answers && network.get());
    return online.getState();
  }

  async function check(): Promise<boolean> {
    if (!network.get() || signal.aborted) return false;
    return (probing ??= probe());
  }

  atEnd(
    signal,
    network.subscribe((connected) => {
      failures = 0;
      if (connected) void check();
      else online.setState(false);
    }),
    foreground.subscribe((visible) => {
      if (visible && !online.getState()) void check();
    }),
  );

  return {
    online,
    check,
    onReturn: (listener) =>
      online.subscribe((isOnline) => {
        if (isOnline) listener();
      }),
    http: httpFrom(async <Reply>(config: Parameters<Http['request']>[0]): Promise<Reply> => {
      if (!network.get()) throw new ApiFailure('offline');
      try {
        return await plain.request<Reply>(config);
      } catch (error) {
        if (failureCode(error) === 'offline') void check();
        throw error;
      }
    }),
  };
}
