import { createReadStream } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { attachmentKind } from '@staff-messaging/contract/attachments';
import { sender } from '@staff-messaging/contract/bridge';
import { limits } from '@staff-messaging/contract/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { behaviour, wellBehaved, type Behaviour } from '../behaviour';
import type { Carrier } from '../carrier';
import type { ChatBridge } from '../chat-bridge';
import type { Journal } from '../journal';
import type { Mail } from '../mailbox';
import { servePage } from './page-routes';
import { Switchboard } from './switchboard';
import { Transcript } from './transcript';
import type { ShownChannel, ShownNumber, SiteView } from './view';

const SHOWN_MAIL = 100;

const written = z.object({ channelId: z.string(), from: sender, text: z.string().min(1) });
const attached = sender.extend({
  channelId: z.string(),
  kind: attachmentKind,
  mime: z.string(),
  fileName: z.string(),
});
const seen = z.object({ channelId: z.string(), id: z.string() });

/** The mailbox holds sign-in codes, so no other web site may reach it, not even by a name that points here. */
function isOwnPage({ hostname, host, headers }: FastifyRequest): boolean {
  return (
    ['127.0.0.1', 'localhost'].includes(hostname) && [undefined, `http://${host}`].includes(headers.origin)
  );
}

/** The web page on which a person plays the customer. Pass `extend` to `startStandin`, then `show` each channel and number. */
export class StandinSite {
  private readonly channels = new Map<string, { shown: ShownChannel; bridge: ChatBridge }>();
  private readonly watchers = new Set<ServerResponse>();
  private readonly transcript: Transcript;
  private readonly switchboard = new Switchboard(() => this.publish());
  private behaviour: Behaviour = { ...wellBehaved, ticks: 'delivered' };
  private mail: Mail[] = [];

  constructor(folder: string) {
    this.transcript = new Transcript(folder, () => this.publish());
  }

  show({ id, company, displayName, type }: ShownChannel, bridge: ChatBridge): void {
    this.channels.set(id, { shown: { id, company, displayName, type }, bridge });
    this.transcript.follow(id, bridge);
    bridge.behave(this.behaviour);
    this.publish();
  }

  showNumber(number: ShownNumber, carrier: Carrier): void {
    carrier.behave(this.behaviour);
    this.switchboard.add(number, carrier);
  }

  readonly extend = async (http: FastifyInstance, mail: Journal<Mail>): Promise<void> => {
    this.mail = mail.all;
    mail.listen(() => this.publish());
    http.addHook('onRequest', async (request, reply) => {
      if (!isOwnPage(request))
        await reply.code(403).send({ message: 'The stand-in answers only its own page' });
    });
    http.setErrorHandler((error: Error & { statusCode?: number }, _request, reply) =>
      error instanceof z.ZodError
        ? reply.code(400).send({ message: z.prettifyError(error) })
        : reply.code(error.statusCode ?? 502).send({ message: error.message }),
    );
    this.serveView(http);
    this.serveActions(http);
    this.switchboard.serve(http);
    await servePage(http);
  };

  private serveView(http: FastifyInstance): void {
    http.get('/site/view', (_request, reply) => {
      const watcher = reply.hijack().raw.writeHead(200, { 'content-type': 'text/event-stream' });
      this.watchers.add(watcher.once('close', () => this.watchers.delete(watcher)));
      this.publish();
    });
    http.get<{ Params: { id: string } }>('/site/files/:id', (request, reply) => {
      const file = this.transcript.lines.find((line) => line.file?.id === request.params.id)?.file;
      if (!file) return reply.callNotFound();
      // Anyone's file may be HTML, so it is never opened as a page of this site.
      const inert = { 'content-disposition': 'attachment', 'x-content-type-options': 'nosniff' };
      return reply
        .type(file.mime)
        .headers(inert)
        .send(createReadStream(this.transcript.pathOf(file.id)));
    });
  }

  private serveActions(http: FastifyInstance): void {
    const asBytes = { parseAs: 'buffer', bodyLimit: limits.attachmentBytes.file } as const;
    http.addContentTypeParser('application/octet-stream', asBytes, (_request, bytes, done) =>
      done(null, bytes),
    );

    http.post('/site/messages', (request) => {
      const { channelId, from, text } = written.parse(request.body);
      return this.bridgeOf(channelId).write(from, text);
    });
    http.post('/site/files', (request) => {
      const { channelId, kind, mime, fileName, ...from } = attached.parse(request.query);
      const bytes = z.instanceof(Buffer).parse(request.body);
      return this.bridgeOf(channelId).write(from, { media: { kind, mime, fileName, bytes } });
    });
    http.post('/site/read', async (request) => {
      const { channelId, id } = seen.parse(request.body);
      await this.bridgeOf(channelId).report(id, 'read');
    });
    http.post('/site/behaviour', async (request) => {
      this.behaviour = { ...this.behaviour, ...behaviour.partial().parse(request.body) };
      for (const { bridge } of this.channels.values()) bridge.behave(this.behaviour);
      this.switchboard.behave(this.behaviour);
      this.publish();
    });
  }

  private bridgeOf(channelId: string): ChatBridge {
    const channel = this.channels.get(channelId);
    if (!channel) throw Object.assign(new Error('There is no such channel'), { statusCode: 404 });
    return channel.bridge;
  }

  private publish(): void {
    if (this.watchers.size === 0) return;
    const view: SiteView = {
      channels: Array.from(this.channels.values(), ({ shown }) => shown),
      lines: this.transcript.lines,
      mail: this.mail.slice(-SHOWN_MAIL).map(({ parsed, ...shown }) => shown),
      ...this.switchboard.view,
      behaviour: this.behaviour,
    };
    const event = `data: ${JSON.stringify(view)}\n\n`;
    for (const watcher of this.watchers) watcher.write(event);
  }
}
