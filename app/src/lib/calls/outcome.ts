import { isLive, type Call } from '@staff-messaging/contract/calls';

export type Outcome =
  'live' | 'answered' | 'missed' | 'noAnswer' | 'declined' | 'busy' | 'failed' | 'cancelled';

/** Null for a call from a personal phone, of which only the dialling is known. */
export function outcomeOf(call: Call, personal: boolean): Outcome | null {
  if (isLive(call)) return 'live';
  if (call.state === 'missed') return call.direction === 'in' ? 'missed' : 'noAnswer';
  if (call.state === 'declined') return call.problem === 'busy' ? 'busy' : 'declined';
  if (call.state === 'failed') return 'failed';
  if (call.answeredAt) return 'answered';
  return personal ? null : 'cancelled';
}
