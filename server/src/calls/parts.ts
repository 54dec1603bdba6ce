import { isLive, type Call, type LiveCall } from '@staff-messaging/contract/calls';
import type { Role } from '@staff-messaging/contract/roles';
import { sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../access/scope';
import { eachMember, seesCall } from '../access/visibility';
import { rows, type Db } from '../db/query';
import { notFound } from '../errors';
import { rings } from './rules';
import { callJson, visibleContact } from './view';

/** One call as one member may see it, and what decides their part in it. */
export interface Sighting {
  call: Call;
  userId: string;
  role: Role;
  notifyCalls: boolean;
  rung: string[];
  declinedBy: string[];
  holderId: string | null;
  farSdp: string | null;
}

/** `test` is about `calls` and the membership `mb`. */
export function sightings(db: Db, test: SQL): Promise<Sighting[]> {
  return rows(
    db,
    sql`select ${callJson} as call, mb.user_id as "userId", mb.role, u.notify_calls as "notifyCalls", calls.rung,
          calls.declined_by as "declinedBy", calls.holder_id as "holderId",
          case when mb.user_id = calls.user_id or mb.user_id = any(calls.rung) then calls.far_sdp end as "farSdp"
        from calls join memberships mb on ${seesCall(eachMember)} join users u on u.id = mb.user_id ${visibleContact()}
        where not u.disabled and ${test} order by calls.started_at`,
  );
}

/** With no `signInId`, as any phone that does not hold the call sees it. */
export function asSeenFrom(sighting: Sighting, signInId?: string): LiveCall {
  const { call, userId, holderId, farSdp } = sighting;
  const ringsYou = rings({ ...sighting, state: call.state }, userId);
  const heldHere = isLive(call) && holderId === signInId;
  return { ...call, ringsYou, heldHere, sdp: ringsYou || heldHere ? farSdp : null };
}

async function seenBy(db: Db, { userId, signInId }: Caller, test: SQL): Promise<LiveCall[]> {
  const found = await sightings(db, sql`mb.user_id = ${userId} and ${test}`);
  return found.map((sighting) => asSeenFrom(sighting, signInId));
}

export async function showCall(db: Db, caller: Caller, id: string): Promise<LiveCall> {
  const [call] = await seenBy(db, caller, sql`calls.id = ${id}`);
  if (!call) throw notFound('call');
  return call;
}

export async function liveCalls(db: Db, caller: Caller): Promise<LiveCall[]> {
  const live = await seenBy(db, caller, sql`calls.state in ('ringing', 'active')`);
  return live.filter(({ ringsYou, heldHere }) => ringsYou || heldHere);
}
