import { randomUUID } from 'node:crypto';
import type { AuditEntry } from '@staff-messaging/contract/admin';
import type { Page } from '@staff-messaging/contract/common';
import { startTestbed, type ApiClient, type Testbed } from '@staff-messaging/testbed';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, eventually, frontDoor, listenAt, signInAt } from './support/people';

const DANA = '+447700900123';
let bed: Testbed;
let url: string;
beforeAll(async () => {
  bed = await startTestbed();
  url = bed.server.url;
});
afterAll(() => bed.close());

/** Reads two at a time, to cross the edges of pages. */
async function everyItem<Item = Record<string, unknown>>(
  api: ApiClient,
  path: string,
  query = {},
): Promise<Item[]> {
  const { items, nextCursor: cursor } = await api.get<Page<Item>>(path, { ...query, limit: 2 });
  return cursor ? [...items, ...(await everyItem<Item>(api, path, { ...query, cursor }))] : items;
}
const trailOf = async (userId: string) =>
  (await everyItem<AuditEntry>(bed.admin, '/admin/audit', { userId })).reverse();

test('a sign-in revoked from another device loses its socket and its push', async () => {
  const { id: workspaceId, members, bridge } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const phone = await signInAt(url, members.maya, { name: 'Phone', platform: 'ios' });
  const tablet = await signInAt(url, members.maya, { name: 'Tablet', platform: 'android' });
  const [lost, kept] = [await listenAt(url, phone.accessToken), await listenAt(url, tablet.accessToken)];
  for (const { api } of [phone, tablet, tablet])
    await api.put('/devices/current/push', {
      workspaceId,
      platform: 'ios',
      pushHandle: randomUUID(),
      locale: 'en',
    });
  await bridge.write(DANA, 'One');
  await eventually(() => expect(lost.heard('push')).toHaveLength(1));

  const devices = await everyItem(tablet.api, '/devices');
  expect(devices).toMatchObject([
    { name: 'Phone', current: false },
    { name: 'Tablet', current: true },
  ]);
  await tablet.api.delete(`/devices/${devices[0]!.id}`);
  await bridge.write(DANA, 'Two');
  await eventually(() => expect([lost.socket.connected, kept.heard('push').length]).toEqual([false, 2]));
  expect(lost.heard('push')).toHaveLength(1);
  expect((await frontDoor(url).refresh(phone.refreshToken)).outcome).toBe('access_revoked');

  await tablet.api.delete('/devices/current/push');
  // A socket that has joined the workspace is told without a registration, and shows that the push went out.
  const witness = await listenAt(url, tablet.accessToken);
  await witness.join(workspaceId);
  await bridge.write(DANA, 'Three');
  await eventually(() => expect(witness.heard('push')).toHaveLength(1));
  await kept.join(workspaceId);
  expect(kept.heard('push')).toHaveLength(2);
});

test.each([
  ['disabling', (id: string) => bed.admin.changeUser(id, { disabled: true })],
  ['a new password', (id: string) => bed.admin.changeUser(id, { password: 'a new password' })],
  ['signing out everywhere', (id: string) => bed.admin.post(`/admin/users/${id}/sign-out`)],
])('%s ends every request, refresh and socket, for good', async (_, end) => {
  const maya = await bed.createAccount('Maya');
  const phone = await signInAt(url, maya);
  const { socket } = await listenAt(url, phone.accessToken);
  await end(maya.id);
  await bed.admin.changeUser(maya.id, { disabled: false });
  expect((await phone.ask('GET', '/me')).status).toBe(401);
  expect((await frontDoor(url).refresh(phone.refreshToken)).outcome).toBe('access_revoked');
  await expect(listenAt(url, phone.accessToken)).rejects.toThrow('unauthenticated');
  await eventually(() => expect(socket.connected).toBe(false));
});

test('no sign-in outlives a password change that it raced', async () => {
  const maya = await bed.createAccount('Maya');
  const racing = () => Array.from({ length: 4 }, () => frontDoor(url).login(maya));
  const [early, change, late] = [
    racing(),
    bed.admin.changeUser(maya.id, { password: 'a new password' }),
    racing(),
  ];
  await change;
  for (const { body } of await Promise.all([...early, ...late]))
    if (body.refreshToken)
      expect((await frontDoor(url).refresh(body.refreshToken)).outcome).toBe('access_revoked');
    else expect(body.error.code).toBe('invalid_credentials');
});

