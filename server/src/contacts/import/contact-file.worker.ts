import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { RefusedFile } from '../files/entry';
import { readEntry } from '../files/entry-values';
import { readContactFile } from '../files/read-file';
import { storedValues } from '../stored-values';
import type { Candidate, ReadingMessage, ReadingTask } from './read-apart';

/** One transaction's worth: short enough that other writers to the book hardly wait. */
const BATCH_ROWS = 500;

// The CSV parser makes an error for each uneven row, and nobody reads this process's traces.
Error.stackTraceLimit = 0;

const line = (message: ReadingMessage): string => `${JSON.stringify(message)}\n`;

async function* read({ country, choices }: ReadingTask): AsyncGenerator<string> {
  try {
    const { entries, columns, leftOut } = await readContactFile(await buffer(process.stdin), choices);
    yield line({ columns, leftOut, total: entries.length });
    while (entries.length > 0) {
      const batch = entries.splice(0, BATCH_ROWS).map((entry): Candidate => {
        const { row, contact, problems } = readEntry(entry, country);
        return { row, problems, values: storedValues(contact) };
      });
      yield line(batch);
    }
  } catch (error) {
    if (error instanceof RefusedFile) yield line({ fault: error.fault });
    // A pattern runs out of stack on a line of many megabytes.
    else if (error instanceof RangeError) yield line({ fault: 'too_much_data' });
    else throw error;
  }
}

await pipeline(read(JSON.parse(process.argv[2]!) as ReadingTask), process.stdout);
