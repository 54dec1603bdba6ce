import type { Call } from '@staff-messaging/contract/calls';
import { phoneMatchKey } from '@staff-messaging/contract/phones';
import type { PhoneNumber } from '@staff-messaging/contract/workspaces';

/** Who is at the other end of a call. */
export type Party =
  | { kind: 'contact'; e164: string; id: string; name: string }
  | { kind: 'company' | 'stranger'; e164: string }
  | { kind: 'withheld'; e164: null };

export function farNumber({ direction, fromE164, toE164 }: Call): string | null {
  return direction === 'in' ? fromE164 : toE164;
}

export function identify(
  e164: string | null,
  contact: { id: string; name: string } | undefined,
  workspaceNumbers: readonly PhoneNumber[],
): Party {
  if (e164 === null) return { kind: 'withheld', e164 };
  if (contact) return { kind: 'contact', e164, id: contact.id, name: contact.name };
  const key = phoneMatchKey(e164);
  const ours = workspaceNumbers.some((number) => phoneMatchKey(number.e164) === key);
  return { kind: ours ? 'company' : 'stranger', e164 };
}
