import { randomUUID } from 'node:crypto';
import { isLive, mayCallFrom, type NewCall } from '@staff-messaging/contract/calls';
import { and, eq } from 'drizzle-orm';
import type { Caller, Scope } from '../access/scope';
import { phoneNumbers } from '../channels/tables';
import type { Context, Tx } from '../context';
import { ApiError } from '../errors';
import { badReference } from '../workspaces/workspaces';
import { announceCall } from './announce';
import { bridgeFailure, queueHangup, taken, tellBridge } from './commands';
import { farEnd } from './far-end';
import { applyEvent, lockCall, type CallRow } from './progress';
import { calls } from './tables';
import { startWatching } from './watch';

async function logOutgoing(tx: Tx, scope: Scope, signInId: string, wanted: NewCall): Promise<CallRow> {
  const { workspaceId, userId } = scope;
  const { id = randomUUID(), numberId, toE164 } = wanted;
  const [number] = await tx
    .select()
    .from(phoneNumbers)
    .where(and(eq(phoneNumbers.id, numberId), eq(phoneNumbers.workspaceId, workspaceId)))
    .for('key share');
  if (!number || number.retired) throw badReference('numberId');
  if (!mayCallFrom(number, scope))
    throw new ApiError('forbidden', 'This number is not assigned to you. Ask your administrator.');

  const [call] = await tx
    .insert(calls)
    .values({
      ...{ id, workspaceId, userId, numberId, toE164, direction: 'out', fromE164: number.e164 },
      ...(await farEnd(tx, workspaceId, toE164)),
      ...(number.kind === 'personal'
        ? { state: 'ended' }
        : { state: 'ringing', externalId: id, holderId: signInId }),
    })
    .onConflictDoNothing()
    .returning();
  if (!call) throw new ApiError('already_exists', 'A call has this id already.');
  if (isLive(call)) await startWatching(tx, id);
  announceCall(tx, id);
  return call;
}

/** The call is logged before it is dialled, so the log is true whatever the bridge does. Resolves with its id. */
export async function placeCall(ctx: Context, caller: Caller, wanted: NewCall): Promise<string> {
  const scope = caller.scope(wanted.workspaceId);
  const logged = await ctx.write((tx) => logOutgoing(tx, scope, caller.signInId, wanted));
  const { id, numberId, fromE164, toE164: to } = logged;
  if (!isLive(logged) || !fromE164) return id;

  const sdp = wanted.sdp ?? undefined;
  const status = await tellBridge(ctx, numberId, { type: 'dial', id, from: fromE164, to, sdp });
  const call = await ctx.write(async (tx) => {
    const locked = await lockCall(tx, id);
    // Ended while it was being dialled: that hang-up may have reached the bridge before the dial did.
    if (locked.call.state === 'ended') await queueHangup(tx, locked.call, 'ended');
    if (taken(status)) return locked.call;
    const problem = status === 400 || status === 422 ? 'bad_number' : 'call_failed';
    return applyEvent(tx, locked, { type: 'refused', problem });
  });
  if (call.state !== 'failed') return id;
  if (call.problem === 'bad_number') throw new ApiError('bad_number', 'This number cannot be dialled.');
  throw bridgeFailure();
}
