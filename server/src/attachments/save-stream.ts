import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { countSpentBuffer } from './spent-buffers';

/** Writes a stream to a file and returns its size, or null as soon as it passes `maxBytes`. */
export async function saveStream(source: Readable, path: string, maxBytes: number): Promise<number | null> {
  let bytes = 0;
  async function* capped(): AsyncGenerator<Buffer> {
    for await (const chunk of source as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (bytes > maxBytes) return;
      yield chunk;
      countSpentBuffer(chunk);
    }
  }
  await pipeline(capped, createWriteStream(path));
  return bytes > maxBytes ? null : bytes;
}
