import type { ClientEvents, ServerEvents } from '@staff-messaging/contract/events';
import { io, type Socket } from 'socket.io-client';

export type ServerSocket = Socket<ServerEvents, ClientEvents>;

/** The caller connects and reconnects, since each attempt may first need a new token. */
export function closedSocket(serverUrl: string): ServerSocket {
  return io(serverUrl, {
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: 10_000,
    // Long polling would need sticky sessions in front of several server processes.
    transports: ['websocket'],
  });
}
