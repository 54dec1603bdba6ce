import { randomUUID } from 'node:crypto';
import type { ChannelKind, ChannelRow } from '@staff-messaging/contract/channels';
import type { Role } from '@staff-messaging/contract/roles';
import type { PhoneNumber, Workspace } from '@staff-messaging/contract/workspaces';
import { startStandin, type Carrier, type ChatBridge, type Standin } from '@staff-messaging/standin';
import { AdminClient, type WorkspaceFields } from './admin-client';
import { startServer, type ServerProcess, type ServerSettings } from './server-process';
import { StaffClient, type Credentials } from './staff-client';

export interface Account extends Credentials {
  id: string;
  displayName: string;
}

export interface Member extends Account {
  role: Role;
  api: StaffClient;
}

export interface JoinedChannel extends ChannelRow {
  secret: string;
  bridge: ChatBridge;
}

export interface JoinedNumber extends PhoneNumber {
  secret: string;
  carrier: Carrier;
}

export interface TestWorkspace<Name extends string = never> extends Workspace {
  /** An external chat channel. */
  channel: JoinedChannel;
  bridge: ChatBridge;
  members: Record<Name, Member>;
}

export interface WorkspacePlan<Name extends string> extends Partial<WorkspaceFields> {
  /** `{ maya: 'agent' }` makes an agent called Maya. */
  members?: Record<Name, Role>;
}

/** The real server and the stand-in, with the administrator's hand on both. */
export class Testbed {
  readonly admin: AdminClient;
  private numbersMade = 0;

  constructor(
    readonly server: ServerProcess,
    readonly standin: Standin,
  ) {
    this.admin = new AdminClient(server.url, server.adminToken);
  }

  async createWorkspace<Name extends string = never>({
    members: roles,
    ...fields
  }: WorkspacePlan<Name> = {}): Promise<TestWorkspace<Name>> {
    const defaults = { name: 'Harbour Homeware', timezone: 'Europe/London', country: 'GB' };
    const workspace = await this.admin.createWorkspace({ ...defaults, ...fields });
    const channel = await this.addChannel(workspace.id);
    const members = await Promise.all(
      Object.entries<Role>(roles ?? {}).map(async ([name, role]) => {
        const account = await this.createAccount(name.charAt(0).toUpperCase() + name.slice(1));
        return [name, await this.addMember(workspace.id, account, role)] as const;
      }),
    );
    return {
      ...workspace,
      channel,
      bridge: channel.bridge,
      members: Object.fromEntries(members) as Record<Name, Member>,
    };
  }

  /** An account that belongs to no workspace yet. */
  async createAccount(displayName: string, chosen: Partial<Credentials> = {}): Promise<Account> {
    const fields = { displayName, email: `${randomUUID()}@example.com`, password: randomUUID(), ...chosen };
    return { ...fields, id: (await this.admin.createUser(fields)).id };
  }

  async addMember(
    workspaceId: string,
    account: Account,
    role: Role,
    teamIds: string[] = [],
  ): Promise<Member> {
    await this.admin.setMembership({ workspaceId, userId: account.id, role, teamIds });
    return { ...account, role, api: new StaffClient(this.server.url, account, workspaceId) };
  }

  async addChannel(
    workspaceId: string,
    type: ChannelKind = 'external_chat',
    displayName = 'Customer chat',
  ): Promise<JoinedChannel> {
    // The bridge's key doubles as the channel's external id, so a stored channel can find its bridge again.
    const externalId = randomUUID();
    const bridge = this.standin.addBridge(externalId);
    const channel = await this.admin.createChannel({
      workspaceId,
      type,
      displayName,
      externalId,
      bridgeUrl: bridge.url,
    });
    bridge.join({ serverUrl: this.server.url, channelId: channel.id, secret: channel.secret });
    return { ...channel, bridge };
  }

  async addVirtualNumber(
    workspaceId: string,
    assignedUserId: string | null,
    e164 = this.nextNumber('+442079460'),
  ): Promise<JoinedNumber> {
    const carrier = this.standin.addCarrier();
    const fields = { workspaceId, assignedUserId, e164, bridgeUrl: carrier.url };
    const { secret = '', ...number } = await this.admin.createNumber({ ...fields, kind: 'virtual' });
    carrier.join({ serverUrl: this.server.url, numberId: number.id, secret });
    return { ...number, secret, carrier };
  }

  addPersonalNumber(
    workspaceId: string,
    assignedUserId: string,
    e164 = this.nextNumber('+447700900'),
  ): Promise<PhoneNumber> {
    return this.admin.createNumber({ workspaceId, assignedUserId, e164, kind: 'personal' });
  }

  /** From the top of a range that is kept for fiction. */
  private nextNumber(range: string): string {
    return range + String(999 - this.numbersMade++);
  }

  async close(): Promise<void> {
    await this.server.close();
    await this.standin.close();
  }
}

/** The server mails to the stand-in's mailbox, and keeps its data in a temporary folder. */
export async function startTestbed(settings: ServerSettings = {}): Promise<Testbed> {
  const standin = await startStandin();
  try {
    const mail = { SMTP_URL: standin.smtpUrl, MAIL_FROM: 'sign-in@example.com' };
    return new Testbed(await startServer({ ...mail, ...settings }), standin);
  } catch (error) {
    await standin.close();
    throw error;
  }
}
