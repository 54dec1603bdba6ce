import type { MessageStatus } from '@staff-messaging/contract/message-status';
import type { Customer, Person } from './company';

/** One message, as the person who wrote it knows it. Times are the ledger's own ticks. */
export interface Entry {
  /** Its text, or the name of its recording. No other message has it. */
  mark: string;
  customer: Customer;
  /** The phone that wrote it, or null for the customer. */
  phone: string | null;
  voiceSeconds: number | null;
  writtenAt: number;
  /** When the phone said that it had stored it, or the server answered the webhook. */
  acknowledgedAt: number | null;
  /** Shown as failed: later messages may pass it. */
  failed: boolean;
  /** Refused, and then deleted by its author. */
  discarded: boolean;
}

/** A message's mark, or a customer's address. */
const TELLTALE = /<m\d+>|\+447700900\d{3}/g;

/** What the run did and was promised, kept apart from the product so that the product can be judged by it. */
export class Ledger {
  readonly entries = new Map<string, Entry>();
  /** By each `clientId` that a phone gave it, or by the bridge's id of a customer's. */
  readonly byId = new Map<string, Entry>();
  /** By external id: the furthest status that the bridge has reported. */
  readonly statuses = new Map<string, MessageStatus>();
  readonly counts = new Map<string, number>();
  /** Wrongs that no later event can put right. */
  readonly findings = new Set<string>();
  /** By partner and address: the tick at which they lost sight of it, or infinity while they have it. */
  private readonly sight = new Map<string, number>();
  private ticks = 0;

  constructor(private readonly customers: Customer[]) {}

  tick(): number {
    return (this.ticks += 1);
  }

  count(what: string, times = 1): void {
    this.counts.set(what, (this.counts.get(what) ?? 0) + times);
  }

  write(customer: Customer, phone: string | null, voiceSeconds: number | null): Entry {
    const mark = `<m${this.entries.size + 1}>`;
    const fresh = { writtenAt: this.tick(), acknowledgedAt: null, failed: false, discarded: false };
    const entry = { ...fresh, mark, customer, phone, voiceSeconds };
    this.entries.set(mark, entry);
    this.count(`${voiceSeconds ? 'voice notes' : 'texts'} from ${phone ? 'staff' : 'customers'}`);
    return entry;
  }

  customerAt(address: string): Customer | undefined {
    return this.customers.find((customer) => customer.address === address);
  }

  /** Call it before asking the server. */
  grant(partner: Person, { address }: Customer): void {
    this.sight.set(partner.id + address, Infinity);
  }

  /** Call it once the server has agreed. */
  revoke(partner: Person, { address }: Customer): void {
    if (this.sight.get(partner.id + address) === Infinity) this.sight.set(partner.id + address, this.tick());
  }

  /** What `text` tells of that the person had no right to at any time since it was written. */
  neverTheirs(person: Person, text: string): string[] {
    return this.outOfSight(person, text, (entry) => entry?.writtenAt ?? 0);
  }

  /** What `text` tells of that the person has no right to now. */
  noLongerTheirs(person: Person, text: string): string[] {
    return this.outOfSight(person, text, () => Infinity);
  }

  private outOfSight(person: Person, text: string, since: (entry: Entry | undefined) => number): string[] {
    return [...new Set(text.match(TELLTALE))].filter((telltale) => {
      const entry = this.entries.get(telltale);
      const customer = entry?.customer ?? this.customerAt(telltale);
      const role = customer && person.roles.get(customer.office.id);
      if (!role) return true;
      return role === 'partner' && (this.sight.get(person.id + customer.address) ?? -1) < since(entry);
    });
  }
}
