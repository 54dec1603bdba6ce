import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../access/scope';
import { reachesCall } from '../access/visibility';
import type { Context } from '../context';
import { ApiError, notFound } from '../errors';
import { bridgeFailure, taken, tellBridge } from './commands';
import { applyEvent, lockCall, type CallRow } from './progress';
import type { CallEvent } from './rules';
import { calls } from './tables';

/** Seeing a colleague's call in the log gives no hand in it. */
function demandPart(call: CallRow, { userId }: Caller): void {
  if (call.userId !== userId && !call.rung.includes(userId))
    throw new ApiError('forbidden', 'This call is somebody else’s.');
}

function demandHolding(
  call: CallRow,
  { signInId }: Caller,
): asserts call is CallRow & { externalId: string } {
  if (call.state !== 'active' || call.holderId !== signInId)
    throw new ApiError('wrong_state', 'The call is not in progress on this phone.');
}

export function actOnCall(
  ctx: Context,
  caller: Caller,
  id: string,
  event: CallEvent,
): Promise<{ before: CallRow; after: CallRow }> {
  return ctx.write(async (tx) => {
    const locked = await lockCall(tx, id, reachesCall(caller));
    demandPart(locked.call, caller);
    return { before: locked.call, after: await applyEvent(tx, locked, event) };
  });
}

/** The row's lock picks the first phone to answer, and only that phone's answer goes to the bridge. */
export async function acceptCall(ctx: Context, caller: Caller, id: string, sdp?: string): Promise<void> {
  const { userId, signInId } = caller;
  const { before, after } = await actOnCall(ctx, caller, id, { type: 'accept', userId, signInId, sdp });
  demandHolding(after, caller);
  // Two browser tabs share a sign-in, so a repeated request is known by its description too.
  if (after.direction === 'out' || after.nearSdp !== (sdp ?? null))
    throw new ApiError('wrong_state', 'The call was answered elsewhere.');
  if (before.state === 'active') return;

  if (taken(await tellBridge(ctx, after.numberId, { type: 'answer', id: after.externalId, sdp }))) return;
  await ctx.write(async (tx) =>
    applyEvent(tx, await lockCall(tx, id), { type: 'refused', problem: 'call_failed' }),
  );
  throw bridgeFailure();
}

/** Digits can be a PIN, so they are passed on and never stored. */
export async function sendDigits(ctx: Context, caller: Caller, id: string, digits: string): Promise<void> {
  const [call] = await ctx.db
    .select()
    .from(calls)
    .where(sql`${eq(calls.id, id)} and ${reachesCall(caller)}`);
  if (!call) throw notFound('call');
  demandPart(call, caller);
  demandHolding(call, caller);
  if (!taken(await tellBridge(ctx, call.numberId, { type: 'digits', id: call.externalId, digits })))
    throw bridgeFailure();
}
