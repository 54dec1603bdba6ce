import { randomUUID } from 'node:crypto';
import type { Page } from '@staff-messaging/contract/common';
import type { Message } from '@staff-messaging/contract/messages';
import { REPLY_WINDOW_MS } from '@staff-messaging/contract/reply-window';
import { startTestbed, type Member, type Testbed } from '@staff-messaging/testbed';
import { afterAll, beforeAll, expect, test } from 'vitest';

const dana = '+447700900123';
const PATIENCE = { timeout: 30_000 };

let bed: Testbed;
beforeAll(async () => {
  bed = await startTestbed({ DATA_DIR: ':memory:' });
});
afterAll(() => bed.close());

async function danaWrote(agoMs = 0) {
  const workspace = await bed.createWorkspace({ members: { maya: 'agent', omar: 'support' } });
  await workspace.bridge.write(dana, { text: 'Hello', sentAt: new Date(Date.now() - agoMs) });
  const { id: conversationId } = await workspace.members.maya.api.conversationWith(dana);
  async function send({ api }: Member, fields: object = {}) {
    const text = { conversationId, clientId: randomUUID(), type: 'text', body: 'hi' };
    const reply = await api.send('POST', '/messages', { ...text, ...fields });
    return { status: reply.status, body: (await reply.json()) as Message };
  }
  return { ...workspace, ...workspace.members, conversationId, send };
}

