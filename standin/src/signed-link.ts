import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { Webhook } from 'standardwebhooks';
import { request, type Dispatcher } from 'undici';

export interface HookReply {
  status: number;
  body: string;
}

/** Ways to sign a webhook wrongly. */
export interface Signing {
  secret?: string;
  signedAt?: Date;
}

/** The signed line between one bridge and the server: webhooks go out over it, and requests are checked by it. */
export class SignedLink {
  constructor(
    private readonly hookUrl: string,
    private readonly secret: string,
    private readonly dispatcher: Dispatcher,
  ) {}

  headersFor(
    body: string,
    { secret = this.secret, signedAt = new Date() }: Signing = {},
  ): Record<string, string> {
    const id = `hook_${randomUUID()}`;
    return {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, signedAt, body),
    };
  }

  /** A string is sent as it is; anything else as JSON. */
  async post(hook: unknown, signing?: Signing): Promise<HookReply> {
    const body = typeof hook === 'string' ? hook : JSON.stringify(hook);
    const headers = this.headersFor(body, signing);
    const reply = await request(this.hookUrl, { method: 'POST', dispatcher: this.dispatcher, body, headers });
    return { status: reply.statusCode, body: await reply.body.text() };
  }

  isFromServer(body: string, headers: IncomingHttpHeaders): boolean {
    try {
      new Webhook(this.secret).verify(body, headers as Record<string, string>, { jsonParse: false });
      return true;
    } catch {
      return false;
    }
  }
}
