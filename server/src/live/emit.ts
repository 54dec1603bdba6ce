import type { ServerEvents } from '@staff-messaging/contract/events';
import type { Context } from '../context';

/** The only way out for an event: Socket.IO itself takes an empty list of rooms to mean everyone. */
export function emitTo<Name extends keyof ServerEvents>(
  ctx: Context,
  rooms: string[],
  name: Name,
  ...payload: Parameters<ServerEvents[Name]>
): void {
  if (rooms.length > 0) ctx.live.to(rooms).emit(name, ...(payload as never));
}

export function emitToAllBut<Name extends keyof ServerEvents>(
  ctx: Context,
  rooms: string[],
  leftOut: string,
  name: Name,
  ...payload: Parameters<ServerEvents[Name]>
): void {
  if (rooms.length > 0)
    ctx.live
      .to(rooms)
      .except(leftOut)
      .emit(name, ...(payload as never));
}
