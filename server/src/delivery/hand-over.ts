import { bridgeAcceptance, bridgeRefusal, type OutboundMessage } from '@staff-messaging/contract/bridge';
import { callBridge, replyJson, type BridgeTarget } from '../bridge/client';
import type { Failure } from './statuses';

const TIMEOUT_MS = 10_000;
/** A bridge may download the file and pass it on before it answers. */
const MEDIA_TIMEOUT_MS = 60_000;

/** `trouble` leaves open whether the message went, and is worded for the log. */
export type Outcome = { externalId: string } | Failure | { trouble: string };

async function outcomeOf(reply: Response): Promise<Outcome> {
  const { ok, status } = reply;
  const json = await replyJson(reply);
  if (ok) return bridgeAcceptance.safeParse(json).data ?? { trouble: `${status} without an externalId` };
  if (status < 400 || status >= 500 || status === 429) return { trouble: String(status) };
  return { errorCode: bridgeRefusal.safeParse(json).data?.errorCode ?? 'channel_refused', refused: true };
}

/** One attempt. It throws only when the server is stopping. */
export async function handOver(
  bridge: BridgeTarget,
  message: OutboundMessage,
  stopping: AbortSignal,
): Promise<Outcome> {
  const timeout = AbortSignal.timeout(message.media ? MEDIA_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const signal = AbortSignal.any([stopping, timeout]);
    return await outcomeOf(await callBridge(bridge, '/messages', { body: message, signal }));
  } catch (error) {
    stopping.throwIfAborted();
    const { cause } = error as { cause?: NodeJS.ErrnoException };
    return { trouble: timeout.aborted ? 'timeout' : (cause?.code ?? 'no connection') };
  }
}
