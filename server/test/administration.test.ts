import { expect, it } from 'vitest';
import { useDesks } from './support/desk';
import { answerTo, eventually, listenAt } from './support/people';

const openDesk = useDesks();
const dana = { address: '+447700900123', name: 'Dana Fox' };
const hello = { name: 'hello', language: 'en', body: 'Hello {{1}}' };

async function openOffice() {
  const desk = await openDesk();
  const { bed, workspaceId, agent } = desk;
  const send = (method: string, path: string, body?: object) =>
    answerTo(bed.admin.send(method, `/admin/${path}`, body));
  const list = async (path: string, more = '') =>
    (await send('GET', `${path}?workspaceId=${workspaceId}${more}`)).body;
  const phone = await listenAt(bed.server.url, await agent.api.accessToken(), workspaceId);
  return {
    ...desk,
    send,
    list,
    onPhone: async (path: string) => (await agent.get(`/${path}?workspaceId=${workspaceId}`)).body.items,
    /** The trail holds these actions on a kind of thing, and a phone was told of each. */
    async expectReported(thing: string, actions: string[], beforeListening = 0) {
      const { items } = await list('audit');
      expect(JSON.stringify(items)).not.toMatch(/whsec_|http:/);
      const trail: string[] = items.map(({ action }: { action: string }) => action).reverse();
      expect(trail.filter((action) => action.startsWith(thing))).toEqual(
        actions.map((end) => `${thing}_${end}`),
      );
      const told = () => phone.heard('workspace:changed').filter(({ list }) => list === `${thing}s`);
      await eventually(() => expect(told()).toHaveLength(actions.length - beforeListening));
    },
  };
}

it('replaces a channel’s secret, and retires a channel with history rather than deleting it', async () => {
  const { bed, workspaceId, channel, agent, write, send, list, onPhone, expectReported } = await openOffice();
  const { bridge } = channel;
  const path = `channels/${channel.id}`;
  const conversation = await write(dana);
  await openDesk();
  const { items } = await list('channels');
  expect(items).toMatchObject([{ id: channel.id, via: 'bridge', bridgeUrl: bridge.url, retired: false }]);
  expect(JSON.stringify(items)).not.toContain('whsec_');

  const { secret } = (await send('POST', `${path}/secret`)).body;
  await expect(bridge.write(dana, 'With the old secret')).rejects.toThrow(/401/);
  bridge.join({ serverUrl: bed.server.url, channelId: channel.id, secret });
  await agent.api.reply(conversation.id, 'Before');
  const before = await bridge.arrivals.waitFor(({ text }) => text === 'Before');

  expect((await send('DELETE', path)).outcome).toBe('wrong_state');
  expect((await send('PUT', `${path}/retired`, { retired: true })).body.retired).toBe(true);
  expect(await onPhone('channels')).toEqual([]);
  await expect(bridge.write(dana, 'Anyone there?')).rejects.toThrow(/404/);
  await bridge.report(before.externalId, 'read');
  const late = await agent.api.reply(conversation.id, 'Too late');
  await eventually(async () => {
    const thread = await agent.api.thread(conversation.id);
    expect(thread.map(({ body, status, errorCode }) => [body, status, errorCode]).sort()).toEqual([
      ['Before', 'read', null],
      ['Hello', 'delivered', null],
      ['Too late', 'failed', 'channel_retired'],
    ]);
  });
  const contact = await agent.add({ name: 'Mei', phones: ['+447700900456'] });
  const opening = { workspaceId, contactId: contact.id, channelId: channel.id, address: '+447700900456' };
  expect((await agent.post('/conversations', opening)).status).toBe(422);

  await send('PUT', `${path}/retired`, { retired: false });
  await agent.post(`/messages/${late.id}/retry`, {});
  await bridge.arrivals.waitFor(({ text }) => text === 'Too late');

  const unused = await bed.addChannel(workspaceId, 'sms');
  await bed.admin.createTemplate({ channelId: unused.id, ...hello });
  expect((await send('DELETE', `channels/${unused.id}`)).status).toBe(204);
  expect((await send('DELETE', `channels/${unused.id}`)).status).toBe(404);
  expect(await onPhone('templates')).toEqual([]);
  await expectReported(
    'channel',
    ['created', 'secret_replaced', 'retired', 'restored', 'created', 'deleted'],
    1,
  );
});

