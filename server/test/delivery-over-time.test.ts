import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startAgeingTestbed } from './support/ageing';
import { eventually } from './support/people';

test('after 15 minutes a message fails and the next one goes; Retry does not send it twice', async () => {
  const { bed, whileStopped } = await startAgeingTestbed();
  const { bridge, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = members.maya;
  await bridge.write('+447700900123', 'Hello');
  const { id } = await api.conversationWith('+447700900123');
  const replies = () => expect.poll(async () => (await api.thread(id)).slice(0, 2), { timeout: 30_000 });

  // The customer gets the first, but the bridge's answer is lost every time.
  bridge.behave({ fault: 'drop' });
  const first = await api.reply(id, 'One');
  await api.reply(id, 'Two');
  await bridge.arrivals.waitFor();
  await whileStopped(`update jobs set created_at = created_at - interval '15 minutes', run_at = now()`);
  bridge.behave({ fault: null });
  bridge.failNext('drop');
  await bed.server.start();
  await replies().toMatchObject([{ status: 'sent' }, { status: 'failed', errorCode: 'bridge_unreachable' }]);

  await api.post(`/messages/${first.id}/retry`);
  await replies().toMatchObject([{ status: 'sent' }, { status: 'sent', errorCode: null }]);
  expect(bridge.arrivals.all.map(({ text }) => text)).toEqual(['One', 'Two']);
});

test('text fails when the window closes between attempts; a template goes, and Retry keeps the id', async () => {
  const { bed, whileStopped } = await startAgeingTestbed();
  const { bridge, channel, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = members.maya;
  await bridge.write('+447700900123', 'Hello');
  const conversationId = (await api.conversationWith('+447700900123')).id;
  const text = { conversationId, clientId: randomUUID(), type: 'text', body: 'Too late' };
  bridge.behave({ fault: { status: 503 } });
  const { id } = await api.post('/messages', text);
  const firstTry = await bridge.attempts.waitFor();
  await whileStopped(`
    update conversations set last_inbound_at = last_inbound_at - interval '24 hours';
    update jobs set run_at = now()`);
  await bed.server.start();
  const failed = { id, status: 'failed', errorCode: 'reply_window_closed', body: 'Too late' };
  await eventually(async () => expect((await api.thread(conversationId))[0]).toMatchObject(failed));
  expect((await api.send('POST', `/messages/${id}/retry`)).status).toBe(422);
  expect(await api.post('/messages', text)).toMatchObject(failed);

  bridge.behave({ fault: null });
  const approved = { name: 'hello', language: 'en' };
  const hello = await bed.admin.createTemplate({ ...approved, channelId: channel.id, body: 'Hello {{1}}' });
  const template = { id: hello.id, values: ['Dana'] };
  await api.post('/messages', { conversationId, clientId: randomUUID(), type: 'template', template });
  expect(await bridge.arrivals.waitFor()).toMatchObject({
    text: 'Hello Dana',
    template: { ...approved, values: ['Dana'] },
  });
  await bridge.write('+447700900123', 'Yes?');
  await api.post(`/messages/${id}/retry`);
  expect((await bridge.arrivals.waitFor((each) => each.text === 'Too late')).id).toBe(firstTry.message.id);
});
