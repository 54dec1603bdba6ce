import type { Call } from '@staff-messaging/contract/calls';
import type { Page } from '@staff-messaging/contract/common';
import type { StaffName } from './cast';
import { named, type Company } from './company';

export interface CallPlan {
  who: StaffName;
  /** An invented customer's number, or null for a withheld one. */
  customer: string | null;
  what: 'answered' | 'missed' | 'declined' | 'called' | 'called_from_own_phone';
}

export const harbourCalls: CallPlan[] = [
  { who: 'maya', customer: '+447700900274', what: 'called_from_own_phone' },
  { who: 'omar', customer: '+442079460438', what: 'answered' },
  { who: 'maya', customer: null, what: 'declined' },
  { who: 'priya', customer: '+447700900156', what: 'called' },
  { who: 'maya', customer: '+447700900203', what: 'called' },
  { who: 'maya', customer: '+447700900642', what: 'missed' },
  { who: 'maya', customer: '+15550100', what: 'answered' },
];

export const juniperCalls: CallPlan[] = [{ who: 'maya', customer: '+12025550171', what: 'missed' }];

/** If the call is left in progress, resolves with the way to end it. */
export async function playCall(
  company: Company,
  { who, customer, what }: CallPlan,
): Promise<(() => Promise<void>) | void> {
  const { api } = named(company.members, who);
  const { id: virtualId, carrier } = named(company.virtualNumbers, who);
  const dial = (numberId: string): Promise<Call> =>
    api.post('/calls', { workspaceId: company.id, numberId, toE164: customer });

  if (what === 'called_from_own_phone') return void (await dial(named(company.personalNumberIds, who)));
  const line = what === 'called' ? (await dial(virtualId)).id : await carrier.ring(customer);
  if (what === 'missed') return carrier.hangUp(line);
  if (what === 'called') await carrier.answer(line);
  else {
    const { items } = await api.get<Page<Call>>('/calls', { workspaceId: company.id, limit: 1 });
    await api.post(`/calls/${items[0]?.id}/${what === 'answered' ? 'accept' : 'decline'}`);
  }
  return () => carrier.hangUp(line);
}