it('changes and deletes templates, and leaves what was sent with them', async () => {
  const { bed, channel, agent, write, send, list, expectReported } = await openOffice();
  const first = await bed.admin.createTemplate({ channelId: channel.id, ...hello });
  const french = await bed.admin.createTemplate({ channelId: channel.id, ...hello, language: 'fr' });
  const taken = { code: 'already_exists', fields: { name: 'already_exists' } };
  expect((await send('POST', 'templates', { channelId: channel.id, ...hello })).body.error).toMatchObject(
    taken,
  );
  expect((await send('PATCH', `templates/${french.id}`, { language: 'en' })).body.error).toMatchObject(taken);
  expect((await send('PATCH', `templates/${first.id}`, { body: 'Hi {{1}}' })).status).toBe(200);

  const { id } = await write(dana);
  const sent = await agent.post('/messages', {
    conversationId: id,
    clientId: crypto.randomUUID(),
    type: 'template',
    template: { id: first.id, values: ['Dana'] },
  });
  expect(sent.status).toBe(201);
  expect((await send('DELETE', `templates/${first.id}`)).status).toBe(204);
  expect((await send('PATCH', `templates/${first.id}`, {})).status).toBe(404);
  expect((await list('templates')).items).toEqual([french]);
  expect((await agent.api.thread(id)).map(({ body }) => body)).toContain('Hi Dana');
  await expectReported('template', ['created', 'created', 'changed', 'deleted']);
});

it('reassigns a number, replaces its secret, and retires one with calls rather than deleting it', async () => {
  const { bed, workspaceId, agent, support, send, list, onPhone, expectReported } = await openOffice();
  const { carrier, ...line } = await bed.addVirtualNumber(workspaceId, support.userId);
  const own = await bed.addPersonalNumber(workspaceId, agent.userId);
  const path = `numbers/${line.id}`;
  const faults = async (...request: Parameters<typeof send>) => (await send(...request)).body.error.fields;
  const outsider = (await openDesk()).agent.userId;
  expect(await faults('PATCH', path, { assignedUserId: outsider })).toEqual({ assignedUserId: 'invalid' });
  expect(await faults('PATCH', `numbers/${own.id}`, { bridgeUrl: carrier.url })).toEqual({
    bridgeUrl: 'invalid',
  });
  expect(await faults('POST', 'numbers', { workspaceId, e164: own.e164, kind: 'virtual' })).toEqual({
    e164: 'already_exists',
  });
  expect((await send('POST', `numbers/${own.id}/secret`)).outcome).toBe('wrong_state');
  expect((await send('DELETE', `numbers/${own.id}`)).status).toBe(204);

  const changed = (await send('PATCH', path, { assignedUserId: agent.userId })).body;
  expect(changed).toEqual({ ...line, secret: undefined, assignedUserId: agent.userId });
  expect((await list('numbers')).items).toEqual([changed]);

  const { secret } = (await send('POST', `${path}/secret`)).body;
  await expect(carrier.ring(dana.address)).rejects.toThrow(/401/);
  carrier.join({ serverUrl: bed.server.url, numberId: line.id, secret });
  await carrier.hangUp(await carrier.ring(dana.address));

  expect((await send('DELETE', path)).outcome).toBe('wrong_state');
  await send('PATCH', path, { retired: true });
  expect(await onPhone('numbers')).toEqual([]);
  await expect(carrier.ring(dana.address)).rejects.toThrow(/404/);
  expect((await agent.post('/calls', { workspaceId, numberId: line.id, toE164: dana.address })).status).toBe(
    422,
  );
  expect(await onPhone('calls')).toMatchObject([{ numberId: line.id }]);
  await expectReported('number', ['created', 'created', 'deleted', 'changed', 'secret_replaced', 'retired']);
});

it('lists failed deliveries a page at a time, without their text or their customer', async () => {
  const { channel, agent, write, list } = await openOffice();
  const { id } = await write(dana);
  channel.bridge.failNext({ status: 422, errorCode: 'blocked' }, { status: 422, errorCode: 'no_credit' });
  const blocked = await agent.api.reply(id, 'Private one');
  const unpaid = await agent.api.reply(id, 'Private two');
  await agent.api.reply(id, 'Private three');
  await channel.bridge.arrivals.waitForCount(1);

  const first = await list('failed-deliveries', '&limit=1');
  const second = await list('failed-deliveries', `&limit=1&cursor=${first.nextCursor}`);
  const shared = { channelName: channel.displayName, type: 'text', refused: true };
  expect([...first.items, ...second.items]).toMatchObject([
    {
      ...shared,
      id: unpaid.id,
      errorCode: 'no_credit',
      deliveryId: channel.bridge.attempts.all[1]?.message.id,
    },
    { ...shared, id: blocked.id, errorCode: 'blocked' },
  ]);
  expect(second.nextCursor).toBeNull();
  expect(JSON.stringify([first, second])).not.toMatch(/Private|Dana|447700900123/);
  expect((await (await openOffice()).list('failed-deliveries')).items).toEqual([]);

  await agent.post(`/messages/${unpaid.id}/retry`, {});
  expect((await list('failed-deliveries')).items).toMatchObject([{ id: blocked.id }]);
});
