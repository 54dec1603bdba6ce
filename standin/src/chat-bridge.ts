import { randomUUID } from 'node:crypto';
import type {
  ChannelHook,
  InboundMedia,
  InboundMessage,
  OutboundMessage,
  Sender,
  StatusReport,
} from '@staff-messaging/contract/bridge';
import { request } from 'undici';
import type { Behaviour, Fault } from './behaviour';
import { Bridge } from './bridge';
import { Journal } from './journal';
import { SignedLink } from './signed-link';

/** A message of the company's that reached the customer. */
export interface Arrival extends OutboundMessage {
  externalId: string;
  /** What `media.url` held. */
  bytes?: Buffer;
}

/** One signed `POST /messages`, whatever came of it. */
export interface Attempt {
  message: OutboundMessage;
  atMs: number;
  fault: Fault | null;
}

export interface CustomerMedia extends Omit<InboundMedia, 'id'> {
  bytes: Uint8Array;
}

export interface CustomerMessage {
  text?: string;
  media?: CustomerMedia;
  id?: string;
  sentAt?: Date;
}

export interface ChannelKeys {
  serverUrl: string;
  channelId: string;
  secret: string;
}

/** The bridge of one channel, and the customers behind it. */
export class ChatBridge extends Bridge<ChannelHook> {
  readonly arrivals = new Journal<Arrival>('message to a customer');
  readonly attempts = new Journal<Attempt>('delivery attempt');
  /** What `GET /media/:id` serves. Delete an entry to make that download fail. */
  readonly media = new Map<string, { mime: string; bytes: Uint8Array }>();
  private readonly accepted = new Map<string, Promise<Arrival>>();

  join({ serverUrl, channelId, secret }: ChannelKeys): void {
    this.link = new SignedLink(`${serverUrl}/api/hooks/channels/${channelId}`, secret, this.dispatcher);
  }

  /** A customer writes. Resolves once the server has stored it, and rejects if it did not. */
  async write(from: Sender | string, content: CustomerMessage | string): Promise<InboundMessage> {
    const given: CustomerMessage = typeof content === 'string' ? { text: content } : content;
    const message: InboundMessage = {
      type: 'message',
      id: given.id ?? randomUUID(),
      sentAt: (given.sentAt ?? new Date()).toISOString(),
      from: typeof from === 'string' ? { address: from } : from,
      text: given.text,
      media: given.media && this.hold(given.media),
    };
    await this.notify(message);
    return message;
  }

  async report(externalId: string, status: StatusReport['status'], errorCode?: string): Promise<void> {
    await this.notify({ type: 'status', id: externalId, status, errorCode });
  }

  /** Notes an attempt, and returns the fault that it meets. */
  attempt(message: OutboundMessage): Fault | null {
    const fault = this.nextFault();
    this.attempts.add({ message, atMs: Date.now(), fault });
    return fault;
  }

  /** Hands the message to the customer once, however often and however close together its `id` comes. */
  accept(message: OutboundMessage): Promise<Arrival> {
    let arrival = this.accepted.get(message.id);
    if (!arrival) {
      arrival = this.handOver(message);
      this.accepted.set(message.id, arrival);
      arrival.catch(() => this.accepted.delete(message.id));
    }
    return arrival;
  }

  private hold({ bytes, ...described }: CustomerMedia): InboundMedia {
    const id = randomUUID();
    this.media.set(id, { mime: described.mime, bytes });
    return { id, ...described };
  }

  private async handOver(message: OutboundMessage): Promise<Arrival> {
    const bytes = message.media && (await this.download(message.media.url));
    const arrival: Arrival = { ...message, externalId: randomUUID(), bytes };
    this.arrivals.add(arrival);
    if (this.behaviour.deliveredBeforeReply) await this.tick(arrival, 'delivered');
    setImmediate(() => void this.tick(arrival, this.behaviour.ticks));
    return arrival;
  }

  private async download(url: string): Promise<Buffer> {
    const reply = await request(url, { dispatcher: this.dispatcher });
    const bytes = Buffer.from(await reply.body.arrayBuffer());
    if (reply.statusCode !== 200) throw new Error(`The media link answered ${reply.statusCode}`);
    return bytes;
  }

  private async tick({ externalId }: Arrival, upTo: Behaviour['ticks']): Promise<void> {
    try {
      if (upTo !== 'none') await this.report(externalId, 'delivered');
      if (upTo === 'read') await this.report(externalId, 'read');
    } catch {
      // A server that is down misses its ticks, as it would a provider's.
    }
  }
}
