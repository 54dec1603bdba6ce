import { once } from 'node:events';
import { createServer } from 'node:http';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, onTestFinished, test } from 'vitest';
import { callBridge, deadline, replyJson } from './client';
import { newBridgeSecret } from './signing';

test('a reply that never ends is cut off at its deadline, whatever garbage is collected meanwhile', async () => {
  const server = createServer((_request, response) => response.write('{')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  setFlagsFromString('--expose-gc');
  const collecting = setInterval(runInNewContext('gc'), 100);
  onTestFinished(() => {
    clearInterval(collecting);
    server.close().closeAllConnections();
  });
  const bridge = { bridgeUrl: `http://127.0.0.1:${server.address().port}`, secret: newBridgeSecret() };
  const signal = deadline(1000, new AbortController().signal);
  await expect(callBridge(bridge, '/media/1', { signal }).then(replyJson)).rejects.toThrow('aborted');
});