test('a change of team, contact book or membership counts at the next request, and reaches the socket', async () => {
  const {
    id: workspaceId,
    members,
    bridge,
  } = await bed.createWorkspace({ members: { omar: 'support', priya: 'partner' } });
  const { omar, priya } = members;
  const team = await bed.admin.createTeam({ workspaceId, name: 'Returns' });
  await bridge.write(DANA, 'Hello');
  const { id } = await omar.api.conversationWith(DANA);
  await omar.api.changeConversation(id, { teamId: team.id });
  const { heard, join } = await listenAt(url, await priya.api.accessToken(), workspaceId);
  const told = (news: object) =>
    eventually(() => expect(heard('membership:update').at(-1)).toMatchObject(news));
  const grant = { workspaceId, userId: priya.id, role: 'partner' } as const;
  const contacts = () => everyItem(priya.api, '/contacts', { workspaceId });

  await bed.admin.setMembership({ ...grant, teamIds: [team.id] });
  expect(await priya.api.inbox()).toHaveLength(1);
  await told({ teamIds: [team.id], unreadCount: 1 });

  await bed.admin.delete(`/admin/teams/${team.id}`);
  expect([await priya.api.inbox(), await contacts()]).toEqual([[], []]);
  expect((await omar.api.conversationWith(DANA)).teamId).toBeNull();
  await told({ teamIds: [], unreadCount: 0 });

  await bed.admin.patch(`/admin/workspaces/${workspaceId}`, { partnersSeeAllContacts: true });
  expect(await contacts()).toHaveLength(1);
  await told({ workspace: { partnersSeeAllContacts: true } });

  await bed.admin.setMembership({ ...grant, active: false });
  await expect(contacts()).rejects.toThrow('403');
  await told({ active: false });
  expect(await join(workspaceId)).toMatchObject({ ok: false, error: { code: 'forbidden' } });
  expect(await everyItem(omar.api, '/teammates', { workspaceId })).toMatchObject([{ id: omar.id }]);
});

test('colleagues see a new name and availability', async () => {
  const { id: workspaceId, members } = await bed.createWorkspace({
    members: { maya: 'agent', omar: 'support' },
  });
  const { maya, omar } = members;
  const watcher = await listenAt(url, await omar.api.accessToken(), workspaceId);
  const { socket } = await listenAt(url, await maya.api.accessToken());
  expect(await socket.emitWithAck('presence:set', { availability: 'asleep' })).toMatchObject({ ok: false });
  await socket.emitWithAck('presence:set', { availability: 'away' });
  const me = await maya.api.patch('/me', { displayName: ' Zoë ', locale: 'ar', email: 'not@mine.example' });
  expect(me).toMatchObject({ displayName: 'Zoë', locale: 'ar', availability: 'away', email: maya.email });
  expect(await maya.api.patch('/me', {})).toEqual(me);
  await eventually(() => expect(watcher.heard('workspace:changed')).toHaveLength(2));
  expect(await everyItem(omar.api, '/teammates', { workspaceId })).toEqual([
    { id: omar.id, displayName: 'Omar', role: 'support', teamIds: [], availability: 'online' },
    { id: maya.id, displayName: 'Zoë', role: 'agent', teamIds: [], availability: 'away' },
  ]);
});

test('acceptance 12: a deleted account cannot sign in, and its messages stay without its name', async () => {
  const {
    id: workspaceId,
    members,
    bridge,
  } = await bed.createWorkspace({ members: { maya: 'agent', omar: 'support' } });
  const { maya, omar } = members;
  await bed.admin.createNumber({
    workspaceId,
    e164: '+447700900555',
    kind: 'personal',
    assignedUserId: maya.id,
  });
  await bridge.write(DANA, 'Hello');
  const { id } = await maya.api.conversationWith(DANA);
  await maya.api.reply(id, 'On its way');
  const phone = await signInAt(url, maya);
  const [own, colleague] = [
    await listenAt(url, phone.accessToken),
    await listenAt(url, await omar.api.accessToken(), workspaceId),
  ];
  await phone.api.delete('/me');

  expect((await frontDoor(url).login(maya)).outcome).toBe('invalid_credentials');
  expect((await frontDoor(url).refresh(phone.refreshToken)).outcome).toBe('access_revoked');
  await eventually(() => expect(own.socket.connected).toBe(false));
  await eventually(() =>
    expect(colleague.heard('conversation:update').at(-1)).toMatchObject({ id, assigneeId: null }),
  );
  expect((await omar.api.thread(id))[0]).toMatchObject({
    body: 'On its way',
    senderUserId: maya.id,
    senderName: null,
  });
  expect(await everyItem(bed.admin, '/admin/memberships', { workspaceId })).toMatchObject([
    { userId: omar.id },
  ]);
  expect(await everyItem(omar.api, '/numbers', { workspaceId })).not.toContainEqual(
    expect.objectContaining({ assignedUserId: maya.id }),
  );
  expect((await trailOf(maya.id)).at(-1)).toMatchObject({
    action: 'account_deleted',
    email: null,
    networkAddress: null,
  });

  await expect(bed.admin.changeUser(maya.id, { disabled: false })).rejects.toThrow('404');
  await expect(bed.admin.setMembership({ workspaceId, userId: maya.id, role: 'agent' })).rejects.toThrow(
    '422',
  );
  expect((await bed.createAccount('Maya', { email: maya.email })).id).not.toBe(maya.id);
});

