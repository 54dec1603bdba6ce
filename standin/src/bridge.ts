import { setTimeout as sleep } from 'node:timers/promises';
import type { Dispatcher } from 'undici';
import { wellBehaved, type Behaviour, type Fault } from './behaviour';
import { Journal } from './journal';
import type { HookReply, SignedLink, Signing } from './signed-link';

/** What a channel's bridge and a number's share: the signed line to the server, and ways to misbehave. */
export abstract class Bridge<Hook> {
  /** The webhooks that the server acknowledged. */
  readonly hooks = new Journal<Hook>('webhook');
  behaviour: Behaviour = wellBehaved;
  link: SignedLink | undefined;
  private readonly comingFaults: Fault[] = [];

  constructor(
    /** The `bridgeUrl` to create the channel or number with. */
    readonly url: string,
    protected readonly dispatcher: Dispatcher,
  ) {}

  behave(change: Partial<Behaviour>): void {
    this.behaviour = { ...this.behaviour, ...change };
  }

  /** The next outbound attempts meet these faults, one each. */
  failNext(...faults: Fault[]): void {
    this.comingFaults.push(...faults);
  }

  /** Posts anything, once, and returns the server's answer whatever it is. */
  async post(hook: unknown, signing?: Signing): Promise<HookReply> {
    if (!this.link) throw new Error('This bridge has not joined a server');
    return this.link.post(hook, signing);
  }

  async pause(): Promise<void> {
    if (this.behaviour.delayMs > 0) await sleep(this.behaviour.delayMs, undefined, { ref: false });
  }

  protected nextFault(): Fault | null {
    return this.comingFaults.shift() ?? this.behaviour.fault;
  }

  protected async notify(hook: Hook): Promise<void> {
    const copies = Array.from({ length: this.behaviour.webhookCopies }, () => this.post(hook));
    const refusal = (await Promise.all(copies)).find(({ status }) => status >= 300);
    if (refusal) throw new Error(`The server refused the webhook with ${refusal.status}: ${refusal.body}`);
    this.hooks.add(hook);
  }
}
