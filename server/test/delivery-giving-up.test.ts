import { expect, test } from 'vitest';
import { startAgeingTestbed } from './support/ageing';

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