test('the audit trail has sign-ins, failures and access changes, and believes no undeclared proxy', async () => {
  const { maya } = (await bed.createWorkspace({ members: { maya: 'agent' } })).members;
  const door = frontDoor(url, '192.0.2.7');
  await door.login({ ...maya, password: 'a secret guess' });
  await door.logout((await door.login(maya)).body.refreshToken);
  await bed.admin.changeUser(maya.id, { password: 'a secret password' });
  const trail = await trailOf(maya.id);
  expect(trail).toMatchObject([
    { action: 'account_created', actor: 'administrator', email: maya.email },
    { action: 'membership_set', details: { role: 'agent', active: true } },
    { action: 'sign_in_failed', actor: 'user', networkAddress: '127.0.0.1', details: { method: 'password' } },
    { action: 'signed_in' },
    { action: 'signed_out' },
    { action: 'account_changed', details: { changed: ['password'] } },
  ]);
  expect(JSON.stringify(trail)).not.toContain('secret');
});

test('a person’s memberships page like any list', async () => {
  const account = await bed.createAccount('Maya');
  for (const name of ['Kestrel', 'harbour', 'Kestrel'])
    await bed.addMember((await bed.createWorkspace({ name })).id, account, 'agent');
  const { api } = await signInAt(url, account);
  const first = await api.get('/memberships', { limit: 2 });
  const rest = await api.get('/memberships', { limit: 2, cursor: first.nextCursor });
  expect(first.items.map(({ workspace }) => workspace.name)).toEqual(['harbour', 'Kestrel']);
  expect(rest).toEqual({
    items: [expect.not.objectContaining({ workspaceId: first.items[1].workspaceId })],
    nextCursor: null,
  });
});

test('the administrator’s lists page through namesakes, and no character is a wildcard', async () => {
  const { id: workspaceId } = await bed.createWorkspace();
  const namesakes = await Promise.all(
    Array.from({ length: 5 }, () => bed.createAccount('100% Ålvar', { password: undefined })),
  );
  const found = await everyItem(bed.admin, '/admin/users', { q: '% Ål' });
  expect(found.map(({ id }) => id)).toEqual(namesakes.map(({ id }) => id).sort());
  expect(Object.keys(found[0]!).sort()).toEqual([
    'createdAt',
    'disabled',
    'displayName',
    'email',
    'hasPassword',
    'id',
    'locale',
  ]);
  expect(await everyItem(bed.admin, '/admin/users', { q: '1%r' })).toEqual([]);
  expect(await everyItem(bed.admin, '/admin/workspaces')).toContainEqual(
    expect.objectContaining({ id: workspaceId }),
  );

  const [first] = await Promise.all(
    ['a', 'B', 'c'].map((name) => bed.admin.createTeam({ workspaceId, name })),
  );
  await bed.admin.patch(`/admin/teams/${first!.id}`, { name: 'D' });
  expect((await everyItem(bed.admin, '/admin/teams', { workspaceId })).map(({ name }) => name)).toEqual([
    'B',
    'c',
    'D',
  ]);
});

test('the administrator’s mistakes are refused by field', async () => {
  const [here, there] = [
    await bed.createWorkspace({ members: { maya: 'agent' } }),
    await bed.createWorkspace(),
  ];
  const { id: userId, email } = here.members.maya;
  const foreignTeam = await bed.admin.createTeam({ workspaceId: there.id, name: 'Theirs' });
  const mistakes: [string, string, object | undefined, number, string[]][] = [
    [
      'POST',
      '/admin/workspaces',
      { name: ' ', timezone: 'Mars/Base', country: 'XX' },
      400,
      ['name', 'timezone', 'country'],
    ],
    ['POST', '/admin/users', { email: email.toUpperCase(), displayName: 'Twin' }, 409, ['email']],
    ['PATCH', `/admin/users/${userId}`, { password: 'short' }, 400, ['password']],
    ['POST', '/admin/teams', { workspaceId: randomUUID(), name: 'Lost' }, 422, ['workspaceId']],
    [
      'PUT',
      '/admin/memberships',
      { userId, workspaceId: here.id, role: 'agent', teamIds: [foreignTeam.id] },
      422,
      ['teamIds'],
    ],
    ['GET', '/admin/audit?cursor=nonsense', undefined, 400, ['cursor']],
  ];
  for (const [method, path, body, status, fields] of mistakes) {
    const answer = await answerTo(bed.admin.send(method, path, body));
    expect([answer.status, Object.keys(answer.body.error.fields)], path).toEqual([status, fields]);
  }
});
