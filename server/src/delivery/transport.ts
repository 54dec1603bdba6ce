import type { OutboundMessage } from '@staff-messaging/contract/bridge';
import type { MessageType } from '@staff-messaging/contract/messages';
import type { OutboundFile } from '../attachments/outbound';
import type { Context } from '../context';
import type { Delivery, Failure } from './statuses';

/** A queued message, with what its conversation and its channel say at this moment. */
export interface Outgoing extends Delivery {
  type: MessageType;
  body: string | null;
  template: OutboundMessage['template'] | null;
  /** A voice note is in the channel's format. */
  file: OutboundFile | null;
  address: string;
  /** Null unless the channel has a bridge. */
  bridgeUrl: string | null;
  secret: string | null;
}

/** `trouble` leaves open whether the message went, and is worded for the log. */
export type Outcome = { externalId: string } | Failure | { trouble: string };

/**
 * What carries a channel's messages: a bridge, a mailbox or web chat. Inwards, each calls `receiveMessage`
 * and `recordStatus`. Order, retries and ticks are the same for all, and none of their business.
 */
export interface Transport {
  /** One attempt. Every attempt at a message has the same `deliveryId`, which keeps it from doubling. */
  send(ctx: Context, message: Outgoing, stopping: AbortSignal): Promise<Outcome>;
}
