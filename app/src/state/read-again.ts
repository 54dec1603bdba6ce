import type { Query, QueryClient } from '@tanstack/react-query';
import { ApiFailure } from '../api/failure';
import { atEnd, bestEffort, createAlarm, reconnectDelayMs } from '../lib/lifetime';
import { attached } from './attached';
import type { Connection } from './connection';
import { isPlainTab } from './queries';

// One request can fail while the socket stays up. No sync follows then, and events cannot fill in
// what the reply would have brought, so the read is repeated until it is answered.

interface Reader {
  connection: Connection;
  signal: AbortSignal;
}

interface Backoff {
  failed(error: unknown): void;
  succeeded(): void;
}

function mayPass(error: unknown): boolean {
  if (!(error instanceof ApiFailure)) return false;
  return error.code === 'offline' || error.status === 401 || error.status === 429 || error.status >= 500;
}

function backOff({ connection, signal }: Reader, again: () => Promise<unknown>): Backoff {
  // Coming back online syncs everything anyway.
  const alarm = createAlarm(signal, () => connection.online.getState() && bestEffort(again()));
  let failures = 0;
  return {
    failed(error) {
      if (mayPass(error)) alarm.set(reconnectDelayMs(failures++));
    },
    succeeded() {
      failures = 0;
    },
  };
}

/** Gives a way to start `read`, which resolves after its first try and never rejects. */
export function untilAnswered(reader: Reader, read: () => Promise<unknown>): () => Promise<void> {
  const start = (): Promise<void> => read().then(backoff.succeeded, backoff.failed);
  const backoff: Backoff = backOff(reader, start);
  return start;
}

/** For the queries that a sync fetches. The others are fetched when they are next shown. */
export function refetchFailed(reader: Reader, queryClient: QueryClient): void {
  const isWanted = (query: Query): boolean => query.isActive() || isPlainTab(query.queryKey);
  const backoffOf = attached((failed: Query) =>
    backOff(reader, () =>
      queryClient.refetchQueries(
        { predicate: (query) => query === failed && isWanted(query) },
        { cancelRefetch: false },
      ),
    ),
  );
  const failing = new WeakSet<Query>();
  atEnd(
    reader.signal,
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      const { action } = event;
      const query = event.query as Query;
      if (action.type === 'error') {
        failing.add(query);
        backoffOf(query).failed(action.error);
      } else if (action.type === 'success' && !action.manual && failing.delete(query)) {
        backoffOf(query).succeeded();
      }
    }),
  );
}
