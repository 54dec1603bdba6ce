import { z } from 'zod';
import { e164, id, instant, rev } from './common';
import { direction } from './messages';
import type { Role } from './roles';
import type { PhoneNumber } from './workspaces';

export const callTiming = {
  /** Unanswered for this long, a call is missed. */
  ringMs: 30_000,
  /** How often the phone that holds a call renews its lease. */
  renewMs: 15_000,
  /** A call whose lease was not renewed for this long is ended. */
  leaseMs: 60_000,
  /** The lease begins with the first renewal. A client that never renews has this long. */
  unleasedMs: 4 * 3_600_000,
} as const;

export const sessionDescription = z.string().max(65_536);
export const keypadDigits = z.string().regex(/^[0-9*#A-D]{1,32}$/);

const callState = z.enum(['ringing', 'active', 'ended', 'missed', 'declined', 'failed']);

/** Why a call did not go through, or was cut. */
export const callProblem = z.enum(['busy', 'bad_number', 'call_failed', 'connection_lost']);
export type CallProblem = z.infer<typeof callProblem>;

export const call = z.object({
  id,
  workspaceId: id,
  rev,
  direction,
  /** Null when the caller withheld their number. */
  fromE164: z.string().nullable(),
  toE164: z.string(),
  numberId: id,
  /** Both are null when the contact is deleted, or hidden from the reader. */
  contactId: id.nullable(),
  contactName: z.string().nullable(),
  userId: id.nullable(),
  state: callState,
  problem: callProblem.nullable(),
  startedAt: instant,
  answeredAt: instant.nullable(),
  durationSec: z.int(),
});
export type Call = z.infer<typeof call>;

export const callFilter = z.enum(['missed', 'incoming', 'outgoing']);
export type CallFilter = z.infer<typeof callFilter>;

/** A call as one signed-in phone sees it, with that phone's part in it. */
export const liveCall = call.extend({
  /** It is ringing, and this person may answer. */
  ringsYou: z.boolean(),
  /** It is not over, and this sign-in placed or answered it. */
  heldHere: z.boolean(),
  /** The far end's offer while it `ringsYou`, or its answer once a call placed here is picked up. */
  sdp: z.string().nullable(),
});
export type LiveCall = z.infer<typeof liveCall>;

export const newCall = z.object({
  /** A phone that chooses the id knows its call's events, and can hang up, before the reply comes. */
  id: id.optional(),
  workspaceId: id,
  numberId: id,
  toE164: e164,
  sdp: sessionDescription.nullish(),
});
export type NewCall = z.infer<typeof newCall>;

export const iceServer = z.object({
  urls: z.union([z.string(), z.array(z.string())]),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.infer<typeof iceServer>;

export function isLive({ state }: Pick<Call, 'state'>): boolean {
  return state === 'ringing' || state === 'active';
}

/** Support staff answer the virtual numbers that are nobody's, so they may call back from them. */
export function mayCallFrom(
  { kind, assignedUserId }: Pick<PhoneNumber, 'kind' | 'assignedUserId'>,
  { userId, role }: { userId: string; role: Role },
): boolean {
  return assignedUserId ? assignedUserId === userId : kind === 'virtual' && role === 'support';
}
