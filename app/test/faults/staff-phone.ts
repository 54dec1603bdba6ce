import { randomUUID } from 'node:crypto';
import type { Conversation } from '@staff-messaging/contract/conversations';
import { wavTone } from '@staff-messaging/testbed';
import { takingTurns } from '../../src/lib/in-turn';
import { attached } from '../../src/state/attached';
import type { Draft } from '../../src/state/drafts';
import type { Outgoing } from '../../src/state/outbox-item';
import type { UserSession, WorkspaceSession } from '../../src/state/sessions';
import { dataUri } from '../memory-device';
import type { SimulatedPhone } from '../simulated-phone';
import type { Person } from './company';
import type { Entry, Ledger } from './ledger';
import { Screens } from './screens';

const screensOf = attached((workspace: WorkspaceSession) => new Screens(workspace));

/** A person with a phone in their hand. They open the app again whenever it dies. */
export class StaffPhone {
  private inTurn = takingTurns();
  private died = (): void => undefined;
  private death = new Promise<void>((resolve) => (this.died = resolve));
  private dead = false;

  constructor(
    readonly name: string,
    readonly person: Person,
    readonly phone: SimulatedPhone,
    private readonly ledger: Ledger,
  ) {
    phone.link.overhear = (text) => {
      for (const leak of ledger.neverTheirs(person, text)) ledger.findings.add(`leaked: ${leak} to ${name}`);
    };
    phone.hardware.onKill = () => {
      phone.engines.stop();
      phone.link.cut();
      this.dead = true;
      this.died();
    };
  }

  /** Undefined while the app is starting, or wiping a workspace's cache. */
  get screens(): Screens | undefined {
    if (this.dead || this.phone.state.phase !== 'signedIn') return undefined;
    const { current } = this.phone.session.workspaces.store.getState();
    return current && !current.signal.aborted ? screensOf(current) : undefined;
  }

  /** Waits only for the phone's own storage, or for the app to die. */
  use(work: (screens: Screens) => unknown): Promise<void> {
    return this.inTurn(async () => {
      while (this.dead) await this.relaunch();
      const { state } = this.phone;
      if (state.phase !== 'signedIn') return void this.ledger.findings.add(`${this.name} is ${state.phase}`);
      const tidied = async (): Promise<void> => {
        await this.dealWithUnsent(state.session);
        const { screens } = this;
        if (screens) await work(screens);
      };
      await Promise.race([tidied(), this.death]);
    });
  }

  /** As the composer and the recorder do: a draft first, which is then handed to the outbox. */
  async write({ id, workspaceId, address }: Conversation, voiceSeconds: number | null): Promise<void> {
    const { session } = this.phone;
    const entry = this.ledger.write(this.ledger.customerAt(address)!, this.name, voiceSeconds);
    const kind = voiceSeconds ? 'voice' : 'text';
    const file = { path: `voice/${entry.mark}.wav`, mime: 'audio/wav', fileName: 'voice-note.wav' };
    if (voiceSeconds) await session.files.keep(dataUri(wavTone(voiceSeconds)), file.path);
    const files = voiceSeconds ? [file] : [];
    await session.drafts.save({ workspaceId, conversationId: id, kind, files, body: entry.mark });
    entry.acknowledgedAt = this.ledger.tick();
    await this.send(session, session.drafts.get(id, kind)!);
  }

  private send({ outbox }: UserSession, draft: Draft): Promise<void> {
    const { body = '', files = [], kind } = draft;
    const clientId = randomUUID();
    const entry = this.ledger.entries.get(body)!;
    entry.acknowledgedAt ??= this.ledger.tick();
    this.ledger.byId.set(clientId, entry);
    const outgoing: Outgoing =
      kind === 'text'
        ? { type: 'text', body, fromDraft: kind }
        : { type: 'media', media: { kind, files, fromDraft: kind } };
    return outbox.send(draft, outgoing, clientId);
  }

  /** Sends the drafts that a kill left behind, taps Retry, and deletes what can no longer be sent. */
  private async dealWithUnsent(session: UserSession): Promise<void> {
    const { drafts, outbox } = session;
    for (const draft of Object.values(drafts.store.getState())) {
      this.ledger.count('drafts found after a kill, and sent');
      await this.send(session, draft);
    }
    for (const { clientId, errorCode, workspaceId } of outbox.store.getState()) {
      if (!errorCode) continue;
      const entry: Entry = this.ledger.byId.get(clientId)!;
      entry.failed = true;
      if (errorCode === 'gave_up') {
        this.ledger.count('taps on Retry');
        await outbox.retry(clientId);
        continue;
      }
      if (errorCode === 'not_found' && this.person.roles.get(workspaceId) === 'partner')
        this.ledger.count('replies refused to a partner who had lost the conversation');
      else this.ledger.findings.add(`refused: ${entry.mark} from ${this.name}, with ${errorCode}`);
      entry.discarded = true;
      await outbox.discard(clientId);
    }
  }

  private async relaunch(): Promise<void> {
    const launched = this.phone.restart();
    this.dead = false;
    this.death = new Promise((resolve) => (this.died = resolve));
    await Promise.race([launched, this.death]);
  }
}
