import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { startTestbed, type Testbed, type TestWorkspace } from '@staff-messaging/testbed';
import sharp from 'sharp';
import { FormData } from 'undici';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { denseText as text } from './fuzz/values';
import { answerTo, eventually, listenAt, tally } from './support/people';

// The edges in docs/limits.md that no other test tries. The numbers are written out, as they are there.
const MB = 1_048_576;
let bed: Testbed;
let workspace: TestWorkspace<'omar'>;
let workspaceId: string;
let conversationId: string;
let made = 0;

beforeAll(async () => {
  bed = await startTestbed({ NODE_OPTIONS: '--max-old-space-size=192' });
  workspace = await bed.createWorkspace({ members: { omar: 'support' } });
  workspaceId = workspace.id;
  await workspace.bridge.write('dana', 'Hello');
  conversationId = (await workspace.members.omar.api.conversationWith('dana')).id;
});
afterAll(() => bed.close());

const list = <Item>(length: number, item: (at: number) => Item) =>
  Array.from({ length }, (_, at) => item(at));
const staff = (method: string, path: string, body?: unknown) =>
  answerTo(workspace.members.omar.api.send(method, path, body));
const get = (path: string) => staff('GET', `${path}&workspaceId=${workspaceId}`);
const post = (path: string, body: object) => staff('POST', path, { workspaceId, ...body });
const admin = (path: string, body: object) =>
  answerTo(bed.admin.send('POST', `/admin/${path}`, { workspaceId, ...body }));
const contact = (fields: object) => post('/contacts', { name: 'Dana', ...fields });
const label = (name = `Label ${++made}`) => post('/labels', { name, color: '#112233' });
const quickReply = (fields = {}) => post('/quick-replies', { shortcut: `s${++made}`, text: 'Hi', ...fields });
const account = (fields: object) =>
  admin('users', { displayName: 'A', email: `${++made}@example.com`, ...fields });
const webChat = (fields: object) => admin('web-chats', { displayName: 'Site', ...fields });
const template = (body: string) =>
  admin('templates', { channelId: workspace.channel.id, name: `T${++made}`, language: 'en', body });
const hook = (fields: object) =>
  workspace.bridge.post({
    ...{ type: 'message', id: randomUUID(), sentAt: new Date(), from: { address: 'dana' }, text: 'Hi' },
    ...fields,
  });
