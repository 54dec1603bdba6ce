import { bridgeAcceptance, bridgeRefusal, type OutboundMessage } from '@staff-messaging/contract/bridge';
import { mediaLink } from '../attachments/outbound';
import type { Outcome, Transport } from '../delivery/transport';
import { callBridge, deadline, replyJson, type BridgeTarget } from './client';

const TIMEOUT_MS = 10_000;
/** A bridge may download the file and pass it on before it answers. */
const MEDIA_TIMEOUT_MS = 60_000;
const LINK_SECONDS = 60 * 60;

async function outcomeOf(reply: Response): Promise<Outcome> {
  const { ok, status } = reply;
  const json = await replyJson(reply);
  if (ok) return bridgeAcceptance.safeParse(json).data ?? { trouble: `${status} without an externalId` };
  if (status < 400 || status >= 500 || status === 429) return { trouble: String(status) };
  return { errorCode: bridgeRefusal.safeParse(json).data?.errorCode ?? 'channel_refused', refused: true };
}

/** It throws only when the server is stopping. */
async function handOver(
  bridge: BridgeTarget,
  message: OutboundMessage,
  stopping: AbortSignal,
): Promise<Outcome> {
  const signal = deadline(message.media ? MEDIA_TIMEOUT_MS : TIMEOUT_MS, stopping);
  try {
    return await outcomeOf(await callBridge(bridge, '/messages', { body: message, signal }));
  } catch (error) {
    stopping.throwIfAborted();
    const { cause } = error as { cause?: NodeJS.ErrnoException };
    return { trouble: signal.aborted ? 'timeout' : (cause?.code ?? 'no connection') };
  }
}

export const bridgeTransport: Transport = {
  async send(ctx, { bridgeUrl, secret, file, ...outgoing }, stopping) {
    if (!bridgeUrl || !secret) throw new Error('A bridged channel has no address or no secret');
    const message: OutboundMessage = {
      id: outgoing.deliveryId,
      to: outgoing.address,
      kind: outgoing.type,
      text: outgoing.body || undefined,
      template: outgoing.template ?? undefined,
    };
    if (file) message.media = mediaLink(ctx, file, LINK_SECONDS);
    return handOver({ bridgeUrl, secret }, message, stopping);
  },
};
