import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../context';
import { notFound } from '../errors';
import { announceCall } from './announce';
import { queueHangup } from './commands';
import { advance, type CallEvent } from './rules';
import { calls } from './tables';

export type CallRow = typeof calls.$inferSelect;

/** With the database's time, which every server process shares. */
export interface LockedCall {
  call: CallRow;
  now: string;
}

export async function lockCallWhere(tx: Tx, test: SQL | undefined): Promise<LockedCall | undefined> {
  const [found] = await tx
    .select({ call: getTableColumns(calls), now: sql`clock_timestamp()`.mapWith(calls.startedAt) })
    .from(calls)
    .where(test)
    .for('update');
  return found;
}

export async function lockCall(tx: Tx, id: string, reach?: SQL): Promise<LockedCall> {
  const found = await lockCallWhere(tx, sql`${eq(calls.id, id)} and ${reach ?? sql`true`}`);
  if (!found) throw notFound('call');
  return found;
}

/** Stores what the rules make of an event, and tells the phones and the bridge. */
export async function applyEvent(tx: Tx, { call, now }: LockedCall, event: CallEvent): Promise<CallRow> {
  const step = advance(call, event, now);
  if (step.call === call) return call;
  const isNews = step.call.state !== call.state || step.call.declinedBy !== call.declinedBy;
  const next = { ...call, ...step.call, rev: call.rev + Number(isNews) };
  await tx.update(calls).set(next).where(eq(calls.id, call.id));
  if (step.hangup) await queueHangup(tx, call, step.hangup);
  if (isNews)
    announceCall(tx, call.id, next.direction === 'in' && next.state === 'missed' ? 'missed_call' : null);
  return next;
}
