import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { workerFile } from '../package-files';

const TIME_LIMIT_MS = 15_000;
/** The stack is what limits nesting: it holds several hundred levels. */
const resourceLimits = { maxOldGenerationSizeMb: 128, stackSizeMb: 0.5 };

/** In a thread of its own, since a few kilobytes of nested quotes take seconds. Rejects past a limit. */
export async function htmlAsText(html: string): Promise<string> {
  const worker = new Worker(workerFile('html-text'), { workerData: html, resourceLimits, env: {} });
  try {
    const [text] = (await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) })) as [
      string,
    ];
    return text;
  } finally {
    await worker.on('error', () => undefined).terminate();
  }
}
