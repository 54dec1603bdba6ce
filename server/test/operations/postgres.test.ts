import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createDatabase, startPostgres, Testbed } from '@staff-messaging/testbed';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { allMessages, keepWriting, newServer, patiently, startCompany } from './company';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.stop());

const sharedSettings = async () => ({
  DATABASE_URL: await createDatabase(postgres.url),
  SIGNING_KEY: 'a key that both servers are given',
});

/** Does what the app does: on each connection it joins and then fetches, and between them it hears events. */
async function openPhone(api, firstUrl = api.serverUrl) {
  const phone = { texts: new Set(), heard: new Set(), catchUps: 0 };
  const socket = io(firstUrl, { auth: { token: await api.accessToken() }, transports: ['websocket'] });
  onTestFinished(() => void socket.close());
  socket.on('message:new', ({ body }) => [phone.texts, phone.heard].forEach((set) => set.add(body)));
  // As a load balancer would, once the first server is gone.
  socket.on('disconnect', () => (socket.io.uri = api.serverUrl));
  socket.on('connect_error', () => socket.active || setTimeout(() => socket.connect(), 500));
  socket.on('connect', async () => {
    try {
      const { ok } = await socket.emitWithAck('workspace:join', { workspaceId: api.workspaceId });
      if (!ok) throw new Error('Not joined');
      for (const { body } of await allMessages(api)) phone.texts.add(body);
      phone.catchUps++;
    } catch {
      socket.io.engine.close();
    }
  });
  await expect.poll(() => phone.catchUps, patiently).toBeGreaterThan(0);
  return phone;
}

test('one of two servers is killed under load: every acknowledged message is delivered, every phone catches up', async () => {
  const settings = await sharedSettings();
  const {
    bed,
    server: survivor,
    api,
    apiOn,
    bridge,
    workspaceId,
    conversationId,
  } = await startCompany(settings);
  await expect(newServer({ DATABASE_URL: settings.DATABASE_URL }).start()).rejects.toThrow(
    'Another server on this database has a different signing key',
  );
  const doomed = newServer(settings);
  await doomed.start();
  const { bridge: otherBridge } = await new Testbed(doomed, bed.standin).addChannel(workspaceId);
  await otherBridge.write('omar', 'Hello');
  const { id: otherConversationId } = await api.conversationWith('omar');
  const [staying, moving] = [await openPhone(api), await openPhone(api, doomed.url)];

  // Slow bridges, so that the kill finds deliveries under way.
  for (const each of [bridge, otherBridge]) each.behave({ delayMs: 50 });
  const replyThrough = (client, id) => (text) => client.reply(id, text).then(() => ({ text, reply: true }));
  const load = keepWriting(
    (text) => bridge.write('dana', text).then(() => ({ text })),
    (text) => otherBridge.write('omar', `doomed ${text}`).then(() => ({ text: `doomed ${text}` })),
    replyThrough(api, otherConversationId),
    replyThrough(apiOn(doomed), conversationId),
  );
  await load.waitForMore(80);
  await expect.poll(() => [...staying.heard].join(), patiently).toContain('doomed');
  const { catchUps } = staying;
  await doomed.kill();
  await load.waitForMore(20);
  await load.stop();
  for (const each of [bridge, otherBridge]) each.behave({ delayMs: 0 });

  const stored = (await allMessages(api)).map(({ body }) => body).sort();
  expect(stored).toEqual(expect.arrayContaining(load.acknowledged.map(({ text }) => text)));
  const arrived = () => [...bridge.arrivals.all, ...otherBridge.arrivals.all].map(({ text }) => text);
  const replies = load.acknowledged.filter(({ reply }) => reply).map(({ text }) => text);
  await expect.poll(arrived, patiently).toEqual(expect.arrayContaining(replies));
  expect(new Set(arrived()).size).toBe(arrived().length);
  // The dead server may have stored a message without telling anyone, so this phone must fetch too.
  await expect.poll(() => staying.catchUps, patiently).toBeGreaterThan(catchUps);
  for (const phone of [staying, moving])
    await expect.poll(() => [...phone.texts], patiently).toEqual(expect.arrayContaining(stored));
  expect(survivor.running).toBe(true);
});

test('while the database is lost the server says so, and afterwards it carries on by itself', async () => {
  const { bed, server, api, bridge, conversationId } = await startCompany(await sharedSettings());
  const phone = await openPhone(api);
  const load = keepWriting((text) => api.reply(conversationId, text).then(() => text));
  await load.waitForMore(5);

  await postgres.whileDown(async () => {
    await expect(api.inbox()).rejects.toThrow("The server can't reach its database");
    expect((await fetch(`${server.url}/healthz`)).status).toBe(503);
    expect(await (await bed.admin.send('GET', '/admin/metrics')).text()).toContain('database_up 0');
  });
  await load.waitForMore(5);
  await load.stop();
  expect(load.refusals.filter((refusal) => !refusal.includes('answered 503'))).toEqual([]);
  await expect
    .poll(() => bridge.arrivals.all.map(({ text }) => text), patiently)
    .toEqual(expect.arrayContaining(load.acknowledged));
  await expect.poll(() => [...phone.texts], patiently).toEqual(expect.arrayContaining(load.acknowledged));
});

test('told to stop, the server does not wait for a database that has fallen silent', async () => {
  const settings = await sharedSettings();
  const [direct, relayed] = [new URL(settings.DATABASE_URL), new URL(settings.DATABASE_URL)];
  const ends = [];
  let silent = false;
  const relay = createServer({ allowHalfOpen: true }, (caller) => {
    ends.push(caller.on('error', () => undefined));
    if (silent) return;
    const database = connect(Number(direct.port), direct.hostname).on('error', () => undefined);
    ends.push(database);
    caller.pipe(database).pipe(caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (relay.close(), ends.forEach((end) => end.destroy())));
  relayed.port = relay.address().port;
  const { server } = await startCompany({ ...settings, DATABASE_URL: relayed.href });

  silent = true;
  for (const end of ends) end.unpipe();
  // With nothing under way it has no cause to wait. More requests than it has connections make it open one.
  const waiting = once(relay, 'connection');
  for (let count = 0; count < 10; count++) void fetch(`${server.url}/healthz`).catch(() => undefined);
  await waiting;
  await server.stop();
  await expect.poll(() => server.log.join(), patiently).toContain('stopped without waiting');
});
