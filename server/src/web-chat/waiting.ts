import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { ApiError } from '../errors';

/** Under the 30 seconds after which proxies begin to give up. It also bounds the cost of a lost signal. */
const HOLD_MS = 25_000;
const MOST_WAITING = { inAll: 2000, onOneNetwork: 100 };
const SIGNAL = 'web-chat:stirred';

interface Waiter {
  address: string;
  network: string;
  woken: AbortController;
}

/** The requests that one process is holding until their visitor's conversation has something new. */
class WaitingVisitors {
  private readonly waiters = new Set<Waiter>();
  private closed = false;

  constructor(private readonly ctx: Context) {
    ctx.live.sockets.on(SIGNAL, (address: string) => this.wakeHere(address));
  }

  /** It listens before it reads, so that nothing can fall between the two. */
  async untilAny<Item>(
    who: Omit<Waiter, 'woken'>,
    gone: AbortSignal,
    read: () => Promise<Item[]>,
  ): Promise<Item[]> {
    const waiter = { ...who, woken: new AbortController() };
    this.waiters.add(waiter);
    try {
      const found = await read();
      if (found.length > 0 || this.closed) return found;
      this.demandRoom(who.network);
      const signal = AbortSignal.any([waiter.woken.signal, gone]);
      await sleep(HOLD_MS, undefined, { signal }).catch(() => undefined);
      return gone.aborted || this.closed ? [] : await read();
    } finally {
      this.waiters.delete(waiter);
    }
  }

  wake(address: string): void {
    this.wakeHere(address);
    if (this.ctx.settings.DATABASE_URL) this.ctx.live.serverSideEmit(SIGNAL, address);
  }

  close(): void {
    this.closed = true;
    for (const { woken } of this.waiters) woken.abort();
  }

  private wakeHere(address: string): void {
    for (const waiter of this.waiters) if (waiter.address === address) waiter.woken.abort();
  }

  private demandRoom(network: string): void {
    const neighbours = [...this.waiters].filter((waiter) => waiter.network === network);
    if (this.waiters.size <= MOST_WAITING.inAll && neighbours.length <= MOST_WAITING.onOneNetwork) return;
    throw new ApiError('rate_limited', 'Too many visitors are waiting.', { retryAfterSec: 10 });
  }
}

const ofServers = new WeakMap<Context, WaitingVisitors>();

export function waitingVisitors(ctx: Context): WaitingVisitors {
  const waiting = ofServers.get(ctx) ?? new WaitingVisitors(ctx);
  ofServers.set(ctx, waiting);
  return waiting;
}
