import { randomUUID } from 'node:crypto';
import type { AdminChannel } from '@staff-messaging/contract/admin-channels';
import type { Contact } from '@staff-messaging/contract/contacts';
import type { ChatLine } from '@staff-messaging/contract/web-chat';
import {
  createDatabase,
  startServer,
  startTestbed,
  type ServerProcess,
  type StaffClient,
  type Testbed,
} from '@staff-messaging/testbed';
import { afterAll, beforeAll, expect, test } from 'vitest';

let bed: Testbed;
/** On PostgreSQL, visitors reach another process than staff do. */
let other: ServerProcess | undefined;
let maya: StaffClient;

beforeAll(async () => {
  const postgres = process.env.TEST_DATABASE_URL;
  const shared = postgres
    ? { DATABASE_URL: await createDatabase(postgres), SIGNING_KEY: randomUUID() + randomUUID() }
    : undefined;
  bed = await startTestbed(shared);
  other = shared && (await startServer(shared));
  maya = (await bed.createWorkspace({ members: { maya: 'agent' } })).members.maya.api;
});
afterAll(() => Promise.all([bed.close(), other?.close()]));

const addChat = (fields = {}) =>
  bed.admin.post<AdminChannel>('/admin/web-chats', {
    workspaceId: maya.workspaceId,
    displayName: 'Site',
    ...fields,
  });

function visitorOf({ id }: AdminChannel, key = randomUUID()) {
  const call = (path: string, body?: object, server = other ?? bed.server) =>
    fetch(`${server.url}/api/web-chats/${id}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'x-visitor-key': key, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  return {
    key,
    call,
    write: (text: string, more = {}, server?: ServerProcess) =>
      call('/messages', { clientId: randomUUID(), text, ...more }, server),
    read: async (query = '') =>
      ((await (await call(`/messages${query}`)).json()) as { items: ChatLine[] }).items,
  };
}

test('a visitor has one conversation of their own, whatever they say about themselves', async () => {
  const chat = await addChat();
  const known = { name: 'Dana Fox', email: 'dana@example.com', phones: ['+447700900123'] };
  const dana = await maya.post<Contact>('/contacts', { workspaceId: maya.workspaceId, ...known });
  const [first, second] = [visitorOf(chat), visitorOf(chat)];
  const claims = { clientId: randomUUID(), ...known, phone: known.phones[0] };
  await Promise.all([first.write('Mine', claims), first.write('Mine', claims)]);
  const [conversation] = await maya.inbox();
  expect(conversation!.contactId).not.toBe(dana.id);
  expect(await maya.get(`/contacts/${conversation!.contactId}`)).toMatchObject({ email: null, phones: [] });
  await second.write('Theirs', { clientId: claims.clientId });

  const waiting = first.read('?after=1&wait=true');
  await maya.reply(conversation!.id, 'For the first');
  expect(await waiting).toMatchObject([{ seq: 2, text: 'For the first' }]);
  expect(await first.read()).toMatchObject([{ text: 'Mine', clientId: claims.clientId }, { clientId: null }]);
  expect(await second.read()).toMatchObject([{ text: 'Theirs' }]);
  expect(await visitorOf(chat, conversation!.address as never).read()).toEqual([]);
  expect(await visitorOf(await addChat(), first.key).read()).toEqual([]);

  const status = async () => (await maya.thread(conversation!.id))[0]!.status;
  await second.call('/receipts', { upTo: 9, status: 'read' });
  await first.call('/receipts', { upTo: 2, status: 'delivered' });
  await expect.poll(status, { timeout: 30_000 }).toBe('delivered');
  await first.call('/receipts', { upTo: 2, status: 'read' });
  expect(await status()).toBe('read');
});

test('floods are refused across processes, and a repeat is never one', async () => {
  const chat = await addChat();
  const visitor = visitorOf(chat);
  const repeated = { clientId: randomUUID() };
  await visitor.write('First', repeated);
  const flood = await Promise.all(
    Array.from({ length: 24 }, (_, index) => visitor.write('More', {}, index % 2 ? bed.server : other)),
  );
  const refused = flood.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(5);
  expect(Number(refused[0]!.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await visitor.write('First', repeated)).status).toBe(200);
  expect(await visitor.read()).toHaveLength(20);

  const newcomers = [];
  for (let count = 0; count < 21; count++) newcomers.push((await visitorOf(chat).write('Hello')).status);
  expect(newcomers.slice(-3)).toEqual([200, 429, 429]);
  expect((await visitorOf(chat, 'short' as never).write('Hello')).status).toBe(400);
});

test('the page keeps the administrator’s words as text, and only listed sites may frame it', async () => {
  const chat = await addChat({ greeting: '<script>alert(1)</script>' });
  const page = () => fetch(chat.webChat!.pageUrl);
  expect(await (await page()).text()).toContain('&lt;script&gt;alert(1)');
  expect((await page()).headers.get('content-security-policy')).toMatch(/frame-ancestors 'none'$/);

  const change = (origin: string) =>
    bed.admin.send('PATCH', `/admin/web-chats/${chat.id}`, { origins: [origin] });
  expect((await change('https://shop.example; script-src *')).status).toBe(400);
  await change('https://shop.example');
  expect((await page()).headers.get('content-security-policy')).toMatch(/ancestors https:\/\/shop.example$/);
});
