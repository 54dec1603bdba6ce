import type { Call, LiveCall } from '@staff-messaging/contract/calls';
import type { QueryKey } from '@tanstack/react-query';
import type { ApiFailure } from '../../api/failure';

/** Enough to say who a call is with, which is known before the server has a row for it. */
export interface CallFacts extends Pick<Call, 'id' | 'workspaceId' | 'contactId' | 'contactName'> {
  farE164: string | null;
}

/** The call that this phone placed or answered. There is one at most. */
export interface HeldCall extends CallFacts {
  phase: 'connecting' | 'ringing' | 'active';
  answeredAt: string | null;
  /** The sound has stopped arriving, and may yet come back. */
  unsteady: boolean;
  muted: boolean;
  speaker: boolean;
  digits: string;
}

/** Something to tell the person once. */
export type CallNotice =
  | { kind: 'ended' | 'noAnswer' | 'declined' | 'busy' | 'lost' | 'gone' | 'inCall' }
  | { kind: 'microphoneRefused' | 'microphoneFailed' | 'noDialler' }
  | { kind: 'failed' | 'notSent' | 'notLogged'; code: ApiFailure['code'] };

export interface CallsState {
  /** Calls that this person may answer, oldest first. */
  ringing: LiveCall[];
  held: HeldCall | null;
  notice: CallNotice | null;
}

/** A call has the phone's audio from its first ring. */
export function isEngaged({ held, ringing }: CallsState): boolean {
  return held !== null || ringing.length > 0;
}

export const callLogKey: QueryKey = ['kept', 'calls'];

/** Why a held call is over, when this phone did not end it. */
export function endingOf({ state, direction, problem }: Call): CallNotice {
  if (problem === 'connection_lost') return { kind: 'lost' };
  if (problem === 'busy') return { kind: 'busy' };
  if (problem) return { kind: 'failed', code: problem };
  if (state === 'ended') return { kind: 'ended' };
  if (direction === 'in') return { kind: 'gone' };
  return { kind: state === 'missed' ? 'noAnswer' : 'declined' };
}
