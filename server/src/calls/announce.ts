import { sql } from 'drizzle-orm';
import type { Context, Tx } from '../context';
import { emitTo, emitToAllBut } from '../live/emit';
import { memberRoom, signInRoom, userRoom } from '../live/rooms';
import { asSeenFrom, sightings, type Sighting } from './parts';

type Notice = 'call' | 'missed_call' | null;

/** Those in the call hear wherever they are. Onlookers hear only of their open workspace. */
function takesPart({ call, userId, rung }: Sighting): boolean {
  return call.userId === userId || rung.includes(userId);
}

function sendToParticipant(ctx: Context, sighting: Sighting, notice: Notice): void {
  const { call, userId, holderId } = sighting;
  const seen = asSeenFrom(sighting);
  const phones = [userRoom(userId)];
  if (holderId && call.userId === userId) {
    emitTo(ctx, [signInRoom(holderId)], 'call:update', asSeenFrom(sighting, holderId));
    emitToAllBut(ctx, phones, signInRoom(holderId), 'call:update', seen);
  } else {
    emitTo(ctx, phones, notice === 'call' && seen.ringsYou ? 'call:incoming' : 'call:update', seen);
  }
}

function sendPush(ctx: Context, sighting: Sighting, kind: NonNullable<Notice>): void {
  const { call, userId, rung, declinedBy, notifyCalls, role } = sighting;
  // When there was nobody to ring, the support staff hear of it all the same.
  const missedIt =
    rung.length === 0 ? role === 'support' : rung.includes(userId) && !declinedBy.includes(userId);
  if (!notifyCalls || !(kind === 'call' ? asSeenFrom(sighting).ringsYou : missedIt)) return;
  const { id: callId, workspaceId, contactName, fromE164 } = call;
  emitTo(ctx, [userRoom(userId)], 'push', { kind, workspaceId, callId, from: contactName ?? fromE164 });
}

/** Rows and recipients are read after the commit, so each person gets only what they may see by then. */
export function announceCall(tx: Tx, id: string, notice: Notice = null): void {
  tx.afterCommit(async (ctx) => {
    const everyone = await sightings(ctx.db, sql`calls.id = ${id}`);
    for (const sighting of everyone.filter(takesPart)) sendToParticipant(ctx, sighting, notice);

    // Whoever sees other people's calls sees every contact too, so one event serves them all.
    const onlookers = everyone.filter((sighting) => !takesPart(sighting));
    const rooms = onlookers.map(({ call, userId }) => memberRoom(call.workspaceId, userId));
    if (onlookers[0]) emitTo(ctx, rooms, 'call:update', asSeenFrom(onlookers[0]));

    if (notice) for (const sighting of everyone) sendPush(ctx, sighting, notice);
  });
}
