import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyInstance } from 'fastify';
import { Agent } from 'undici';
import { serveBridges } from './bridge-routes';
import { Carrier } from './carrier';
import { ChatBridge } from './chat-bridge';
import type { Journal } from './journal';
import { openMailbox, type Mail } from './mailbox';

export type { Behaviour, Fault } from './behaviour';
export type { Carrier } from './carrier';
export type {
  Arrival,
  Attempt,
  ChannelKeys,
  ChatBridge,
  CustomerMedia,
  CustomerMessage,
} from './chat-bridge';
export { openMailbox, type Mail, type Mailbox } from './mailbox';

const HOST = '127.0.0.1';

export interface Standin {
  url: string;
  smtpUrl: string;
  mail: Journal<Mail>;
  /** A bridge for one more channel. Its address is made from `key`, so a known key gives a known address. */
  addBridge: (key?: string) => ChatBridge;
  /** The same, for a virtual number. */
  addCarrier: (key?: string) => Carrier;
  close: () => Promise<void>;
}

export interface StandinOptions {
  /** A free one by default. */
  port?: number;
  /** Adds routes, such as the web page's, before it listens. */
  extend?: (http: FastifyInstance, mail: Journal<Mail>) => Promise<void>;
}

/** The world outside the company, on loopback: the bridges of any number of channels and numbers, and a mailbox. */
export async function startStandin({ port = 0, extend }: StandinOptions = {}): Promise<Standin> {
  const bridges = new Map<string, ChatBridge>();
  const carriers = new Map<string, Carrier>();
  const dispatcher = new Agent();
  const mailbox = await openMailbox(HOST);
  const http = Fastify({ forceCloseConnections: true });
  void http.register(async (scope) => serveBridges(scope, bridges, carriers));
  if (extend) void http.register((scope) => extend(scope, mailbox.mail));

  async function close(): Promise<void> {
    await Promise.all([http.close(), mailbox.close(), dispatcher.destroy()]);
  }

  const url = await http.listen({ host: HOST, port }).catch(async (error: unknown) => {
    await close();
    throw error;
  });

  function addBridge(key: string = randomUUID()): ChatBridge {
    const bridge = new ChatBridge(`${url}/bridges/${key}`, dispatcher);
    bridges.set(key, bridge);
    return bridge;
  }

  function addCarrier(key: string = randomUUID()): Carrier {
    const carrier = new Carrier(`${url}/carriers/${key}`, dispatcher);
    carriers.set(key, carrier);
    return carrier;
  }

  return { url, smtpUrl: mailbox.smtpUrl, mail: mailbox.mail, addBridge, addCarrier, close };
}
