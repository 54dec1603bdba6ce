import { z } from 'zod';
import { id, instant, rev } from './common';
import { direction } from './messages';

export const callState = z.enum(['ringing', 'active', 'ended', 'missed', 'declined', 'failed']);
export type CallState = z.infer<typeof callState>;

export const call = z.object({
  id,
  workspaceId: id,
  rev,
  direction,
  /** Null when the caller withheld their number. */
  fromE164: z.string().nullable(),
  toE164: z.string(),
  numberId: id,
  contactId: id.nullable(),
  userId: id.nullable(),
  state: callState,
  startedAt: instant,
  durationSec: z.int(),
});
export type Call = z.infer<typeof call>;
