import { randomUUID } from 'node:crypto';
import type { CallCommand, NumberHook } from '@staff-messaging/contract/bridge';
import type { Fault } from './behaviour';
import { Bridge } from './bridge';
import { Journal } from './journal';
import { SignedLink } from './signed-link';

export interface NumberKeys {
  serverUrl: string;
  numberId: string;
  secret: string;
}

/** The bridge of one virtual number, and the telephone network behind it. */
export class Carrier extends Bridge<NumberHook> {
  /** What the server asked for and the carrier did. */
  readonly commands = new Journal<CallCommand>('call command');
  /** Every signed `POST /calls`, whatever came of it. */
  readonly attempts = new Journal<CallCommand>('call command attempt');

  join({ serverUrl, numberId, secret }: NumberKeys): void {
    this.link = new SignedLink(`${serverUrl}/api/hooks/numbers/${numberId}`, secret, this.dispatcher);
  }

  /** Somebody rings the number; `from` is null when withheld. Resolves with the carrier's id for the call. */
  async ring(
    from: string | null,
    { id = randomUUID(), sdp }: { id?: string; sdp?: string } = {},
  ): Promise<string> {
    await this.notify({ type: 'ring', id, from, sdp });
    return id;
  }

  /** Picks up a call that the company dialled. */
  answer(id: string, sdp?: string): Promise<void> {
    return this.notify({ type: 'answer', id, sdp });
  }

  hangUp(id: string, reason?: string): Promise<void> {
    return this.notify({ type: 'hangup', id, reason });
  }

  /** The first command of this type, for one call if `id` is given, whether it has come already or not. */
  async heard<Type extends CallCommand['type']>(
    type: Type,
    id?: string,
  ): Promise<Extract<CallCommand, { type: Type }>> {
    const found = await this.commands.waitFor((each) => each.type === type && each.id === (id ?? each.id));
    return found as Extract<CallCommand, { type: Type }>;
  }

  /** Notes an attempt, and returns the fault that it meets. */
  attempt(command: CallCommand): Fault | null {
    this.attempts.add(command);
    return this.nextFault();
  }
}
