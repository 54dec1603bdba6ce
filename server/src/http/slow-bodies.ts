import type { IncomingMessage } from 'node:http';

/** Far below the slowest mobile link, so only a sender that has stalled or is dripping falls under it. */
const SLOWEST = { bytes: 4096, inMs: 60_000 };
const TIMED_OUT = 'HTTP/1.1 408 Request Timeout\r\nConnection: close\r\nContent-Length: 0\r\n\r\n';

/** A limit on pace rather than on time, which would cut off a large file on a slow link. */
export function dropIfSlow(request: IncomingMessage, answered: () => boolean): void {
  const { socket, headers } = request;
  if (!headers['content-length'] && !headers['transfer-encoding']) return;
  let counted = socket.bytesRead;
  const watch = setInterval(() => {
    if (request.complete || socket.destroyed) return clearInterval(watch);
    // While the server is not reading, the wait is not the sender's doing.
    if (socket.bytesRead - counted < SLOWEST.bytes && !socket.isPaused()) {
      if (!answered()) socket.write(TIMED_OUT);
      socket.destroy();
    }
    counted = socket.bytesRead;
  }, SLOWEST.inMs).unref();
  request.once('close', () => clearInterval(watch));
}
