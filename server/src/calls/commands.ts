import type { CallCommand } from '@staff-messaging/contract/bridge';
import { eq } from 'drizzle-orm';
import { callBridge, deadline } from '../bridge/client';
import { phoneNumbers } from '../channels/tables';
import type { Context, Tx } from '../context';
import { ApiError } from '../errors';
import { defineJob, enqueue } from '../jobs/job';
import type { HangupReason } from './rules';

/** Somebody is waiting with a phone at their ear. */
const PATIENCE_MS = 10_000;
const HANGUP_PATIENCE_MS = 15 * 60_000;

/** Resolves with the bridge's status, or with 0 if it could not be reached in time. */
export async function tellBridge(
  ctx: Context,
  numberId: string,
  command: CallCommand,
  stop?: AbortSignal,
): Promise<number> {
  const [number] = await ctx.db.select().from(phoneNumbers).where(eq(phoneNumbers.id, numberId));
  if (!number?.bridgeUrl || !number.secret) return 0;
  const { bridgeUrl, secret } = number;
  const signal = deadline(PATIENCE_MS, stop);
  const status = await callBridge({ bridgeUrl, secret }, '/calls', { body: command, signal })
    .then(async (reply) => {
      await reply.body?.cancel();
      return reply.status;
    })
    .catch(() => 0);
  if (!taken(status))
    ctx.log.warn({ numberId, command: command.type, status }, 'a bridge did not take a command');
  return status;
}

export const taken = (status: number): boolean => status >= 200 && status < 300;

export const bridgeFailure = (): ApiError =>
  new ApiError('call_failed', 'The number’s bridge refused, or did not reply.');

interface Line {
  numberId: string;
  externalId: string | null;
}

/** A job, so that nobody is left on an open line because the bridge or the server was down for a moment. */
export const hangUpCall = defineJob<{ numberId: string; command: CallCommand }>({
  kind: 'hang-up-call',
  concurrency: 8,
  async run(ctx, { numberId, command }, { attempt, createdAt, signal }) {
    const status = await tellBridge(ctx, numberId, command, signal);
    const mayPass = status === 0 || status === 429 || status >= 500;
    if (!mayPass || Date.now() - createdAt.getTime() > HANGUP_PATIENCE_MS) return;
    return { againInMs: Math.min(500 * 2 ** attempt, 30_000) };
  },
});

export async function queueHangup(
  tx: Tx,
  { numberId, externalId }: Line,
  reason: HangupReason,
): Promise<void> {
  if (externalId === null) return;
  const command: CallCommand = { type: 'hangup', id: externalId, reason };
  await enqueue(tx, hangUpCall, { numberId, command }, { pool: numberId });
}
