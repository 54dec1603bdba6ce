import type { Shelf } from './shelf';

const ANSWER_MS = 35_000;
const LONGEST_PAUSE_MS = 15_000;

export type Trouble = 'offline' | 'tooFast' | 'closed';

/** Not `crypto.randomUUID`, which a frame lacks inside a site that is served without TLS. */
export function randomId(): string {
  const hex = Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  );
  return hex.join('').replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export const serverUrl = (path: string): string => new URL(`..${path}`, location.href).href;

/** Ends early when the device says that it is back online. */
function pause(ms: number): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      removeEventListener('online', end);
      resolve();
    };
    addEventListener('online', end);
    setTimeout(end, ms);
  });
}

/** The visitor's way to the server. Every request bears repeating, so each is repeated until it is answered. */
export class Link {
  private key: string | undefined;

  constructor(
    private readonly chatId: string,
    private readonly shelf: Shelf,
    private readonly onTrouble: (trouble: Trouble | null) => void,
  ) {}

  /** Someone who has never written has no key, and costs the server nothing. */
  get isKnown(): boolean {
    return (this.key ??= this.shelf.get('key')) !== undefined;
  }

  introduce(): void {
    if (!this.isKnown) this.shelf.set('key', (this.key = randomId()));
  }

  /** Null when the server will never take it. A read's query is asked for at each try, and told whether it is a repeat. */
  async request<Reply>(path: (repeat: boolean) => string, body?: object): Promise<Reply | null> {
    for (let failures = 0; ; failures++) {
      let waitMs = Math.min(500 * 2 ** failures, LONGEST_PAUSE_MS);
      try {
        const reply = await fetch(serverUrl(`/api/web-chats/${this.chatId}${path(failures > 0)}`), {
          method: body ? 'POST' : 'GET',
          headers: { 'x-visitor-key': this.key ?? '', ...(body && { 'content-type': 'application/json' }) },
          body: JSON.stringify(body),
          signal: AbortSignal.timeout(ANSWER_MS),
        });
        if (reply.status === 429) {
          waitMs = Number(reply.headers.get('retry-after')) * 1000 || LONGEST_PAUSE_MS;
          if (body) this.onTrouble('tooFast');
        } else if (reply.status < 500 && reply.status !== 408) {
          const answer = reply.ok ? ((await reply.json()) as Reply) : null;
          if (reply.status === 404) this.onTrouble('closed');
          else if (failures > 0) this.onTrouble(null);
          return answer;
        } else this.onTrouble('offline');
      } catch {
        this.onTrouble('offline');
      }
      await pause(waitMs);
    }
  }
}
