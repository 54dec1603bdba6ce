import { callTiming, isLive } from '@staff-messaging/contract/calls';
import { sql } from 'drizzle-orm';
import type { Tx } from '../context';
import { rows } from '../db/query';
import { defineJob, enqueue } from '../jobs/job';
import { emitTo } from '../live/emit';
import { signInRoom } from '../live/rooms';
import { applyEvent, lockCall, type CallRow } from './progress';
import { msLeft } from './rules';

/** Signing out, and disabling or deleting an account, all delete the sign-in. */
async function holderGone(tx: Tx, { holderId, workspaceId }: CallRow): Promise<boolean> {
  if (!holderId) return false;
  const standing = await rows(
    tx,
    sql`select from sign_ins s join memberships mb on mb.user_id = s.user_id
        where s.id = ${holderId} and mb.workspace_id = ${workspaceId} and mb.active`,
  );
  return standing.length === 0;
}

/** Follows a call until it is over, so that none rings or stays open for ever, whatever crashes. */
export const watchCall = defineJob<{ id: string }>({
  kind: 'watch-call',
  concurrency: 8,
  run: (ctx, { id }) =>
    ctx.write(async (tx) => {
      const locked = await lockCall(tx, id);
      const call = await applyEvent(tx, locked, {
        type: 'tick',
        holderGone: await holderGone(tx, locked.call),
      });
      if (!isLive(call)) return undefined;
      const { holderId } = call;
      if (holderId) tx.afterCommit(() => emitTo(ctx, [signInRoom(holderId)], 'call:check', { id }));
      return { againInMs: Math.min(callTiming.renewMs, msLeft(call, locked.now)) };
    }),
});

export async function startWatching(tx: Tx, id: string): Promise<void> {
  await enqueue(tx, watchCall, { id }, { delayMs: callTiming.renewMs });
}
