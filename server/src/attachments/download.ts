import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import type { Context } from '../context';
import { ApiError, notFound } from '../errors';
import type { StoredFile } from './renditions';
import { countSpentBuffer } from './spent-buffers';
import type { ByteRange } from './storage/file-store';
import { storeOf } from './workshop';

/** Whatever a file holds, a browser saves it and never runs it, and no cache outlasts someone's access. */
const INERT = {
  'content-security-policy': "sandbox; default-src 'none'",
  'x-content-type-options': 'nosniff',
  'cache-control': 'private, no-store',
  'accept-ranges': 'bytes',
};

/** HTTP lets a server ignore a header that is malformed or asks for several ranges. */
function rangeAsked(request: FastifyRequest, reply: FastifyReply, size: number): ByteRange | undefined {
  const header = /^bytes=(?:\d+-\d*|-(\d+))$/.exec(request.headers.range ?? '');
  if (!header) return undefined;
  const suffixBytes = Number(header[1]);
  const ranges = parseRange(size, suffixBytes > size ? 'bytes=0-' : header[0]);
  if (typeof ranges !== 'number') return ranges[0];
  reply.header('content-range', `bytes */${size}`);
  throw new ApiError('range_not_satisfiable', `The file has ${size} bytes.`);
}

export async function sendFile(
  ctx: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  { storageKey, mime, fileName }: StoredFile,
): Promise<FastifyReply> {
  const store = storeOf(ctx);
  const size = await store.size(storageKey);
  if (size === null) throw notFound('attachment');
  const range = rangeAsked(request, reply, size);
  const bytes = await store.read(storageKey, range);
  if (!bytes) throw notFound('attachment');
  // Paused first, or listening would start the flow before the reply is attached.
  bytes.pause().on('data', countSpentBuffer);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .headers({
      ...INERT,
      'content-type': mime,
      'content-length': range ? range.end - range.start + 1 : size,
      'content-disposition': contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]/gu, '_') }),
    })
    .send(bytes);
}
