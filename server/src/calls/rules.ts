import { callTiming, isLive, type Call, type CallProblem } from '@staff-messaging/contract/calls';

/** What the rules read and change of a call. */
export interface CallProgress extends Pick<
  Call,
  'direction' | 'state' | 'problem' | 'userId' | 'startedAt' | 'answeredAt' | 'durationSec'
> {
  rung: string[];
  declinedBy: string[];
  holderId: string | null;
  renewedAt: string | null;
  farSdp: string | null;
  nearSdp: string | null;
}

export type CallEvent =
  | { type: 'accept'; userId: string; signInId: string; sdp?: string | null }
  | { type: 'decline' | 'end'; userId: string }
  | { type: 'renew'; signInId: string }
  | { type: 'far_answer'; sdp?: string | null }
  | { type: 'far_hangup'; reason?: string | null }
  /** The bridge did not take the dial, or our answer. */
  | { type: 'refused'; problem: CallProblem }
  /** Time has passed. `holderGone` when the holder's sign-in or membership has ended. */
  | { type: 'tick'; holderGone: boolean };

export type HangupReason = 'no_answer' | 'declined' | 'ended' | 'failed';

export interface Step {
  /** The same object if nothing changed. */
  call: CallProgress;
  /** Set when the call ended on our side, so that the bridge has yet to hear. */
  hangup?: HangupReason;
}

type Outcome = Pick<CallProgress, 'state'> & Partial<CallProgress>;

/** What a bridge's reason means for an outgoing call that nobody picked up. */
const farOutcomes = new Map<unknown, Outcome>([
  ['declined', { state: 'declined' }],
  ['busy', { state: 'declined', problem: 'busy' }],
  ['bad_number', { state: 'failed', problem: 'bad_number' }],
  ['failed', { state: 'failed', problem: 'call_failed' }],
]);

const msBetween = (from: string, to: string): number => Date.parse(to) - Date.parse(from);

function close(call: CallProgress, outcome: Outcome, hangup?: HangupReason): Step {
  return { call: { ...call, ...outcome, farSdp: null, nearSdp: null }, hangup };
}

export function rings(call: Pick<CallProgress, 'state' | 'rung' | 'declinedBy'>, userId: string): boolean {
  return call.state === 'ringing' && call.rung.includes(userId) && !call.declinedBy.includes(userId);
}

/** Until the call is missed, or its lease runs out. */
export function msLeft(call: CallProgress, now: string): number {
  if (call.state === 'ringing') return callTiming.ringMs - msBetween(call.startedAt, now);
  return call.renewedAt
    ? callTiming.leaseMs - msBetween(call.renewedAt, now)
    : callTiming.unleasedMs - msBetween(call.startedAt, now);
}

function ringingIn(call: CallProgress, event: CallEvent, now: string): Step {
  if (event.type === 'far_hangup') return close(call, { state: 'missed' });
  if (call.rung.length === 0) return close(call, { state: 'missed' }, 'no_answer');
  if (!('userId' in event) || !rings(call, event.userId)) return { call };
  const { userId } = event;
  if (event.type === 'accept') {
    const holder = { userId, holderId: event.signInId, nearSdp: event.sdp ?? null };
    return { call: { ...call, ...holder, state: 'active', answeredAt: now, farSdp: null } };
  }
  const declinedBy = [...call.declinedBy, userId];
  if (declinedBy.length < call.rung.length) return { call: { ...call, declinedBy } };
  return close(call, { state: 'declined', userId, declinedBy }, 'declined');
}

function ringingOut(call: CallProgress, event: CallEvent, now: string): Step {
  switch (event.type) {
    case 'far_answer':
      return { call: { ...call, state: 'active', answeredAt: now, farSdp: event.sdp ?? null } };
    case 'far_hangup':
      return close(call, farOutcomes.get(event.reason) ?? { state: 'missed' });
    case 'refused':
      // A bridge that did not reply may have dialled all the same.
      return close(call, { state: 'failed', problem: event.problem }, 'failed');
    case 'end':
      return event.userId === call.userId ? close(call, { state: 'ended' }, 'ended') : { call };
    case 'tick':
      return event.holderGone
        ? close(call, { state: 'failed', problem: 'connection_lost' }, 'failed')
        : { call };
    default:
      return { call };
  }
}

function active(call: CallProgress, event: CallEvent, now: string): Step {
  const endedAt = (end: string): Outcome => ({
    state: 'ended',
    durationSec: Math.max(0, Math.round(msBetween(call.answeredAt ?? end, end) / 1000)),
  });
  switch (event.type) {
    case 'far_hangup':
      return close(call, endedAt(now));
    case 'end':
      return event.userId === call.userId ? close(call, endedAt(now), 'ended') : { call };
    case 'refused':
      // An outgoing call that was picked up has gone through, whatever became of the dial's reply.
      if (call.direction === 'out') return { call };
      return close(call, { state: 'failed', problem: event.problem, answeredAt: null }, 'failed');
    case 'tick': {
      if (!event.holderGone && msLeft(call, now) > 0) return { call };
      const lastHeard = call.renewedAt ?? now;
      return close(call, { ...endedAt(lastHeard), problem: 'connection_lost' }, 'ended');
    }
    default:
      return { call };
  }
}

/** Every change of a call's state. An event that comes twice, too late or from the wrong person changes nothing. */
export function advance(call: CallProgress, event: CallEvent, now: string): Step {
  if (!isLive(call)) return { call };
  // The deadline holds even if the job that watches it is late, as after a restart.
  if (call.state === 'ringing' && msLeft(call, now) <= 0) {
    return close(call, { state: 'missed' }, event.type === 'far_hangup' ? undefined : 'no_answer');
  }
  if (event.type === 'renew')
    return { call: event.signInId === call.holderId ? { ...call, renewedAt: now } : call };
  if (call.state === 'active') return active(call, event, now);
  return call.direction === 'in' ? ringingIn(call, event, now) : ringingOut(call, event, now);
}
