import type { InboxFilter, InboxItem } from '@staff-messaging/contract/conversations';
import type { Message } from '@staff-messaging/contract/messages';
import type { Credentials } from '@staff-messaging/testbed';
import { QueryObserver, type QueryKey } from '@tanstack/react-query';
import { setTimeout as pause } from 'node:timers/promises';
import { startEngines, type Engines } from '../src/state/engines';
import type { InboxList } from '../src/state/inbox-list';
import { inboxKey, threadKey } from '../src/state/queries';
import type { UserSession, WorkspaceSession } from '../src/state/sessions';
import type { SignInState } from '../src/state/sign-in';
import { FaultyLink } from './faulty-link';
import { Hardware } from './memory-device';

/** Repeats a check until it stops throwing. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  const deadline = Date.now() + 45_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(15);
    }
  }
}

/** The app's real engines on in-memory hardware, behind a link of their own to a real server. */
export class SimulatedPhone {
  readonly hardware = new Hardware();
  engines!: Engines;

  private constructor(readonly link: FaultyLink) {
    this.hardware.onKill = (): void => this.engines.stop();
  }

  static async open(serverUrl: string): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(new FaultyLink(new URL(serverUrl)));
    await phone.link.open();
    await phone.launch();
    return phone;
  }

  get state(): SignInState {
    return this.engines.signIn.store.getState();
  }

  get session(): UserSession {
    if (this.state.phase !== 'signedIn') throw new Error(`The phone is ${this.state.phase}`);
    return this.state.session;
  }

  get workspace(): WorkspaceSession {
    const { current } = this.session.workspaces.store.getState();
    if (!current) throw new Error('No workspace is open');
    return current;
  }

  /** Resolves once the memberships are known. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await this.engines.signIn.withPassword(email, password);
    await this.session.workspaces.refresh();
  }

  async restart(): Promise<void> {
    this.hardware.kill();
    await this.launch();
  }

  setNetwork(connected: boolean): void {
    this.hardware.network.setState(connected);
  }

  /** Resolves once the open workspace is joined, so that no later event can be missed. */
  joined(): Promise<void> {
    return new Promise((resolve) => {
      this.workspace.onSync(resolve);
      this.session.live.join(this.workspace.workspaceId);
    });
  }

  /** Keeps a list open, as a screen does, and returns a way to read it. */
  watchInbox(filter: InboxFilter = { tab: 'all' }): () => InboxItem[] | undefined {
    const read = this.watch<InboxList>(inboxKey(filter));
    return () => read()?.items;
  }

  watchThread(conversationId: string): () => Message[] | undefined {
    return this.watch(threadKey(conversationId));
  }

  close(): void {
    this.hardware.kill();
    this.link.close();
  }

  private watch<Data>(queryKey: QueryKey): () => Data | undefined {
    const { queryClient, signal } = this.workspace;
    const stop = new QueryObserver(queryClient, { queryKey }).subscribe(() => undefined);
    signal.addEventListener('abort', stop);
    return () => queryClient.getQueryData(queryKey);
  }

  private async launch(): Promise<void> {
    this.engines = startEngines(this.hardware.device(this.link.url));
    await this.engines.signIn.restore();
  }
}
