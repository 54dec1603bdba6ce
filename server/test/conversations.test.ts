import { randomUUID } from 'node:crypto';
import type { Page } from '@staff-messaging/contract/common';
import type { SyncPage } from '@staff-messaging/contract/contact-sync';
import type { Conversation, InboxFilter } from '@staff-messaging/contract/conversations';
import { startTestbed, type Member, type Testbed } from '@staff-messaging/testbed';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eventually, listenAt } from './support/people';

const dana = { address: '+447700900123', name: 'Dana Fox' };
const eric = { address: '+447700900456', name: 'Éric Søren' };
const mei = { address: '+447700900789', name: 'Mei Tanaka' };

let bed: Testbed;
beforeAll(async () => {
  bed = await startTestbed({ DATA_DIR: ':memory:' });
});
afterAll(() => bed.close());

const office = () => bed.createWorkspace({ members: { maya: 'agent', omar: 'support', priya: 'partner' } });
const names = async ({ api }: Member, filter: Partial<InboxFilter> = {}) =>
  (await api.inbox(filter)).map(({ contact }) => contact?.name);
const patched = async ({ api }: Member, id: string, change: object) =>
  (await api.send('PATCH', `/conversations/${id}`, change)).status;

async function pages({ api }: Member, query: { limit: number; q?: string }) {
  const found: string[][] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get<Page<Conversation>>('/conversations', {
      workspaceId: api.workspaceId,
      ...query,
      cursor,
    });
    found.push(page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found;
}

test('tabs and filters narrow the inbox, and only reading clears the unread count', async () => {
  const { id: workspaceId, bridge, members } = await office();
  const { maya, omar } = members;
  const sms = await bed.addChannel(workspaceId, 'sms');
  await bridge.write(dana, 'One');
  await bridge.write(eric, 'Two');
  await sms.bridge.write(mei, 'Three');
  const label = await omar.api.createLabel({ name: 'Refund', color: '#f59e0b' });
  const first = await maya.api.conversationWith(dana.address);
  const second = await maya.api.conversationWith(eric.address);
  await maya.api.reply(first.id, 'Hello');
  expect(
    await maya.api.changeConversation(second.id, { status: 'pending', labelIds: [label.id, label.id] }),
  ).toMatchObject({ labelIds: [label.id], rev: second.rev + 1, unreadCount: 1 });

  expect(await names(maya)).toEqual([dana.name, mei.name, eric.name]);
  expect(await names(maya, { tab: 'mine' })).toEqual([dana.name]);
  expect(await names(maya, { tab: 'unassigned' })).toEqual([mei.name, eric.name]);
  expect(await names(maya, { tab: 'labelled' })).toEqual([eric.name]);
  expect(await names(maya, { labelId: label.id })).toEqual([eric.name]);
  expect(await names(maya, { labelId: randomUUID() })).toEqual([]);
  expect(await names(maya, { channelId: sms.id })).toEqual([mei.name]);
  expect(await names(maya, { contactId: first.contactId! })).toEqual([dana.name]);
  expect(await names(maya, { tab: 'unassigned', status: 'open' })).toEqual([mei.name]);

  await maya.api.thread(first.id);
  expect(await maya.api.get(`/conversations/${first.id}`)).toMatchObject({ unreadCount: 1 });
  expect(await maya.api.post(`/conversations/${first.id}/read`)).toMatchObject({ unreadCount: 0 });
});

test('acceptance 9: a partner’s pages and searches hold only their own and their team’s conversations', async () => {
  const { id: workspaceId, bridge, members } = await office();
  const { omar, priya } = members;
  await Promise.all(Array.from({ length: 12 }, (_, n) => bridge.write(`+4477009008${10 + n}`, 'Parcel')));
  const all = (await omar.api.inbox()).map(({ id }) => id);
  expect(await pages(omar, { limit: 4 })).toEqual([all.slice(0, 4), all.slice(4, 8), all.slice(8)]);
  for (const q of ['p', 'parc']) expect((await pages(omar, { limit: 5, q })).flat()).toEqual(all);
  expect(await priya.api.inbox()).toEqual([]);

  const team = await bed.admin.createTeam({ workspaceId, name: 'Couriers' });
  await bed.admin.setMembership({ workspaceId, userId: priya.id, role: 'partner', teamIds: [team.id] });
  await omar.api.changeConversation(all[7]!, { teamId: team.id });
  await omar.api.changeConversation(all[11]!, { assigneeId: priya.id });
  expect(await pages(priya, { limit: 1 })).toEqual([[all[7]], [all[11]]]);
  expect(await pages(priya, { limit: 1, q: 'parcel' })).toEqual([[all[7]], [all[11]]]);

  for (const [method, path] of [
    ['GET', ''],
    ['GET', '/messages'],
    ['POST', '/read'],
  ] as const) {
    expect((await priya.api.send(method, `/conversations/${all[0]}${path}`)).status).toBe(404);
  }
  expect(await patched(priya, all[0]!, { assigneeId: priya.id })).toBe(404);
  expect((await omar.api.send('GET', `/conversations?workspaceId=${workspaceId}&cursor=x`)).status).toBe(400);
});

test('letters that begin a word in most messages still find a name that holds them', async () => {
  const { bridge, members } = await office();
  for (const from of [dana, eric, '+447700900001']) await bridge.write(from, 'Thanks');
  await bridge.write(mei, 'Hello');
  await bridge.write({ address: '+447700900002', name: 'Ben' }, 'Hello');
  const [, ...found] = (await members.maya.api.inbox()).map(({ id }) => [id]);
  expect(await pages(members.maya, { limit: 1, q: 't' })).toEqual(found);
});

test('a search finds names and the newest message with the words, and no character is an operator', async () => {
  const [{ bridge, members }, elsewhere] = await Promise.all([office(), bed.createWorkspace()]);
  const { maya } = members;
  await elsewhere.bridge.write(dana, 'Secret delivery');
  await bridge.write(dana, 'The delivery is late');
  await bridge.write(dana, 'Still no DELIVERY, it’s order #A-1042');
  await bridge.write(dana, 'Hello?');
  await bridge.write(eric, 'สวัสดีครับ 🎂 Ask Dana');
  await bridge.write(mei, `我家在上海东边 ${'x'.repeat(5000)}`);
  await maya.api.reply((await maya.api.conversationWith(mei.address)).id, 'Café at noon');

  expect(await maya.api.inbox({ q: 'deliv' })).toMatchObject([
    { match: { seq: 2 }, lastMessage: { seq: 3 } },
  ]);
  expect(await maya.api.inbox({ q: 'dana' })).toMatchObject([
    { address: eric.address, match: { body: 'สวัสดีครับ 🎂 Ask Dana' } },
    { address: dana.address, match: null },
  ]);
  for (const [{ name }, queries] of [
    [dana, ['late deliv', "it's", 'a-1042', 'fox dana', '!late', 'late:*']],
    [eric, ['eric', 'soren', 'ครับ', '🎂']],
    [mei, ['上海', '海', '边', '在上海东', 'cafe', 'x'.repeat(200)]],
  ] as const) {
    for (const q of queries) expect(await names(maya, { q }), q).toEqual([name]);
  }
  for (const q of ['secret', 'livery', '海上', 'late | noon', '%', '_', '\\', "'", '&', '(']) {
    expect(await names(maya, { q }), q).toEqual([]);
  }

  await maya.api.delete(`/contacts/${(await maya.api.conversationWith(dana.address)).contactId}`);
  expect(await names(maya, { q: 'fox' })).toEqual([]);
  expect(await maya.api.inbox({ q: 'late' })).toMatchObject([{ contact: null }]);
});

test('only support takes a colleague’s conversation, and ids from another workspace are refused', async () => {
  const [{ bridge, members }, other] = await Promise.all([
    office(),
    bed.createWorkspace({ members: { sam: 'support' } }),
  ]);
  const { maya, omar, priya } = members;
  await bridge.write(dana, 'Hello');
  const { id } = await maya.api.conversationWith(dana.address);

  const label = await other.members.sam.api.createLabel({ name: 'Theirs', color: '#f59e0b' });
  const team = await bed.admin.createTeam({ workspaceId: other.id, name: 'Theirs' });
  for (const change of [
    { assigneeId: other.members.sam.id },
    { teamId: team.id },
    { labelIds: [label.id] },
  ]) {
    expect(await patched(omar, id, { status: 'closed', ...change })).toBe(422);
  }
  expect(await patched(other.members.sam, id, { status: 'closed' })).toBe(404);
  expect(await maya.api.changeConversation(id, { assigneeId: priya.id })).toMatchObject({ status: 'open' });

  expect(await patched(maya, id, { assigneeId: maya.id })).toBe(403);
  expect(await patched(maya, id, { assigneeId: null })).toBe(403);
  expect(await patched(maya, id, { assigneeId: priya.id, status: 'pending' })).toBe(200);
  expect(await patched(priya, id, { assigneeId: maya.id })).toBe(200);
  expect(await patched(priya, id, { assigneeId: priya.id })).toBe(404);
  expect(await patched(omar, id, { assigneeId: omar.id })).toBe(200);
});

test('a conversation is started once, with the contact’s own address, and the customer’s answer lands in it', async () => {
  const { id: workspaceId, channel, bridge, members } = await office();
  const { maya, priya } = members;
  const address = '+5511987654321';
  const contact = await priya.api.post<{ id: string }>('/contacts', {
    workspaceId,
    name: 'Bia',
    phones: [address],
  });
  const start = ({ api }: Member, fields = {}) =>
    api.send('POST', '/conversations', {
      workspaceId,
      contactId: contact.id,
      channelId: channel.id,
      address,
      ...fields,
    });

  const foreign = (await bed.createWorkspace()).channel.id;
  for (const fields of [{ address: dana.address }, { contactId: randomUUID() }, { channelId: foreign }]) {
    expect((await start(maya, fields)).status).toBe(422);
  }
  const replies = await Promise.all([start(maya), start(maya), start(maya, { address: '+551187654321' })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await maya.api.inbox()).toMatchObject([
    { address, assigneeId: maya.id, lastInboundAt: null, lastMessage: null },
  ]);
  expect((await start(priya)).status).toBe(403);

  await bridge.write('+551187654321', 'Oi');
  expect(await maya.api.inbox()).toMatchObject([{ contactId: contact.id, lastMessage: { seq: 1 } }]);

  await maya.api.delete(`/contacts/${contact.id}`);
  const { id: contactId } = await maya.api.post<{ id: string }>('/contacts', {
    workspaceId,
    name: 'Beatriz',
    phones: [address],
  });
  expect(await (await start(maya, { contactId })).json()).toMatchObject({
    contact: { name: 'Beatriz' },
    lastMessage: { body: 'Oi' },
  });
});

test('a change to very many conversations is one event, for those who see any of them', async () => {
  const { id: workspaceId, bridge, members } = await office();
  const { omar, priya } = members;
  await Promise.all(Array.from({ length: 101 }, (_, index) => bridge.write(`visitor-${index}`, 'Hello')));
  const { rows } = await omar.api.get<SyncPage>('/contacts/sync', { workspaceId });
  const listen = async ({ api }: Member) => listenAt(bed.server.url, await api.accessToken(), workspaceId);
  const [staff, partner] = [await listen(omar), await listen(priya)];

  await omar.api.post('/contacts/bulk', { workspaceId, action: 'delete', ids: rows.map(([id]) => id) });
  await eventually(() => expect(staff.heard('conversations:changed')).toEqual([{ workspaceId }]));
  expect(staff.heard('conversation:update')).toEqual([]);
  // Its answer comes after any event that was sent before.
  await partner.join(workspaceId);
  expect(partner.heard('conversations:changed')).toEqual([]);
});
