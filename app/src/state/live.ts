import type { ClientEvents, ServerEvents } from '@staff-messaging/contract/events';
import type { Availability } from '@staff-messaging/contract/users';
import { ApiFailure, type FailureCode } from '../api/failure';
import { refusesToken, type AccessTokens } from '../api/http';
import { closedSocket } from '../api/socket';
import type { Device } from '../lib/device';
import { takingTurns } from '../lib/in-turn';
import { atEnd, bestEffort, createAlarm, reconnectDelayMs } from '../lib/lifetime';
import type { Connection } from './connection';
import type { ServerClock } from './server-clock';

const ANSWER_TIMEOUT_MS = 8000;

export type Subscribe = <Name extends keyof ServerEvents>(
  event: Name,
  handler: ServerEvents[Name],
) => () => void;

export interface Live {
  on: Subscribe;
  /**
   * Events may have been missed before this moment and none will be after it, so it is the time to
   * refetch. It comes after each connection, change of workspace and return to the foreground.
   */
  onSync(listener: (joinedWorkspaceId: string | null) => void): () => void;
  /** Dropped while there is no connection. */
  emit<Name extends keyof ClientEvents>(event: Name, ...args: Parameters<ClientEvents[Name]>): void;
  /** Resolves once the server has stored it. */
  setPresence(availability: Availability): Promise<void>;
  /** The server's clock. */
  now(): number;
  join(workspaceId: string | null): void;
  start(): void;
}

export function createLive(
  device: Device,
  connection: Connection,
  tokens: AccessTokens,
  clock: ServerClock,
  signal: AbortSignal,
): Live {
  const socket = closedSocket(device.serverUrl);
  const syncListeners = new Set<(joinedWorkspaceId: string | null) => void>();
  const nextAttempt = createAlarm(signal, () => void connect());
  // One join at a time, so that the last one asked for is the one that holds.
  const inTurn = takingTurns();
  let wanted: string | null = null;
  let token = '';
  let tokenRefused = false;
  let connecting = false;
  let failures = 0;

  function tryAgain(): void {
    connecting = false;
    nextAttempt.set(failures === 0 ? 0 : reconnectDelayMs(failures - 1));
    failures += 1;
  }

  async function connect(): Promise<void> {
    if (connecting || socket.connected || !connection.online.getState()) return;
    connecting = true;
    try {
      token = await (tokenRefused ? tokens.renew(token) : tokens.current());
    } catch {
      return tryAgain();
    }
    if (signal.aborted) return;
    tokenRefused = false;
    socket.auth = { token };
    socket.connect();
  }

  async function joinWanted(): Promise<string | null> {
    const workspaceId = wanted;
    if (!workspaceId) return null;
    const askedAt = Date.now();
    const answer = await socket.timeout(ANSWER_TIMEOUT_MS).emitWithAck('workspace:join', { workspaceId });
    if (answer.ok) clock.set(answer.serverTime, askedAt);
    else if (answer.error.code !== 'forbidden') throw new Error(answer.error.code);
    return answer.ok ? workspaceId : null;
  }

  function sync(): Promise<void> {
    return inTurn(async () => {
      if (!socket.connected) return connect();
      // A socket can look open long after its network has gone, as when the phone slept.
      const joined = await joinWanted().catch(() => void socket.disconnect());
      if (joined === undefined || signal.aborted) return;
      failures = 0;
      for (const listener of [...syncListeners]) listener(joined);
    });
  }

  function lost(): void {
    void connection.check();
    tryAgain();
  }

  socket.on('connect', () => {
    connecting = false;
    bestEffort(sync());
  });
  socket.on('connect_error', ({ message }) => {
    tokenRefused = refusesToken(message);
    socket.disconnect();
    lost();
  });
  socket.on('disconnect', lost);

  atEnd(
    signal,
    connection.online.subscribe((online) => {
      failures = 0;
      connecting = false;
      if (online) void connect();
      else socket.disconnect();
    }),
    device.foreground.subscribe((visible) => {
      if (visible) bestEffort(sync());
    }),
    () => socket.off().disconnect(),
  );

  return {
    on(event, handler) {
      // Socket.IO's listener type cannot be resolved for a generic event name.
      socket.on(event, handler as never);
      return () => void socket.off(event, handler as never);
    },
    onSync(listener) {
      syncListeners.add(listener);
      return () => void syncListeners.delete(listener);
    },
    emit(event, ...args) {
      if (socket.connected) socket.emit(event, ...args);
    },
    async setPresence(availability) {
      if (!connection.online.getState()) throw new ApiFailure('offline');
      // A socket that is still connecting holds the event until the timeout.
      const answer = await socket
        .timeout(ANSWER_TIMEOUT_MS)
        .emitWithAck('presence:set', { availability })
        .catch(() => Promise.reject(new ApiFailure('offline')));
      if (!answer.ok) throw new ApiFailure(answer.error.code as FailureCode);
    },
    now: clock.now,
    join(workspaceId) {
      wanted = workspaceId;
      bestEffort(sync());
    },
    start: () => void connect(),
  };
}
