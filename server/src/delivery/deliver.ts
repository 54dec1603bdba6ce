import type { ChannelVia } from '@staff-messaging/contract/admin-channels';
import type { ChannelKind } from '@staff-messaging/contract/channels';
import { replyWindowLeftMs } from '@staff-messaging/contract/reply-window';
import { sql } from 'drizzle-orm';
import type { VoiceFormat } from '../attachments/audio/voice';
import { outboundFile, type OutboundFile } from '../attachments/outbound';
import { bridgeTransport } from '../bridge/transport';
import type { Context, Tx } from '../context';
import { iso, rows } from '../db/query';
import { defineJob, enqueue } from '../jobs/job';
import { mailboxTransport } from '../mailbox/transport';
import { webChatTransport } from '../web-chat/transport';
import { nextAttemptInMs } from './patience';
import { recordAcceptance, recordFailure } from './statuses';
import type { Outcome, Outgoing, Transport } from './transport';

const transports: Record<ChannelVia, Transport> = {
  bridge: bridgeTransport,
  mailbox: mailboxTransport,
  web_chat: webChatTransport,
};

interface Queued extends Omit<Outgoing, 'file'> {
  attachmentId: string | null;
  lastInboundAt: string | null;
  channelType: ChannelKind;
  via: ChannelVia;
  retired: boolean;
  voiceFormat: VoiceFormat;
}

/** Read afresh for each attempt: the address, the window and the bridge's own address may all have changed. */
async function readQueued(ctx: Context, messageId: string): Promise<Queued | undefined> {
  const [queued] = await rows<Queued>(
    ctx.db,
    sql`
      select m.id as "messageId", m.delivery_id as "deliveryId", m.type, m.body, m.template,
        m.attachment_id as "attachmentId", c.address, ${iso(sql`c.last_inbound_at`)} as "lastInboundAt",
        ch.id as "channelId", ch.type as "channelType", ch.bridge_url as "bridgeUrl", ch.secret,
        ch.via, ch.retired, ch.voice_format as "voiceFormat"
      from messages m join conversations c on c.id = m.conversation_id join channels ch on ch.id = c.channel_id
      where m.id = ${messageId} and m.status = 'queued'`,
  );
  return queued;
}

async function attemptDelivery(ctx: Context, queued: Queued, stopping: AbortSignal): Promise<Outcome> {
  const { type, attachmentId, messageId } = queued;
  if (queued.retired) return { errorCode: 'channel_retired', refused: false };
  if (type !== 'template' && replyWindowLeftMs(queued.channelType, queued.lastInboundAt, Date.now()) === 0) {
    return { errorCode: 'reply_window_closed', refused: false };
  }
  let file: OutboundFile | null = null;
  try {
    if (attachmentId) file = await outboundFile(ctx, attachmentId, queued.voiceFormat);
  } catch (err) {
    stopping.throwIfAborted();
    ctx.log.error({ err, messageId }, 'a file could not be made ready for its channel');
    return { errorCode: 'media_unprepared', refused: false };
  }
  return transports[queued.via].send(ctx, { ...queued, file }, stopping);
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
      'a channel did not take a message',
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
