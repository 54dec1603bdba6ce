import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type {
  ChannelHook,
  InboundMedia,
  InboundMessage,
  OutboundMessage,
  Sender,
  StatusReport,
} from '@staff-messaging/contract/bridge';
import { request, type Dispatcher } from 'undici';
import { wellBehaved, type Behaviour, type Fault } from './behaviour';
import { Journal } from './journal';
import { SignedLink, type HookReply, type Signing } from './signed-link';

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
export class ChatBridge {
  readonly arrivals = new Journal<Arrival>('message to a customer');
  readonly attempts = new Journal<Attempt>('delivery attempt');
  /** The webhooks that the server acknowledged: what customers wrote, and the ticks. */
  readonly hooks = new Journal<ChannelHook>('webhook');
  /** What `GET /media/:id` serves. Delete an entry to make that download fail. */
  readonly media = new Map<string, { mime: string; bytes: Uint8Array }>();
  behaviour: Behaviour = wellBehaved;
  link: SignedLink | undefined;
  private readonly comingFaults: Fault[] = [];
  private readonly accepted = new Map<string, Promise<Arrival>>();

  constructor(
    /** The `bridgeUrl` to create the channel with. */
    readonly url: string,
    private readonly dispatcher: Dispatcher,
  ) {}

  join({ serverUrl, channelId, secret }: ChannelKeys): void {
    this.link = new SignedLink(`${serverUrl}/api/hooks/channels/${channelId}`, secret, this.dispatcher);
  }

  behave(change: Partial<Behaviour>): void {
    this.behaviour = { ...this.behaviour, ...change };
  }

  /** The next outbound attempts meet these faults, one each. */
  failNext(...faults: Fault[]): void {
    this.comingFaults.push(...faults);
  }

  /** Posts anything, once, and returns the server's answer whatever it is. */
  async post(hook: unknown, signing?: Signing): Promise<HookReply> {
    if (!this.link) throw new Error('This bridge has not joined a channel');
    return this.link.post(hook, signing);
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
    const fault = this.comingFaults.shift() ?? this.behaviour.fault;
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

  async pause(): Promise<void> {
    if (this.behaviour.delayMs > 0) await sleep(this.behaviour.delayMs, undefined, { ref: false });
  }

  private hold({ bytes, ...described }: CustomerMedia): InboundMedia {
    const id = randomUUID();
    this.media.set(id, { mime: described.mime, bytes });
    return { id, ...described };
  }

  private async notify(hook: ChannelHook): Promise<void> {
    const copies = Array.from({ length: this.behaviour.webhookCopies }, () => this.post(hook));
    const refusal = (await Promise.all(copies)).find(({ status }) => status >= 300);
    if (refusal) throw new Error(`The server refused the webhook with ${refusal.status}: ${refusal.body}`);
    this.hooks.add(hook);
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
