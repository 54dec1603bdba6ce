import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dropIfSlow } from './slow-bodies';

test('a body may take any time at 4 KB a minute, and is cut off below that', async () => {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void (vi.useRealTimers(), server.close()));
  const sender = connect((server.address() as AddressInfo).port, '127.0.0.1');
  sender.write('POST / HTTP/1.1\r\nHost: here\r\nContent-Length: 100000\r\n\r\n');
  const [request] = await once(server, 'request');
  dropIfSlow(request, () => false);
  let received = 0;
  request.on('data', (chunk) => (received += chunk.length));

  async function survivesMinuteOf(bytes: number) {
    const total = received + bytes;
    sender.write('x'.repeat(bytes));
    while (received < total) await once(request, 'data');
    vi.advanceTimersByTime(60_000);
    return !request.socket.destroyed;
  }
  for (let minute = 0; minute < 5; minute++) expect(await survivesMinuteOf(4096)).toBe(true);
  expect(await survivesMinuteOf(4095)).toBe(false);
  expect(await text(sender)).toMatch(/^HTTP\/1.1 408/);
});
