import type { OutboundMessage } from '@staff-messaging/contract/bridge';
import type { ChannelKind } from '@staff-messaging/contract/channels';
import type { MessageType } from '@staff-messaging/contract/messages';
import { replyWindowLeftMs } from '@staff-messaging/contract/reply-window';
import { sql } from 'drizzle-orm';
import { outboundMedia } from '../attachments/outbound';
import type { BridgeTarget } from '../bridge/client';
import type { channels } from '../channels/tables';
import type { Context, Tx } from '../context';
import { iso, rows } from '../db/query';
import { defineJob, enqueue } from '../jobs/job';
import { handOver, type Outcome } from './hand-over';
import { nextAttemptInMs } from './patience';
import { recordAcceptance, recordFailure, type Delivery } from './statuses';

interface Queued extends Delivery, BridgeTarget, Pick<typeof channels.$inferSelect, 'voiceFormat'> {
  type: MessageType;
  body: string | null;
  template: OutboundMessage['template'] | null;
  attachmentId: string | null;
  address: string;
  lastInboundAt: string | null;
  channelType: ChannelKind;
}

/** Read afresh for each attempt: the address, the window and the bridge's own address may all have changed. */
async function readQueued(ctx: Context, messageId: string): Promise<Queued | undefined> {
  const [queued] = await rows<Queued>(
    ctx.db,
    sql`
      select m.id as "messageId", m.delivery_id as "deliveryId", m.type, m.body, m.template,
        m.attachment_id as "attachmentId", c.address, ${iso(sql`c.last_inbound_at`)} as "lastInboundAt",
        ch.id as "channelId", ch.type as "channelType", ch.bridge_url as "bridgeUrl", ch.secret,
        ch.voice_format as "voiceFormat"
      from messages m join conversations c on c.id = m.conversation_id join channels ch on ch.id = c.channel_id
      where m.id = ${messageId} and m.status = 'queued'`,
  );
  return queued;
}

async function attemptDelivery(ctx: Context, queued: Queued, stopping: AbortSignal): Promise<Outcome> {
  const { type, attachmentId, messageId } = queued;
  if (type !== 'template' && replyWindowLeftMs(queued.channelType, queued.lastInboundAt, Date.now()) === 0) {
    return { errorCode: 'reply_window_closed', refused: false };
  }
  const message: OutboundMessage = {
    id: queued.deliveryId,
    to: queued.address,
    kind: type,
    text: queued.body || undefined,
    template: queued.template ?? undefined,
  };
  try {
    if (attachmentId) message.media = await outboundMedia(ctx, attachmentId, queued);
  } catch (err) {
    stopping.throwIfAborted();
    ctx.log.error({ err, messageId }, 'a file could not be made ready for its channel');
    return { errorCode: 'media_unprepared', refused: false };
  }
  return handOver(queued, message, stopping);
}

export const deliverMessage = defineJob<{ messageId: string }>({
  kind: 'deliver-message',
  concurrency: 8,
  async run(ctx, { messageId }, { attempt, createdAt, signal }) {
    const queued = await readQueued(ctx, messageId);
    if (!queued) return;
    const outcome = await attemptDelivery(ctx, queued, signal);
    if ('externalId' in outcome) return ctx.write((tx) => recordAcceptance(tx, queued, outcome.externalId));
    if ('errorCode' in outcome) return ctx.write((tx) => recordFailure(tx, queued, outcome));

    ctx.log.warn(
      { messageId, channelId: queued.channelId, attempt, ...outcome },
      'a bridge did not take a message',
    );
    const againInMs = nextAttemptInMs(attempt, Date.now() - createdAt.getTime());
    if (againInMs !== null) return { againInMs };
    return ctx.write((tx) => recordFailure(tx, queued, { errorCode: 'bridge_unreachable', refused: false }));
  },
});

/** Call it with the conversation's row locked, so that the order of its jobs is the order of its thread. */
export async function queueDelivery(
  tx: Tx,
  message: { id: string; conversationId: string; channelId: string },
): Promise<void> {
  const place = { lane: message.conversationId, pool: message.channelId };
  await enqueue(tx, deliverMessage, { messageId: message.id }, place);
}
