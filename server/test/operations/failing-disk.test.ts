import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { allMessages, keepWriting, patiently, startCompany } from './company';

// A limit on the size of files fails every write, as a full disk does, and needs no rights to mount one.
test('when its disk takes no more the server says so, then recovers with nothing lost', async () => {
  const { server, api, bridge, conversationId } = await startCompany();
  const limitFiles = (size) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
  const load = keepWriting((text) => api.reply(conversationId, text).then(() => text));
  await load.waitForMore(5);

  limitFiles(0);
  await expect.poll(() => server.log.join(), patiently).toContain('the embedded database has stopped');
  await expect(api.reply(conversationId, 'no room')).rejects.toThrow(/answered 50[37]/);
  expect((await fetch(`${server.url}/healthz`)).status).toBe(503);

  limitFiles('unlimited');
  await load.waitForMore(5);
  await load.stop();
  const stored = (await allMessages(api)).map(({ body }) => body);
  expect(stored).toEqual(expect.arrayContaining(load.acknowledged));
  await expect
    .poll(() => bridge.arrivals.all.map(({ text }) => text), patiently)
    .toEqual(expect.arrayContaining(load.acknowledged));
});
