import { randomUUID } from 'node:crypto';
import type { NumberHook } from '@staff-messaging/contract/bridge';
import { isLive } from '@staff-messaging/contract/calls';
import { readPhone } from '@staff-messaging/contract/phones';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../context';
import { rows } from '../db/query';
import { membersWhere } from '../live/announce';
import { announceCall } from './announce';
import { queueHangup } from './commands';
import { farEnd } from './far-end';
import { applyEvent, lockCall, lockCallWhere, type LockedCall } from './progress';
import { calls, earlyHangups } from './tables';
import { startWatching } from './watch';

export interface VirtualNumber {
  id: string;
  workspaceId: string;
  e164: string;
  assignedUserId: string | null;
  country: string;
}

type Ring = Extract<NumberHook, { type: 'ring' }>;

/** An assignee who has lost access counts as nobody. */
async function whomToRing(tx: Tx, number: VirtualNumber): Promise<{ userId?: string; rung: string[] }> {
  const members = (test: SQL): SQL =>
    membersWhere(sql`mb.workspace_id = ${number.workspaceId} and mb.active and ${test}`);
  const [found] = await rows<{ assignee: string[]; support: string[] }>(
    tx,
    sql`select ${members(sql`mb.user_id = ${number.assignedUserId}`)} as assignee,
          ${members(sql`mb.role = 'support' and u.availability = 'online'`)} as support`,
  );
  const userId = found?.assignee[0];
  return userId ? { userId, rung: [userId] } : { rung: found?.support ?? [] };
}

/** A caller is never refused: a short code is kept as it came, and a word such as "anonymous" is a withheld number. */
async function callerOf(
  tx: Tx,
  { workspaceId, country }: VirtualNumber,
  from: string,
): Promise<Partial<typeof calls.$inferInsert>> {
  const phone = readPhone(from, country);
  if (phone.ok) return { fromE164: phone.e164, ...(await farEnd(tx, workspaceId, phone.e164)) };
  return { fromE164: /\d/.test(from) ? from : null };
}

async function ring(tx: Tx, number: VirtualNumber, { id: externalId, from, sdp }: Ring): Promise<void> {
  const id = randomUUID();
  const { userId, rung } = await whomToRing(tx, number);
  await tx.insert(calls).values({
    ...(await callerOf(tx, number, from ?? '')),
    ...{ id, externalId, userId, rung, direction: 'in', state: 'ringing', farSdp: sdp },
    ...{ workspaceId: number.workspaceId, numberId: number.id, toE164: number.e164 },
  });
  const overtaken = await tx
    .delete(earlyHangups)
    .where(and(eq(earlyHangups.numberId, number.id), eq(earlyHangups.externalId, externalId)))
    .returning();
  const first =
    overtaken.length > 0 ? { type: 'far_hangup' as const } : { type: 'tick' as const, holderGone: false };
  if (!isLive(await applyEvent(tx, await lockCall(tx, id), first))) return;
  await startWatching(tx, id);
  announceCall(tx, id, 'call');
}

async function keepEarlyHangup(tx: Tx, numberId: string, externalId: string): Promise<void> {
  await tx
    .delete(earlyHangups)
    .where(and(eq(earlyHangups.numberId, numberId), sql`created_at < now() - interval '1 day'`));
  await tx.insert(earlyHangups).values({ numberId, externalId }).onConflictDoNothing();
}

async function answer(tx: Tx, locked: LockedCall, sdp: string | null | undefined): Promise<void> {
  await applyEvent(tx, locked, { type: 'far_answer', sdp });
  // Somebody picked up a call that is over here, and would be left listening to silence.
  if (!isLive(locked.call)) await queueHangup(tx, locked.call, 'ended');
}

export async function receiveCallHook(tx: Tx, number: VirtualNumber, hook: NumberHook): Promise<void> {
  // Before its ring is stored a call has no row to lock, so its hooks take turns on its name.
  await rows(tx, sql`select pg_advisory_xact_lock(hashtextextended(${`call:${number.id}:${hook.id}`}, 0))`);
  const locked = await lockCallWhere(tx, and(eq(calls.numberId, number.id), eq(calls.externalId, hook.id)));
  if (locked) {
    if (hook.type === 'answer') await answer(tx, locked, hook.sdp);
    if (hook.type === 'hangup') await applyEvent(tx, locked, { type: 'far_hangup', reason: hook.reason });
  } else {
    if (hook.type === 'ring') await ring(tx, number, hook);
    if (hook.type === 'hangup') await keepEarlyHangup(tx, number.id, hook.id);
  }
}
