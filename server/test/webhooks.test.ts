import { randomUUID } from 'node:crypto';
import type { Page } from '@staff-messaging/contract/common';
import type { Contact } from '@staff-messaging/contract/contacts';
import { startTestbed, type Member, type Testbed } from '@staff-messaging/testbed';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

const DANA = '+447700900123';
const HOUR_MS = 3_600_000;

let bed: Testbed;
beforeAll(async () => void (bed = await startTestbed()));
afterAll(() => bed.close());

async function openWorkspace() {
  const workspace = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = workspace.members.maya;
  const contacts = async () =>
    (await api.get<Page<Contact>>('/contacts', { workspaceId: workspace.id })).items;
  return { ...workspace, api, contacts };
}

async function pushedTexts({ api }: Member) {
  const socket = io(bed.server.url, { auth: { token: await api.accessToken() }, transports: ['websocket'] });
  onTestFinished(() => void socket.close());
  const texts: string[] = [];
  socket.on('push', ({ message }) => texts.push(message.body));
  await socket.emitWithAck('workspace:join', { workspaceId: api.workspaceId });
  return texts;
}

const hook = (change = {}) => ({
  type: 'message',
  id: randomUUID(),
  sentAt: new Date().toISOString(),
  from: { address: DANA },
  text: 'Hello',
  ...change,
});

test.each([DANA, 'opaque-customer-7'])(
  'five webhooks together from new sender %s give one contact, one conversation and unread 5',
  async (address) => {
    const { bridge, api, contacts } = await openWorkspace();
    bridge.behave({ webhookCopies: 2 });
    const writeFive = () => Promise.all([1, 2, 3, 4, 5].map((n) => bridge.write(address, `Message ${n}`)));
    await writeFive();

    const book = await contacts();
    expect(book).toHaveLength(1);
    const inbox = await api.inbox();
    expect(inbox).toMatchObject([{ address, status: 'open', unreadCount: 5, contactId: book[0]!.id }]);

    await writeFive();
    expect((await api.thread(inbox[0]!.id)).map(({ seq }) => seq)).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
  },
);

test('a webhook that comes three times, the last after closing, is one message and one push', async () => {
  const { bridge, api, members } = await openWorkspace();
  const pushes = await pushedTexts(members.maya);
  const first = await bridge.write(DANA, 'Once');
  expect((await bridge.post(first)).status).toBe(200);
  const { id } = await api.conversationWith(DANA);
  const { rev } = await api.changeConversation(id, { status: 'closed' });
  expect((await bridge.post(first)).status).toBe(200);
  expect(await api.get(`/conversations/${id}`)).toMatchObject({ rev, status: 'closed', unreadCount: 1 });

  await bridge.write(DANA, 'Again');
  await expect.poll(() => pushes, { timeout: 30_000 }).toContain('Again');
  expect(pushes).toEqual(['Once', 'Again']);
  expect(await api.inbox()).toMatchObject([{ id, status: 'open', unreadCount: 2 }]);
  expect((await api.thread(id)).map(({ body }) => body)).toEqual(['Again', 'Once']);
});

test('a message sent 25 hours ago is unread and on top, with its true time and a closed window', async () => {
  const { bridge, api } = await openWorkspace();
  await bridge.write('+447700900999', 'Just now');
  const { sentAt } = await bridge.write(DANA, { text: 'Late', sentAt: new Date(Date.now() - 25 * HOUR_MS) });
  const top = (await api.inbox())[0]!;
  expect(top).toMatchObject({ address: DANA, unreadCount: 1, lastInboundAt: sentAt });
  expect(await api.thread(top.id)).toMatchObject([{ sentAt }]);
  await expect(api.reply(top.id, 'Sorry')).rejects.toThrow('reply_window_closed');
});

test('the window runs from the latest time sent, and never from the future', async () => {
  const { bridge, api } = await openWorkspace();
  const { sentAt } = await bridge.write(DANA, { text: 'Newer', sentAt: new Date(Date.now() - HOUR_MS) });
  expect((await bridge.post(hook({ sentAt: '0000-01-01T00:00:00Z' }))).status).toBe(200);
  expect((await api.conversationWith(DANA)).lastInboundAt).toBe(sentAt);

  await bridge.write(DANA, { text: 'Fast clock', sentAt: new Date(Date.now() + 48 * HOUR_MS) });
  const latest = Date.parse((await api.conversationWith(DANA)).lastInboundAt!);
  expect(latest).toBeGreaterThan(Date.parse(sentAt));
  expect(latest).toBeLessThanOrEqual(Date.now());
});

test('two forms of a number share a saved contact, and the reply goes to the form last given', async () => {
  const { id: workspaceId, bridge, api } = await openWorkspace();
  const saved = await api.post<Contact>('/contacts', { workspaceId, name: 'Luz', phones: ['+525512345678'] });
  await bridge.write({ address: '+525512345678', name: 'Another name' }, 'Hola');
  await bridge.write('+5215512345678', '¿Hola?');
  const inbox = await api.inbox();
  expect(inbox).toMatchObject([{ contactId: saved.id, contact: { name: 'Luz' }, unreadCount: 2 }]);
  await api.reply(inbox[0]!.id, 'Buenas');
  expect(await bridge.arrivals.waitFor()).toMatchObject({
    to: '+5215512345678',
    kind: 'text',
    text: 'Buenas',
  });
});

