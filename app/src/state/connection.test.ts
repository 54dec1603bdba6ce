import { once } from 'node:events';
import { createServer } from 'node:http';
import { Hardware } from '../../test/memory-device';
import { eventually } from '../../test/simulated-phone';
import { createConnection } from './connection';

test.each([
  [
    'a Wi-Fi sign-in page',
    (reply) => reply.writeHead(200, { 'content-type': 'text/html' }).end('<p>Welcome'),
  ],
  [
    "a proxy's error page",
    (reply) => reply.writeHead(502, { 'content-type': 'text/html' }).end('<p>Bad gateway'),
  ],
  ['a cut line', (reply) => reply.destroy()],
])('%s counts as offline, until the server answers again', async (_, fault) => {
  let answer = fault;
  const server = createServer((_request, reply) => answer(reply));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const lifetime = new AbortController();
  const device = new Hardware().device(`http://127.0.0.1:${server.address().port}`);
  const { http, online } = createConnection(device, lifetime.signal);
  try {
    await expect(http.post('/messages')).rejects.toMatchObject({ code: 'offline' });
    await eventually(() => expect(online.getState()).toBe(false));
    answer = (reply) => reply.writeHead(200, { 'content-type': 'application/json' }).end('{}');
    await eventually(() => expect(online.getState()).toBe(true));
  } finally {
    lifetime.abort();
    server.close().closeAllConnections();
  }
});
