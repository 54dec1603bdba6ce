import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Logger } from 'pino';
import { ApiError } from '../../errors';
import type { Settings } from '../../settings';
import { countSpentBuffer } from '../spent-buffers';
import type { ByteRange, FileStore } from './file-store';

const SILENCE_MS = 60_000;
const MISSING = 404;

interface Call {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  key: string;
  headers?: Record<string, string>;
  bodyPath?: string;
}

/** The caller is told only to try again; `reason` is for the administrator. */
export class StoreFault extends ApiError {
  constructor(readonly reason: string) {
    super('unavailable', "The server can't use its file store. Try again.");
  }
}

async function* chunksOf(path: string): AsyncGenerator<Buffer> {
  for await (const chunk of createReadStream(path) as AsyncIterable<Buffer>) {
    yield chunk;
    countSpentBuffer(chunk);
  }
}

/** The store checks what arrives against the signed hash. */
async function bodyHeaders(path: string): Promise<Record<string, string>> {
  const hash = createHash('sha256');
  let bytes = 0;
  for await (const chunk of chunksOf(path)) {
    hash.update(chunk);
    bytes += chunk.length;
  }
  return {
    'Content-Type': 'application/octet-stream',
    'Content-Length': String(bytes),
    'X-Amz-Content-Sha256': hash.digest('hex'),
  };
}

/** A bucket in any S3-compatible store. Every file fits one request, so none is ever held in memory. */
export function createS3Store(bucketUrl: string, settings: Settings, log: Logger): FileStore {
  async function send({ method, key, headers, bodyPath }: Call): Promise<IncomingMessage> {
    const { default: aws4 } = await import('aws4');
    const url = new URL(`${bucketUrl.replace(/\/+$/, '')}/${key}`);
    const signed = aws4.sign(
      { service: 's3', region: settings.S3_REGION, method, host: url.host, path: url.pathname, headers },
      { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    );
    return new Promise((resolve, reject) => {
      const request = (url.protocol === 'https:' ? https : http)
        .request(url, { method, headers: signed.headers, timeout: SILENCE_MS }, resolve)
        .on('timeout', () => request.destroy(new Error('it stopped answering')))
        .on('error', reject);
      if (bodyPath) pipeline(chunksOf(bodyPath), request).catch(reject);
      else request.end();
    });
  }

  /** Null when there is no such file. Each call bears repeating, so one broken connection or 5xx is forgiven. */
  async function ask(call: Call, triesLeft = 1): Promise<IncomingMessage | null> {
    const reply = await send(call).catch((error: NodeJS.ErrnoException) => error.code ?? error.message);
    const status = typeof reply === 'string' ? 503 : (reply.statusCode ?? 503);
    if (typeof reply !== 'string') {
      if (status >= 300 || call.method !== 'GET') reply.resume();
      if (status < 300) return reply;
    }
    if (status === MISSING && call.method !== 'PUT') return null;
    if (status >= 500 && triesLeft > 0) return ask(call, triesLeft - 1);
    const reason = typeof reply === 'string' ? reply : `${call.method} was answered with ${status}`;
    log.error({ reason }, 'the S3 store failed');
    throw new StoreFault(reason);
  }

  return {
    async put(key: string, bodyPath: string): Promise<void> {
      await ask({ method: 'PUT', key, bodyPath, headers: await bodyHeaders(bodyPath) });
    },
    read: (key: string, range?: ByteRange): Promise<Readable | null> =>
      ask({ method: 'GET', key, headers: range && { Range: `bytes=${range.start}-${range.end}` } }),
    async size(key: string): Promise<number | null> {
      const reply = await ask({ method: 'HEAD', key });
      return reply && Number(reply.headers['content-length']);
    },
    async remove(key: string): Promise<void> {
      await ask({ method: 'DELETE', key });
    },
  };
}
