import { isDeepStrictEqual } from 'node:util';
import type { SyncPage } from '@staff-messaging/contract/contact-sync';
import type { InboxItem } from '@staff-messaging/contract/conversations';
import type { Message } from '@staff-messaging/contract/messages';
import type { Membership } from '@staff-messaging/contract/workspaces';
import { rowFromEntry } from '../../src/lib/contacts/book-entry';
import { newestFirst } from '../../src/state/inbox-list';
import { conversationKey, threadKey } from '../../src/state/queries';
import { everyPage } from './company';
import type { Ledger } from './ledger';
import { untilRight } from './patience';
import { TABS, type Screens } from './screens';
import type { StaffPhone } from './staff-phone';
import type { Stage } from './stage';

/** Names the first row that differs, and only the fields that do. */
function differences(what: string, held: object[] | null | undefined, fresh: object[]): string[] {
  if (held?.length !== fresh.length) return [`stale: ${what} has ${held?.length} rows, not ${fresh.length}`];
  const index = fresh.findIndex((row, at) => !isDeepStrictEqual(row, held[at]));
  if (index < 0) return [];
  const apart = (one: object, other: object): string =>
    JSON.stringify(
      Object.entries(one).filter(([key, value]) => !isDeepStrictEqual(value, other[key as never])),
    );
  const [ours, theirs] = [held[index]!, fresh[index]!];
  return [`stale: ${what}, row ${index + 1}, has ${apart(ours, theirs)}, not ${apart(theirs, ours)}`];
}

const withoutMatch = ({ match: _match, ...row }: InboxItem): object => row;
const withoutRev = ({ rev: _rev, ...membership }: Membership): object => membership;
const byId = (one: unknown[], other: unknown[]): number => String(one[0]).localeCompare(String(other[0]));

async function checkLists({ person: { api } }: StaffPhone, screens: Screens): Promise<string[]> {
  const { workspaceId, session } = screens.workspace;
  const wrongs: string[] = [];
  for (const filter of TABS) {
    const rows = await everyPage<InboxItem>(api, '/conversations', { ...filter, workspaceId });
    const { items, more } = screens.list(filter) ?? {};
    const loaded = rows.filter((row) => !more || newestFirst(row, more.after) <= 0);
    const what = `the inbox (${Object.values(filter).join(', ')})`;
    wrongs.push(...differences(what, items?.map(withoutMatch), loaded.map(withoutMatch)));
  }
  const memberships = await everyPage<Membership>(api, '/memberships');
  const counts = session.workspaces.store.getState().memberships?.map(withoutRev);
  const { rows } = await api.get<SyncPage>('/contacts/sync', { workspaceId });
  const book = screens.book.store.getState().entries.map(rowFromEntry);
  return [
    ...wrongs,
    ...differences('the workspaces and their counts', counts, memberships.map(withoutRev)),
    ...differences('the contact book', book.sort(byId), rows.sort(byId)),
  ];
}

async function checkOpenThread({ person: { api } }: StaffPhone, screens: Screens): Promise<string[]> {
  const { openId, workspace } = screens;
  if (!openId) return [];
  const row = workspace.queryClient.getQueryData<InboxItem | null>(conversationKey(openId));
  const reply = await api.send('GET', `/conversations/${openId}`);
  const fresh = (await reply.json()) as InboxItem;
  if (reply.status === 404) return row === null ? [] : [`stale: ${openId} is not shown as gone`];
  const thread = (await everyPage<Message>(api, `/conversations/${openId}/messages`)).reverse();
  const held = workspace.queryClient.getQueryData<Message[]>(threadKey(openId));
  const loaded = thread.filter(({ seq }) => seq >= (held?.[0]?.seq ?? 1));
  return [
    ...differences(`the header of ${fresh.address}`, row && [row], [fresh]),
    ...differences(`the thread of ${fresh.address}`, held, loaded),
  ];
}

/** Nothing that was taken away is left of this workspace, in memory or on disk. */
function checkForgotten({ person, phone }: StaffPhone, { workspace }: Screens, ledger: Ledger): string[] {
  const stored = [...phone.hardware.values].filter(([key]) => key.includes(workspace.workspaceId));
  const held = JSON.stringify([stored, workspace.queryClient.getQueriesData({})]);
  return ledger.noLongerTheirs(person, held).map((telltale) => `kept: ${telltale}, which was taken away`);
}

export function checkOutbox({ name, phone }: StaffPhone, ledger: Ledger): string[] {
  const waiting = phone.session.outbox.store.getState();
  const stored = [...phone.hardware.values.keys()].filter((key) => /\/(outbox|draft)\//.test(key));
  return [
    ...waiting.map(({ clientId }) => `stuck: ${ledger.byId.get(clientId)?.mark} in the outbox of ${name}`),
    ...stored.map((key) => `stuck: ${key} on ${name}`),
  ];
}

/** First what is on screen, untouched. Then the person opens each thread that the phone holds, in each workspace. */
export async function checkPhone(staff: StaffPhone, { ledger, options }: Stage): Promise<string[]> {
  const wrongs: string[] = [];
  async function look(check: (screens: Screens) => Promise<string[]>): Promise<void> {
    if (wrongs.length > 0) return;
    const { patience } = options;
    wrongs.push(
      ...(await untilRight(patience, async () => (staff.screens ? check(staff.screens) : ['blank']))),
    );
  }
  const first = staff.screens?.workspace.workspaceId;
  const others = [...staff.person.roles.keys()].filter((id) => id !== first);
  for (const workspaceId of [null, ...others]) {
    if (workspaceId) staff.phone.session.workspaces.choose(workspaceId);
    await look(async (screens) => [
      ...(await checkLists(staff, screens)),
      ...(await checkOpenThread(staff, screens)),
      ...checkForgotten(staff, screens, ledger),
    ]);
    const threads = staff.screens?.workspace.queryClient.getQueriesData({ queryKey: ['thread'] }) ?? [];
    for (const [[, id]] of threads) {
      staff.screens?.open(String(id));
      await look((screens) => checkOpenThread(staff, screens));
    }
    ledger.count('threads on phones compared with a fresh fetch', threads.length);
  }
  return wrongs.map((wrong) => `${wrong}, on ${staff.name}`);
}
