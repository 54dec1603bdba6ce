import type { CallCommand } from '@staff-messaging/contract/bridge';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Behaviour } from '../behaviour';
import type { Carrier } from '../carrier';
import type { ShownCall, ShownNumber } from './view';

const SHOWN_CALLS = 30;

const sdp = z.string().optional();
const ringing = z.object({ id: z.string(), numberId: z.string(), from: z.string().min(1).nullable(), sdp });
const answering = z.object({ id: z.string(), sdp });
const hangingUp = z.object({ id: z.string(), reason: z.string().optional() });

function found<Value>(value: Value | undefined, noun: string): Value {
  if (value === undefined) throw Object.assign(new Error(`There is no such ${noun}`), { statusCode: 404 });
  return value;
}

/** The calls of the page's telephone, as the customer has them. They are not kept over a restart. */
export class Switchboard {
  private readonly lines = new Map<string, { shown: ShownNumber; carrier: Carrier }>();
  private readonly calls = new Map<string, ShownCall>();

  constructor(private readonly onChange: () => void) {}

  get view(): { numbers: ShownNumber[]; calls: ShownCall[] } {
    return {
      numbers: Array.from(this.lines.values(), ({ shown }) => shown),
      calls: [...this.calls.values()].slice(-SHOWN_CALLS).reverse(),
    };
  }

  add({ id, e164, label }: ShownNumber, carrier: Carrier): void {
    this.lines.set(id, { shown: { id, e164, label }, carrier });
    carrier.commands.listen((command) => this.obey(id, command));
    this.onChange();
  }

  behave(behaviour: Behaviour): void {
    for (const { carrier } of this.lines.values()) carrier.behave(behaviour);
  }

  serve(http: FastifyInstance): void {
    http.post('/site/ring', async (request) => {
      const { id, numberId, from, sdp: offer } = ringing.parse(request.body);
      const carrier = this.carrierOf(numberId);
      // Noted first, since the company can reply before it has acknowledged the ring.
      this.open({ id, numberId, caller: 'customer', customerNumber: from });
      await carrier.ring(from, { id, sdp: offer }).catch((error: unknown) => {
        this.change(id, { state: 'over', reason: 'failed' });
        throw error;
      });
    });
    http.post('/site/answer', async (request) => {
      const { id, sdp: answer } = answering.parse(request.body);
      await this.carrierOf(found(this.calls.get(id), 'call').numberId).answer(id, answer);
      this.change(id, { state: 'active' });
    });
    http.post('/site/hangup', async (request) => {
      const { id, reason } = hangingUp.parse(request.body);
      this.change(id, { state: 'over', reason });
      await this.carrierOf(found(this.calls.get(id), 'call').numberId).hangUp(id, reason);
    });
  }

  private carrierOf(numberId: string): Carrier {
    return found(this.lines.get(numberId), 'number').carrier;
  }

  private obey(numberId: string, command: CallCommand): void {
    const { id } = command;
    switch (command.type) {
      case 'dial':
        return this.open({ id, numberId, caller: 'company', customerNumber: command.to, sdp: command.sdp });
      case 'answer':
        return this.change(id, { state: 'active', sdp: command.sdp });
      case 'digits':
        return this.change(id, { digits: (this.calls.get(id)?.digits ?? '') + command.digits });
      case 'hangup':
        return this.change(id, { state: 'over', reason: command.reason });
    }
  }

  private open(call: Omit<ShownCall, 'state' | 'digits'>): void {
    this.calls.set(call.id, { ...call, state: 'ringing', digits: '' });
    this.onChange();
  }

  private change(id: string, change: Partial<ShownCall>): void {
    const call = this.calls.get(id);
    if (!call || call.state === 'over') return;
    this.calls.set(id, { ...call, ...change, ...(change.state === 'over' && { sdp: null }) });
    this.onChange();
  }
}