function upload(path: string, bytes: Uint8Array | string) {
  const form = new FormData();
  form.append('file', new Blob([bytes as string]), 'file');
  return staff('POST', `${path}&workspaceId=${workspaceId}`, form);
}
const photo = (height: number) =>
  sharp({ create: { width: 8000, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
const card = (bytes: number) => 'BEGIN:VCARD\nFN:Dana\nPHOTO:'.padEnd(bytes, 'A');
const nested = (depth: number) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

// prettier-ignore
const edges: [name: string, most: number, refusal: number, ask: (size: number) => Promise<{ status: number }>][] = [
  ['bytes of JSON', MB, 413, (n) => staff('PATCH', '/me', { x: 'x'.repeat(n - '{"x":""}'.length) })],
  ['values in JSON', 5000, 413, (n) => staff('PATCH', '/me', { x: list(n - 2, () => 0) })],
  ['levels of JSON', 16, 413, (n) => staff('PATCH', '/me', { x: nested(n - 1) })],
  ['items in a page', 100, 400, (n) => get(`/conversations?limit=${n}`)],
  ['characters in an inbox search', 200, 400, (n) => get(`/conversations?q=${'\ufdfa'.repeat(n)}`)],
  ['characters in a contact search', 200, 400, (n) => get(`/contacts?q=${[...text(n / 2 + 1)].join('-').slice(0, n)}`)],
  ['characters in a reply', 4096, 400, (n) => post('/messages', { conversationId, clientId: randomUUID(), type: 'text', body: text(n) })],
  ['characters from a customer', 65_536, 400, (n) => hook({ text: text(n) })],
  ['characters in an external id', 512, 400, (n) => hook({ id: text(n) })],
  ['characters in a customer’s address', 320, 400, (n) => hook({ from: { address: text(n) } })],
  ['characters in a customer’s name', 1000, 400, (n) => hook({ from: { address: `${++made}`, name: text(n) } })],
  ['characters in a name', 120, 400, (n) => contact({ name: '\ufdfa'.repeat(n) })],
  ['characters in an e-mail address', 254, 400, (n) => account({ email: `${text(n - 12)}@example.com` })],
  ['characters in a password', 256, 400, (n) => account({ password: text(n) })],
  ['characters in a company', 200, 400, (n) => contact({ company: text(n) })],
  ['characters in notes', 2000, 400, (n) => contact({ notes: text(n) })],
  ['characters in a tag', 50, 400, (n) => contact({ tags: ['\ufdfa'.repeat(n)] })],
  ['tags of a contact', 30, 400, (n) => contact({ tags: list(n, String) })],
  ['numbers of a contact', 20, 400, (n) => contact({ phones: list(n, (at) => `+4477009001${at + 10}`) })],
  ['contacts in a bulk change', 1000, 400, (n) => post('/contacts/bulk', { action: 'delete', ids: list(n, () => randomUUID()) })],
  ['characters in a label', 30, 400, (n) => label(text(n))],
  ['characters in a shortcut', 20, 400, (n) => quickReply({ shortcut: 's'.repeat(n), shared: true })],
  ['characters in a quick reply', 1000, 400, (n) => quickReply({ text: text(n), shared: true })],
  ['characters in a template', 4096, 400, (n) => template(text(n))],
  ['variables in a template', 20, 400, (n) => template(`{{${n}}}`)],
  ['characters in a greeting', 500, 400, (n) => webChat({ greeting: text(n) })],
  ['sites of a web chat', 20, 400, (n) => webChat({ origins: list(n, (at) => `https://${at}.example.com`) })],
  ['bytes of a document', 100 * MB, 413, (n) => upload('/attachments?kind=file', Buffer.alloc(n))],
  ['rows of 8,000 pixels in a photo', 8000, 422, async (n) => upload('/attachments?kind=image', await photo(n))],
  ['bytes of an import', 20 * MB, 413, (n) => upload('/contacts/import?dryRun=true&encoding=utf-8', card(n))],
];

test.each(edges)('%s: %d work, and one more gets %d', async (_, most, refusal, ask) => {
  expect((await ask(most + 1)).status).toBe(refusal);
  expect((await ask(most)).status).toBeLessThan(300);
});

test('a workspace has 200 labels, of which a conversation takes 50, and a person 500 quick replies', async () => {
  const had = (await get('/labels?')).body.items.length;
  expect(await tally(205 - had, () => label())).toEqual({ 201: 200 - had, invalid_request: 5 });
  const ids = (await get('/labels?limit=51')).body.items.map(({ id }) => id);
  const attach = (labelIds: string[]) => staff('PATCH', `/conversations/${conversationId}`, { labelIds });
  expect((await attach(ids)).body.error.fields).toEqual({ labelIds: 'too_many' });
  expect((await attach(ids.slice(0, 50))).status).toBe(200);
  for (let batch = 0; batch < 10; batch++) expect(await tally(50, () => quickReply())).toEqual({ 201: 50 });
  expect((await quickReply()).body.error.fields).toEqual({ shortcut: 'too_many' });
  expect((await quickReply({ shared: true })).status).toBe(201);
});

test('a person has 50 sockets, each with 300 events a minute, of 10,000 bytes', async () => {
  const token = await workspace.members.omar.api.accessToken();
  const open = () => listenAt(bed.server.url, token);
  const [busy, wordy] = await Promise.all(list(50, open));
  await expect(open()).rejects.toThrow('rate_limited');

  // On a slow machine a minute may end on the way, so the refusal is looked for rather than counted to.
  let answered = 0;
  const nonsense = async () => (await busy!.join('nowhere')).error.code;
  while (answered < 2000 && (await nonsense()) === 'invalid_request') answered++;
  expect(answered).toBeGreaterThanOrEqual(300);
  expect(answered).toBeLessThanOrEqual(600);

  expect((await wordy!.join('x'.repeat(9950))).error.code).toBe('invalid_request');
  await expect(wordy!.join('x'.repeat(10_000))).rejects.toThrow('disconnected');
  await eventually(open);
});

test('a person has four imports under way, and an abandoned one frees its place', async () => {
  const headers = {
    authorization: `Bearer ${await workspace.members.omar.api.accessToken()}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const address = `${bed.server.url}/api/contacts/import?workspaceId=${workspaceId}`;
  const slow = list(5, () => request(address, { method: 'POST', headers }).on('error', () => undefined));
  const abandon = () => slow.forEach((sending) => sending.destroy());
  onTestFinished(abandon);
  // Some stop before their file begins, and some within it.
  const head = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nName';
  slow.forEach((sending, at) => sending.write(at % 2 ? head : head.slice(0, 9)));
  const [refusal] = await Promise.race(slow.map((sending) => once(sending, 'response')));
  expect(refusal.statusCode).toBe(429);
  abandon();
  await eventually(async () =>
    expect(await tally(4, () => upload('/contacts/import?dryRun=true', 'Name\nDana'))).toEqual({ 200: 4 }),
  );
});