test('a deleted contact is made anew by a new message, but not by a repeat', async () => {
  const { bridge, api, contacts } = await openWorkspace();
  const first = await bridge.write(DANA, 'Hello');
  const { id, contactId } = await api.conversationWith(DANA);
  await api.delete(`/contacts/${contactId}`);
  expect((await bridge.post(first)).status).toBe(200);
  expect(await contacts()).toEqual([]);

  await Promise.all([bridge.write(DANA, 'Me again'), bridge.write(DANA, 'Anyone?')]);
  const book = await contacts();
  expect(book).toMatchObject([{ phones: [DANA] }]);
  expect(await api.inbox()).toMatchObject([{ id, contactId: book[0]!.id, unreadCount: 3 }]);
});

test('awkward text is kept: NULs, half a surrogate pair, and the longest allowed', async () => {
  const { bridge, api } = await openWorkspace();
  const longest = Array.from({ length: 65_536 }, (_, n) =>
    String.fromCharCode(0x4e00 + ((n * n) % 20_011)),
  ).join('');
  await bridge.write(
    { address: 'id\0-1', name: 'Da\0na 😀' },
    { id: 'a\0b', text: 'He\0llo \\u0000 \ud83d' },
  );
  const media = {
    kind: 'file',
    mime: 'text/plain',
    fileName: 'a\0\ud83d.txt',
    bytes: Buffer.from('Hi'),
  } as const;
  await bridge.write('id-1', { text: longest, media });
  const { id, contact } = await api.conversationWith('id-1');
  expect(contact?.name).toBe('Dana 😀');
  expect((await api.thread(id)).map(({ body }) => body)).toEqual([longest, 'Hello \\u0000 \ufffd']);
});

test('a malformed or badly signed webhook is refused and stores nothing', async () => {
  const { bridge, channel, api, contacts, id } = await openWorkspace();
  const { secret } = await bed.addChannel(id);
  for (const signing of [
    { secret },
    { signedAt: new Date(Date.now() - 6 * 60_000) },
    { signedAt: new Date(Date.now() + HOUR_MS) },
  ]) {
    expect((await bridge.post(hook(), signing)).status).toBe(401);
  }
  expect((await api.send('POST', `/hooks/channels/${channel.id}`, hook())).status).toBe(401);
  expect((await api.send('POST', `/hooks/channels/${channel.id}`)).status).toBe(401);
  expect((await api.send('POST', `/hooks/channels/${randomUUID()}`, hook())).status).toBe(404);

  for (const body of [
    '',
    '{"type":',
    'null',
    '['.repeat(100_000) + ']'.repeat(100_000),
    hook({ type: 'typing' }),
    hook({ text: '' }),
    hook({ text: 'x'.repeat(65_537) }),
    hook({ from: { address: ' ' } }),
    hook({ media: { id: '1', kind: 'sticker', mime: 'image/png' } }),
    { type: 'status', id: '1', status: 'queued' },
  ]) {
    const reply = await bridge.post(body);
    expect([reply.status, JSON.parse(reply.body).error.code]).toEqual([400, 'invalid_request']);
  }
  const { body } = await bridge.post(hook({ id: undefined, sentAt: 'yesterday' }));
  expect(JSON.parse(body).error.fields).toEqual({ id: 'required', sentAt: 'invalid' });
  expect((await bridge.post(hook({ text: 'x'.repeat(1_048_576) }))).status).toBe(413);
  expect([await api.inbox(), await contacts()]).toEqual([[], []]);
});

test('setting up shows a secret once, and refuses unknown references and repeats', async () => {
  const { id: workspaceId, channel } = await openWorkspace();
  const outsider = await bed.createAccount('Outsider');
  const statusOf = async (path: string, body: object) => (await bed.admin.send('POST', path, body)).status;
  const path = `/admin/channels/${channel.id}`;
  expect(channel.secret).toMatch(/^whsec_/);
  await bed.admin.patch(path, { displayName: 'Shop chat', voiceFormat: 'mp3' });
  const changed = await bed.admin.patch(path, {});
  expect(changed).toMatchObject({
    displayName: 'Shop chat',
    voiceFormat: 'mp3',
    bridgeUrl: channel.bridge.url,
  });
  expect(changed).not.toHaveProperty('secret');

  const sms = {
    workspaceId,
    type: 'sms',
    displayName: 'SMS',
    externalId: '1',
    bridgeUrl: channel.bridge.url,
  };
  expect(await statusOf('/admin/channels', { ...sms, workspaceId: randomUUID() })).toBe(422);
  for (const bridgeUrl of ['no address', sms.bridgeUrl.replace('//', '//user:password@')]) {
    expect(await statusOf('/admin/channels', { ...sms, bridgeUrl })).toBe(400);
  }

  const template = { channelId: channel.id, name: 'hello', language: 'en', body: 'Hello {{1}}' };
  expect(await statusOf('/admin/templates', template)).toBe(201);
  expect(await statusOf('/admin/templates', template)).toBe(409);
  expect(await statusOf('/admin/templates', { ...template, channelId: randomUUID() })).toBe(422);
  expect(await statusOf('/admin/templates', { ...template, body: '{{21}}' })).toBe(400);

  const number = { workspaceId, e164: '+447700900001', kind: 'virtual', assignedUserId: null } as const;
  expect(await statusOf('/admin/numbers', { ...number, assignedUserId: outsider.id })).toBe(422);
  expect((await bed.admin.createNumber(number)).secret).toMatch(/^whsec_/);
  expect(await statusOf('/admin/numbers', number)).toBe(409);
  const personal = await bed.admin.createNumber({ ...number, e164: '+447700900002', kind: 'personal' });
  expect(personal).not.toHaveProperty('secret');

  expect(await bed.admin.get('/admin/audit', { workspaceId, action: 'channel_changed' })).toMatchObject({
    items: [
      { details: { fields: [] } },
      { details: { channelId: channel.id, fields: ['displayName', 'voiceFormat'] } },
    ],
  });
});
