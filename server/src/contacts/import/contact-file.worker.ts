import { parentPort, workerData } from 'node:worker_threads';
import { RefusedFile } from '../files/entry';
import { readEntry } from '../files/entry-values';
import { readContactFile } from '../files/read-file';
import { storedValues } from '../stored-values';
import type { Candidate, ReadingMessage, ReadingTask } from './read-off-thread';

/** One transaction's worth: short enough that other writers to the book hardly wait. */
const BATCH_ROWS = 500;

function post(message: ReadingMessage): void {
  parentPort?.postMessage(message);
}

async function read({ bytes, country, choices }: ReadingTask): Promise<void> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const { entries, columns, leftOut } = await readContactFile(file, choices);
  post({ columns, leftOut, total: entries.length });
  while (entries.length > 0) {
    const batch = entries.splice(0, BATCH_ROWS).map((entry): Candidate => {
      const { row, contact, problems } = readEntry(entry, country);
      return { row, problems, values: storedValues(contact) };
    });
    post(JSON.stringify(batch));
  }
}

read(workerData as ReadingTask).catch((error: unknown) => {
  if (!(error instanceof RefusedFile)) throw error;
  post({ fault: error.fault });
});