test('acceptance 4: a clientId is one message for its sender, also when repeats race', async () => {
  const { bridge, maya, omar, conversationId, send } = await danaWrote();
  await bridge.write('+447700900456', 'Hello');
  const other = await maya.api.conversationWith('+447700900456');
  const clientId = randomUUID();

  const replies = await Promise.all(
    [conversationId, other.id, conversationId, other.id].map((to) =>
      send(maya, { clientId, conversationId: to }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);

  const sentTo = replies[0]!.body.conversationId;
  expect(await send(omar, { clientId, conversationId: sentTo, body: 'Mine' })).toMatchObject({
    status: 201,
    body: { seq: 3, senderName: 'Omar' },
  });
  await bridge.arrivals.waitFor(({ text }) => text === 'Mine');
  expect(bridge.arrivals.all.map(({ text }) => text)).toEqual(['hi', 'Mine']);
  expect(await maya.api.inbox({ tab: 'mine' })).toMatchObject([
    { id: sentTo, lastMessage: { body: 'Mine' } },
  ]);
  expect(await maya.api.inbox({ tab: 'unassigned' })).toMatchObject([{ lastMessage: { seq: 1 } }]);
});

test('a repeat from a sender who has lost the conversation says only that it was taken', async () => {
  const { id: workspaceId, omar, conversationId, send } = await danaWrote();
  const pat = await bed.addMember(workspaceId, await bed.createAccount('Pat'), 'partner');
  await omar.api.changeConversation(conversationId, { assigneeId: pat.id });
  const clientId = randomUUID();
  expect((await send(pat, { clientId })).status).toBe(201);
  await omar.api.changeConversation(conversationId, { assigneeId: omar.id });

  expect(await send(pat, { clientId })).toEqual({
    status: 409,
    body: { error: { code: 'already_exists', message: 'This message has been sent already' } },
  });
  const omars = randomUUID();
  await send(omar, { clientId: omars });
  expect((await send(pat, { clientId: omars })).status).toBe(404);
});

test('replies and inbound messages written together are numbered without gaps, and page back to the first', async () => {
  const { bridge, maya, omar, conversationId, send } = await danaWrote();
  await Promise.all([1, 2, 3].flatMap(() => [send(maya), send(omar), bridge.write(dana, 'More')]));

  const page = async (cursor?: string) => {
    const path = `/conversations/${conversationId}/messages`;
    const { items, nextCursor } = await maya.api.get<Page<Message>>(path, { limit: 5, cursor });
    return [items.map(({ seq }) => seq), nextCursor];
  };
  expect(await page()).toEqual([[10, 9, 8, 7, 6], '6']);
  expect(await page('6')).toEqual([[5, 4, 3, 2, 1], null]);
  expect(await page('1')).toEqual([[], null]);
  expect(await maya.api.inbox()).toMatchObject([{ unreadCount: 4, lastMessage: { seq: 10 } }]);
});

test('acceptance 3: after 25 hours only the channel’s own template goes, filled in', async () => {
  const { id: workspaceId, channel, bridge, maya, send } = await danaWrote(25 * 3_600_000);
  const sms = await bed.addChannel(workspaceId, 'sms');
  const fields = { name: 'ready', language: 'en', body: 'Hi {{1}}, order {{2}} is ready.' };
  const own = await bed.admin.createTemplate({ channelId: channel.id, ...fields });
  const foreign = await bed.admin.createTemplate({ channelId: sms.id, ...fields });
  const use = (id: string, ...values: string[]) => send(maya, { type: 'template', template: { id, values } });

  const closed = { status: 422, body: { error: { code: 'reply_window_closed' } } };
  expect(await send(maya)).toMatchObject(closed);
  expect(await send(maya, { type: 'voice', attachmentId: randomUUID() })).toMatchObject(closed);
  expect(await use(foreign.id, 'Dana', '7')).toMatchObject({ status: 422 });
  expect(await use(own.id, 'Dana')).toMatchObject({ status: 400 });
  expect(await maya.api.inbox()).toMatchObject([{ assigneeId: null }]);

  expect(await use(own.id, '{{2}}', '$&')).toMatchObject({
    status: 201,
    body: { seq: 2, body: 'Hi {{2}}, order $& is ready.' },
  });
  await bridge.arrivals.waitForCount(1);
  expect(bridge.arrivals.all).toMatchObject([{ template: { name: 'ready', values: ['{{2}}', '$&'] } }]);

  await sms.bridge.write('+447700900456', {
    text: 'Old',
    sentAt: new Date(Date.now() - 2 * REPLY_WINDOW_MS),
  });
  const { id: conversationId } = await maya.api.conversationWith('+447700900456');
  expect(await send(maya, { conversationId })).toMatchObject({ status: 201 });
  expect(await send(maya, { conversationId, type: 'file', attachmentId: randomUUID() })).toMatchObject({
    status: 422,
  });
});

test('text that the database can’t hold is no server error', async () => {
  const { id: workspaceId, channel, maya, send } = await danaWrote();
  const { id } = await bed.admin.createTemplate({
    channelId: channel.id,
    name: 'hi',
    language: 'en',
    body: 'Hi {{1}}',
  });
  for (const text of ['a\0b', 'a\ud83d', '\ufdfa'.repeat(1000)]) {
    expect((await send(maya, { body: text })).status).toBeLessThan(500);
    expect((await send(maya, { type: 'template', template: { id, values: [text] } })).status).toBeLessThan(
      500,
    );
    const query = new URLSearchParams({ workspaceId, q: text.slice(0, 200) });
    expect((await maya.api.send('GET', `/conversations?${query}`)).status).toBeLessThan(500);
  }
});

test('a refused message is retried once, under a new id', async () => {
  const { bridge, maya, conversationId, send } = await danaWrote();
  const latest = async () => (await maya.api.thread(conversationId))[0];
  bridge.failNext({ status: 422, errorCode: 'number_blocked' });
  const { id } = (await send(maya)).body;
  await expect.poll(latest, PATIENCE).toMatchObject({ status: 'failed', errorCode: 'number_blocked' });

  const retries = await Promise.all([1, 2].map(() => maya.api.send('POST', `/messages/${id}/retry`)));
  expect(retries.map(({ status }) => status).sort()).toEqual([200, 409]);
  await expect.poll(latest, PATIENCE).toMatchObject({ id, seq: 2, status: 'sent', errorCode: null });
  expect(new Set(bridge.attempts.all.map(({ message }) => message.id)).size).toBe(2);
  expect(bridge.arrivals.all).toHaveLength(1);
});
