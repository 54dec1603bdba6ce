import type { Conversation } from '@staff-messaging/contract/conversations';
import type { Arrival } from '@staff-messaging/standin';
import { wavTone, type AdminClient } from '@staff-messaging/testbed';
import { setTimeout as pause } from 'node:timers/promises';
import type { Dice } from '../../../bench/src/data/dice';
import { takingTurns } from '../../src/lib/in-turn';
import { everyPage, type Company, type Customer, type Office, type Person } from './company';
import type { Ledger } from './ledger';
import type { Errands } from './patience';

const LATE_WEBHOOK_MS = 300;
/** What a bridge reports of one message, in the order that it does. */
const REPORTS = [
  ['delivered'],
  ['delivered'],
  ['read'],
  ['delivered', 'read'],
  ['read', 'delivered'],
  ['failed', 'delivered'],
  ['read', 'failed'],
] as const;

/** The customers, as their bridge speaks for them: late, out of order, and again until it is answered. */
export class Customers {
  constructor(
    offices: Office[],
    private readonly ledger: Ledger,
    private readonly errands: Errands,
    private readonly dice: Dice,
  ) {
    for (const office of offices)
      office.bridge.arrivals.listen((arrival) => errands.start(this.report(office, arrival)));
  }

  async write(customer: Customer, voiceSeconds: number | null, late: boolean): Promise<void> {
    const entry = this.ledger.write(customer, null, voiceSeconds);
    const media =
      voiceSeconds && ({ kind: 'voice', mime: 'audio/wav', bytes: wavTone(voiceSeconds) } as const);
    const content = { id: entry.mark, sentAt: new Date(), ...(media ? { media } : { text: entry.mark }) };
    this.ledger.byId.set(entry.mark, entry);
    if (late) await pause(LATE_WEBHOOK_MS);
    await this.errands.insist(() => customer.office.bridge.write(customer.address, content));
    entry.acknowledgedAt = this.ledger.tick();
  }

  private async report({ bridge }: Office, { externalId }: Arrival): Promise<void> {
    const statuses: readonly ('delivered' | 'read' | 'failed')[] = this.dice.pick(REPORTS);
    this.ledger.statuses.set(externalId, statuses.includes('read') ? 'read' : 'delivered');
    for (const status of statuses) await this.errands.insist(() => bridge.report(externalId, status));
  }
}

/** Support and the administrator, who change what partners may see: one change at a time, so the ledger is exact. */
export class Supervisors {
  private readonly inTurn = takingTurns();
  private readonly assignments = new Map<Customer, { assignee: Person | null; toTeam: boolean }>();
  /** Each is a person's id and then a workspace's. */
  private readonly inTeam = new Set<string>();

  constructor(
    private readonly company: Company,
    private readonly admin: AdminClient,
    private readonly ledger: Ledger,
    private readonly errands: Errands,
  ) {}

  /** A team's conversation always has an assignee here: a partner's reply would otherwise take it unannounced. */
  reassign(customer: Customer, assignee: Person | null, withTeam: boolean): Promise<void> {
    const { api } = this.company.support;
    const { id: workspaceId, teamId } = customer.office;
    const toTeam = withTeam && assignee !== null;
    return this.changeSight(
      () => this.assignments.set(customer, { assignee, toTeam }),
      async () => {
        const rows = await everyPage<Conversation>(api, '/conversations', { workspaceId });
        const { id } = rows.find(({ address }) => address === customer.address)!;
        await api.patch(`/conversations/${id}`, {
          assigneeId: assignee?.id ?? null,
          teamId: toTeam ? teamId : null,
        });
      },
    );
  }

  moveInOrOutOfTeam({ id: userId }: Person, { id: workspaceId, teamId }: Office): Promise<void> {
    const key = userId + workspaceId;
    return this.changeSight(
      () => this.inTeam.delete(key) || this.inTeam.add(key),
      () => {
        const teamIds = this.inTeam.has(key) ? [teamId] : [];
        return this.admin.setMembership({ userId, workspaceId, role: 'partner', teamIds });
      },
    );
  }

  private changeSight(note: () => unknown, ask: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      note();
      const sights = [...this.assignments].flatMap(([customer, { assignee, toTeam }]) =>
        this.company.people.map((person) => {
          const sees = person === assignee || (toTeam && this.inTeam.has(person.id + customer.office.id));
          return { person, customer, sees };
        }),
      );
      for (const { person, customer, sees } of sights) if (sees) this.ledger.grant(person, customer);
      await this.errands.insist(ask);
      for (const { person, customer, sees } of sights) if (!sees) this.ledger.revoke(person, customer);
    });
  }
}
