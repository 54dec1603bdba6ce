import type { ChannelKind } from '@staff-messaging/contract/channels';
import type {
  Account,
  JoinedChannel,
  JoinedNumber,
  Member,
  StaffClient,
  Testbed,
} from '@staff-messaging/testbed';
import type { CompanyPlan, StaffName } from './cast';

/** A workspace of the demo's, with its parts by the names that its plan gave them. */
export interface Company {
  id: string;
  name: string;
  /** A member of support staff, who may do everything. */
  support: StaffClient;
  members: Map<StaffName, Member>;
  channels: Map<ChannelKind, JoinedChannel>;
  virtualNumbers: Map<StaffName, JoinedNumber>;
  personalNumberIds: Map<StaffName, string>;
  teamIds: Map<string, string>;
  labelIds: Map<string, string>;
}

const quickReplies = {
  thanks: 'Thanks for getting in touch. Anything else I can do?',
  checking: 'Thanks for waiting. I’m checking that for you now.',
};

export function named<Key, Value>(parts: Map<Key, Value>, name: Key): Value {
  const part = parts.get(name);
  if (part === undefined) throw new Error(`The demo has nothing called ${String(name)}`);
  return part;
}

export async function foundCompany(
  bed: Testbed,
  plan: CompanyPlan,
  accounts: Map<StaffName, Account>,
): Promise<Company> {
  const { name, timezone, country } = plan;
  const { id: workspaceId } = await bed.admin.createWorkspace({ name, timezone, country });

  const teamIds = new Map<string, string>();
  for (const team of plan.teams)
    teamIds.set(team, (await bed.admin.createTeam({ workspaceId, name: team })).id);

  const members = new Map<StaffName, Member>();
  for (const { who, role, teams } of plan.members) {
    const inTeams = teams.map((team) => named(teamIds, team));
    members.set(who, await bed.addMember(workspaceId, named(accounts, who), role, inTeams));
  }
  const support = [...members.values()].find(({ role }) => role === 'support')?.api;
  if (!support) throw new Error(`${name} needs a member of support staff`);

  const channels = new Map<ChannelKind, JoinedChannel>();
  for (const [type, displayName] of Object.entries(plan.channels) as [ChannelKind, string][]) {
    channels.set(type, await bed.addChannel(workspaceId, type, displayName));
  }
  const channelId = named(channels, 'external_chat').id;
  for (const [title, body] of Object.entries(plan.templates)) {
    await bed.admin.createTemplate({ channelId, name: title, language: 'en', body });
  }

  const labelIds = new Map<string, string>();
  for (const [label, color] of Object.entries(plan.labels)) {
    labelIds.set(label, (await support.createLabel({ name: label, color })).id);
  }

  for (const [shortcut, text] of Object.entries(quickReplies)) {
    await support.post('/quick-replies', { workspaceId, shortcut, text, shared: true });
  }

  const virtualNumbers = new Map<StaffName, JoinedNumber>();
  const personalNumberIds = new Map<StaffName, string>();
  for (const { e164, kind, who } of plan.numbers) {
    const userId = named(members, who).id;
    if (kind === 'virtual') virtualNumbers.set(who, await bed.addVirtualNumber(workspaceId, userId, e164));
    else personalNumberIds.set(who, (await bed.addPersonalNumber(workspaceId, userId, e164)).id);
  }
  return {
    id: workspaceId,
    name,
    support,
    members,
    channels,
    virtualNumbers,
    personalNumberIds,
    teamIds,
    labelIds,
  };
}
