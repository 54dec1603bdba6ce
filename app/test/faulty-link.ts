import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const LATE_MS = 400;

/**
 * `lose_reply` lets the server act and then cuts the line, and `late_reply` lets events overtake its answer.
 * A number is answered in the server's place.
 */
export type LinkFault = 'lose_reply' | 'late_reply' | 500 | 503;

/** The network between one phone and the server, which a test can watch and break. */
export class FaultyLink {
  /** Such as `POST /api/messages`. */
  readonly requests: string[] = [];
  url = '';
  /** Gives the server an access token that it will refuse, in place of each of these. */
  readonly expiredTokens = new Set<string>();
  /** Chooses for each request that `failNext` has no fault for. */
  chooseFault: () => LinkFault | undefined = () => undefined;
  /** Hears all that the server sends this phone: replies and events. */
  overhear: (text: string) => void = () => undefined;
  private readonly faults = new Map<string, LinkFault[]>();
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((incoming, reply) => this.forward(incoming, reply));

  constructor(private readonly target: URL) {
    this.server.on('connection', (socket) =>
      this.sockets.add(socket.on('close', () => this.sockets.delete(socket))),
    );
    this.server.on('upgrade', ({ url, headers }, socket) => {
      const upstream = connect(Number(target.port), target.hostname);
      const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
      upstream.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
      pipeline(socket, upstream, socket, () => upstream.destroy());
      upstream.on('data', (bytes) => this.overhear(String(bytes)));
    });
  }

  async open(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  failNext(route: string, ...faults: LinkFault[]): void {
    this.faults.set(route, faults);
  }

  count(route: string): number {
    return this.requests.filter((made) => made === route).length;
  }

  /** Drops the socket and every request under way. */
  cut(): void {
    this.sockets.forEach((socket) => socket.destroy());
  }

  close(): void {
    this.server.close();
    this.cut();
  }

  private forward(incoming: IncomingMessage, reply: ServerResponse): void {
    const { method, url = '/', headers } = incoming;
    const route = `${method} ${url.split('?')[0]}`;
    const fault = this.faults.get(route)?.shift() ?? this.chooseFault();
    this.requests.push(route);
    if (typeof fault === 'number') {
      const error = { code: fault === 500 ? 'internal' : 'unavailable', message: 'Simulated' };
      incoming.resume();
      reply.writeHead(fault, { 'content-type': 'application/json' }).end(JSON.stringify({ error }));
      return;
    }
    if (this.expiredTokens.has(headers.authorization?.split(' ')[1] ?? ''))
      headers.authorization = 'Bearer expired';
    // A compressed reply could not be overheard.
    delete headers['accept-encoding'];
    const { hostname, port } = this.target;
    const outgoing = request({ hostname, port, path: url, method, headers, agent: false }, (answer) => {
      if (fault === 'lose_reply') return void reply.destroy(void answer.resume());
      const passOn = (): void => {
        if (reply.destroyed) return void answer.destroy();
        pipeline(answer, reply.writeHead(answer.statusCode ?? 502, answer.headers), () => undefined);
        answer.on('data', (bytes) => this.overhear(String(bytes)));
      };
      if (fault) setTimeout(passOn, LATE_MS);
      else passOn();
    });
    incoming.pipe(outgoing.on('error', () => reply.destroy()));
    // The server must see an upload break off, or it would wait for the rest.
    incoming.on('error', () => outgoing.destroy());
  }
}
