import type { Socket } from 'socket.io';
import { z } from 'zod';
import { attendanceReport } from '@staff-messaging/contract/attendance';
import { workspaceQuery } from '@staff-messaging/contract/common';
import type { ErrorCode } from '@staff-messaging/contract/errors';
import type { Acknowledgement, ClientEvents, ServerEvents } from '@staff-messaging/contract/events';
import { availability } from '@staff-messaging/contract/users';
import { authenticate, loadCaller, type Caller } from '../access/scope';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { asApiError } from '../http/error-reply';
import { changeProfile } from '../users/profile';
import { relayAttendance } from './attendance';
import { memberRoom, signInRoom, userRoom } from './rooms';

const MAX_WAITING_REQUESTS = 50;
const MOST_REQUESTS = { count: 300, inMs: 60_000 };
const SOCKETS_PER_PERSON = 50;
const presence = z.object({ availability });

/** Gives a function that counts one socket's request, and refuses it if the minute's share is spent. */
function requestCounter(): () => void {
  let spell = { count: 0, endsAt: 0 };
  return () => {
    const now = performance.now();
    if (now >= spell.endsAt) spell = { count: 0, endsAt: now + MOST_REQUESTS.inMs };
    if (++spell.count > MOST_REQUESTS.count)
      throw new ApiError('rate_limited', `A socket can send ${MOST_REQUESTS.count} events a minute.`);
  };
}

function serve(ctx: Context, socket: Socket<ClientEvents, ServerEvents>, signedIn: Caller): void {
  const { userId, signInId } = signedIn;
  let joined = '';
  let waiting = 0;
  const countRequest = requestCounter();
  void socket.join([userRoom(userId), signInRoom(signInId)]);
  // A revocation between the handshake and joining those rooms would otherwise miss this socket.
  let turn: Promise<unknown> = loadCaller(ctx, signedIn).catch(() => socket.conn.close());

  /** One request at a time, so that the last workspace asked for is the one joined. */
  function answer(acknowledge: unknown, work: (caller: Caller) => Promise<void>): void {
    if (++waiting > MAX_WAITING_REQUESTS) return void socket.conn.close();
    turn = turn
      .then(async (): Promise<Acknowledgement> => {
        countRequest();
        await work(await loadCaller(ctx, signedIn));
        return { ok: true, serverTime: new Date().toISOString() };
      })
      .catch((thrown: unknown): Acknowledgement => {
        const { code, message } = asApiError(thrown, ctx.log);
        return { ok: false, error: { code, message } };
      })
      .then((result) => {
        waiting--;
        if (typeof acknowledge === 'function') acknowledge(result);
      });
  }

  socket.on('workspace:join', (request, acknowledge) =>
    answer(acknowledge, async (caller) => {
      const { workspaceId } = caller.scope(workspaceQuery.parse(request).workspaceId);
      void socket.leave(joined);
      joined = memberRoom(workspaceId, userId);
      void socket.join(joined);
    }),
  );
  socket.on('attendance:report', (report, acknowledge) =>
    answer(acknowledge, (caller) => relayAttendance(ctx, caller, attendanceReport.parse(report))),
  );
  socket.on('presence:set', (request, acknowledge) =>
    answer(acknowledge, async () => {
      await ctx.write((tx) => changeProfile(tx, userId, presence.parse(request)));
    }),
  );
}

export function acceptSockets(ctx: Context): void {
  ctx.live.use((socket, next) => {
    const { token } = socket.handshake.auth;
    authenticate(ctx, typeof token === 'string' ? token : '').then(
      (caller) => {
        const open = socket.nsp.adapter.rooms.get(userRoom(caller.userId))?.size ?? 0;
        if (open >= SOCKETS_PER_PERSON) return next(new Error('rate_limited' satisfies ErrorCode));
        socket.data = caller;
        next();
      },
      (thrown: unknown) => next(new Error(asApiError(thrown, ctx.log).code)),
    );
  });
  ctx.live.on('connection', (socket) => serve(ctx, socket, socket.data as Caller));
}
