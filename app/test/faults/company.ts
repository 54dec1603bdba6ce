import type { SignedIn, TokenPair } from '@staff-messaging/contract/auth';
import type { Page } from '@staff-messaging/contract/common';
import { limits } from '@staff-messaging/contract/limits';
import type { Role } from '@staff-messaging/contract/roles';
import { ApiClient, type Account, type Testbed, type TestWorkspace } from '@staff-messaging/testbed';
import { takingTurns } from '../../src/lib/in-turn';

/** So short that every phone's token really expires, again and again. */
export const TOKEN_SECONDS = 10;

/** Invented people, and their role in each of the two workspaces. */
const CAST: Record<string, (Role | null)[]> = {
  Omar: ['support', 'support'],
  Maya: ['agent', 'agent'],
  Noor: ['agent', null],
  Priya: ['partner', 'partner'],
  Tomas: [null, 'partner'],
};

export interface Person extends Account {
  /** By workspace id. */
  roles: Map<string, Role>;
  /** A sign-in apart from their phones, on a line that nothing breaks: where fresh fetches come from. */
  api: ApiClient;
}

export interface Office extends TestWorkspace {
  teamId: string;
}

export interface Customer {
  address: string;
  office: Office;
}

export interface Company {
  offices: Office[];
  people: Person[];
  support: Person;
  customers: Customer[];
}

async function signedInClient(serverUrl: string, { email, password }: Account): Promise<ApiClient> {
  const anonymous = new ApiClient(serverUrl);
  const inTurn = takingTurns();
  let renewedAt = Date.now();
  let tokens: TokenPair = await anonymous.post<SignedIn>('/auth/login', { email, password });
  return new ApiClient(serverUrl, () =>
    inTurn(async () => {
      const now = Date.now();
      if (now - renewedAt < (TOKEN_SECONDS * 1000) / 2) return tokens.accessToken;
      tokens = await anonymous.post('/auth/refresh', { refreshToken: tokens.refreshToken });
      renewedAt = now;
      return tokens.accessToken;
    }),
  );
}

export async function foundCompany(bed: Testbed, customersEach: number): Promise<Company> {
  const offices: Office[] = [];
  for (const name of ['Harbour', 'Kestrel']) {
    const workspace = await bed.createWorkspace({ name });
    const team = await bed.admin.createTeam({ workspaceId: workspace.id, name: 'Partners' });
    offices.push({ ...workspace, teamId: team.id });
  }
  const people: Person[] = [];
  for (const [name, held] of Object.entries(CAST)) {
    const account = await bed.createAccount(name);
    const roles = new Map(offices.flatMap(({ id }, index) => (held[index] ? [[id, held[index]]] : [])));
    for (const [workspaceId, role] of roles) await bed.addMember(workspaceId, account, role);
    people.push({ ...account, roles, api: await signedInClient(bed.server.url, account) });
  }
  const customers = offices.flatMap((office, index) =>
    Array.from({ length: customersEach }, (_, n) => ({
      address: `+447700900${100 * (index + 1) + n}`,
      office,
    })),
  );
  return { offices, people, support: people[0]!, customers };
}

export async function everyPage<Item>(api: ApiClient, path: string, query = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get<Page<Item>>(path, { ...query, limit: limits.pageItems, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
