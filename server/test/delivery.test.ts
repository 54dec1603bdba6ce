import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Message } from '@staff-messaging/contract/messages';
import { startTestbed, type Testbed } from '@staff-messaging/testbed';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

const DANA = '+447700900123';

let bed: Testbed;
beforeAll(async () => void (bed = await startTestbed()));
afterAll(() => bed.close());

async function openThread() {
  const workspace = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = workspace.members.maya;
  await workspace.bridge.write(DANA, 'Hello');
  const { id } = await api.conversationWith(DANA);
  const read = async (message: Message) =>
    (await api.thread(message.conversationId)).find((each) => each.id === message.id)!;
  const reaches = (message: Message, status: Message['status']) =>
    vi.waitUntil(
      async () => {
        const current = await read(message);
        return current.status === status && current;
      },
      { timeout: 45_000, interval: 100 },
    );
  return {
    ...workspace,
    api,
    conversationId: id,
    read,
    reaches,
    reply: (text: string) => api.reply(id, text),
    retry: (message: Message) => api.post(`/messages/${message.id}/retry`),
    attemptIds: () => workspace.bridge.attempts.all.map(({ message }) => message.id),
    arrivedTexts: () => workspace.bridge.arrivals.all.map(({ text }) => text),
  };
}

/** Returns the function that stops the new bridge. */
async function replaceBridge(channelId: string, answer: RequestListener) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const bridgeUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/chat/`;
  await bed.admin.patch(`/admin/channels/${channelId}`, { bridgeUrl });
  return () => server.close().closeAllConnections();
}

describe.concurrent('statuses', () => {
  test('sent, delivered and read end as read in each of their six orders', async () => {
    const { bridge, reply, reaches, read } = await openThread();
    const statuses = ['sent', 'delivered', 'read'] as const;
    for (const first of statuses) {
      const rest = statuses.filter((status) => status !== first);
      for (const order of [rest, [...rest].reverse()]) {
        const message = await reaches(await reply('Hi'), 'sent');
        for (const status of [first, ...order]) await bridge.report(message.externalMessageId!, status);
        expect((await read(message)).status).toBe('read');
      }
    }
  });

  test('a status counts when it comes before the bridge’s reply, or races it', async () => {
    const { bridge, reply, reaches } = await openThread();
    bridge.behave({ deliveredBeforeReply: true });
    expect((await reaches(await reply('Early'), 'delivered')).externalMessageId).toBe(
      bridge.arrivals.all[0]!.externalId,
    );

    bridge.behave({ deliveredBeforeReply: false, ticks: 'delivered' });
    const racing = await Promise.all(Array.from({ length: 30 }, (_, n) => reply(`Race ${n}`)));
    for (const message of racing) await reaches(message, 'delivered');
  });

  test('a failure is corrected by "delivered", and neither a late one nor another channel’s counts', async () => {
    const { id, bridge, api, reply, reaches, read } = await openThread();
    const message = await reaches(await reply('Hi'), 'sent');
    const externalId = message.externalMessageId!;
    await (await bed.addChannel(id)).bridge.report(externalId, 'read');
    const before = await api.conversationWith(DANA);
    await bridge.report(externalId, 'failed', 'handset_off');
    await bridge.report(externalId, 'sent');
    expect(await read(message)).toMatchObject({ status: 'failed', errorCode: 'handset_off' });
    expect((await api.conversationWith(DANA)).rev).toBe(before.rev + 1);

    await bridge.report(externalId, 'delivered');
    await bridge.report(externalId, 'failed', 'handset_off');
    expect(await read(message)).toMatchObject({ status: 'delivered', errorCode: null, rev: message.rev + 2 });
  });
});

describe.concurrent('bridge faults', () => {
  test('a 4xx fails at once, the next message goes, and Retry after a refusal takes a new id', async () => {
    const { bridge, reply, retry, reaches, attemptIds, arrivedTexts } = await openThread();
    bridge.failNext({ status: 422, errorCode: 'blocked' }, { status: 400 });
    const refused = await reply('One');
    const unexplained = await reply('Two');
    await reaches(await reply('Three'), 'sent');
    expect((await reaches(refused, 'failed')).errorCode).toBe('blocked');
    expect((await reaches(unexplained, 'failed')).errorCode).toBe('channel_refused');

    await retry(refused);
    await bridge.report((await reaches(refused, 'sent')).externalMessageId!, 'failed');
    await retry(refused);
    await reaches(refused, 'sent');
    expect(arrivedTexts()).toEqual(['Three', 'One', 'One']);
    expect(new Set(attemptIds()).size).toBe(5);
  });

  test.each([{ status: 429 }, { status: 503 }, 'drop', 'hang'] as const)(
    'after %j the same id is tried again, ahead of the next message',
    async (fault) => {
      const { bridge, reply, reaches, attemptIds, arrivedTexts } = await openThread();
      bridge.failNext(fault);
      const first = await reply('One');
      await reaches(await reply('Two'), 'sent');
      await reaches(first, 'sent');
      expect(arrivedTexts()).toEqual(['One', 'Two']);
      const [one, two] = bridge.arrivals.all.map(({ id }) => id);
      expect(attemptIds()).toEqual([one, one, two]);
    },
  );

  test('a redirect is not followed, and an endless or empty 200 is not an acceptance', async ({
    onTestFinished,
  }) => {
    const { channel, reply, reaches } = await openThread();
    const answers: ((response: ServerResponse) => unknown)[] = [
      (response) => response.writeHead(307, { location: '/elsewhere' }).end(),
      (response) => response.write('{"externalId":"endless"}' + ' '.repeat(100_000)),
      (response) => response.end('{}'),
    ];
    const paths: unknown[] = [];
    onTestFinished(
      await replaceBridge(channel.id, (request, response) => {
        paths.push(request.url);
        const answer = answers.shift();
        return answer ? answer(response) : response.end('{"externalId":"always-the-same"}');
      }),
    );

    expect((await reaches(await reply('One'), 'sent')).externalMessageId).toBe('always-the-same');
    expect((await reaches(await reply('Two'), 'sent')).externalMessageId).toBeNull();
    expect(paths).toEqual(Array(5).fill('/chat/messages'));
  });

  test('a stuck conversation holds up no other', async ({ onTestFinished }) => {
    const { bridge, channel, api, reply, reaches, read } = await openThread();
    await bridge.write('+447700900999', 'Hello');
    onTestFinished(
      await replaceBridge(channel.id, async (request, response) => {
        if ((await json(request)).to !== DANA) response.end('{"externalId":"free"}');
      }),
    );
    const stuck = await reply('Stuck');
    await reaches(await api.reply((await api.conversationWith('+447700900999')).id, 'Free'), 'sent');
    expect((await read(stuck)).status).toBe('queued');
  });

  test('a photo and then text reach the channel in that order', async () => {
    const { bridge, api, conversationId, reply, reaches } = await openThread();
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer();
    bridge.failNext({ status: 502 });
    await api.replyWithMedia(conversationId, 'image', { bytes, mime: 'image/jpeg', fileName: 'vase.jpg' });
    await reaches(await reply('This one'), 'sent');
    expect(bridge.arrivals.all.map(({ kind }) => kind)).toEqual(['image', 'text']);
    expect(await sharp(bridge.arrivals.all[0]!.bytes).metadata()).toMatchObject({ width: 8 });
  });
});

test('a server killed mid-delivery loses nothing and sends nothing twice', async () => {
  const { bridge, reply, reaches, attemptIds, arrivedTexts } = await openThread();
  // The customer gets the first, but the server never hears so, and dies while it asks again.
  bridge.failNext('drop');
  bridge.behave({ fault: 'hang' });
  const texts = ['One', 'Two', 'Three'];
  const queued = [];
  for (const text of texts) queued.push(await reply(text));
  await bridge.attempts.waitForCount(2);
  await bridge.report(bridge.arrivals.all[0]!.externalId, 'delivered');
  await bed.server.kill();
  bridge.behave({ fault: null });
  await bed.server.start();

  await reaches(queued[0]!, 'delivered');
  for (const message of queued.slice(1)) await reaches(message, 'sent');
  expect(arrivedTexts()).toEqual(texts);
  expect([...new Set(attemptIds())]).toEqual(bridge.arrivals.all.map(({ id }) => id));
});
