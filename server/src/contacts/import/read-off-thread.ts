import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type {
  FileFault,
  ImportProblem,
  ImportReport,
  ReadingChoices,
} from '@staff-messaging/contract/contact-import';
import { ApiError } from '../../errors';
import { workerFile } from '../../package-files';
import type { StoredValues } from '../stored-values';

export interface Candidate {
  row: number;
  problems: ImportProblem[];
  values: StoredValues;
}

export interface ReadingTask {
  bytes: Uint8Array;
  country: string;
  choices: ReadingChoices;
}

export interface FileOutline extends Omit<ImportReport, 'rows'> {
  total: number;
}

/** An outline or a fault, then batches of candidates as JSON: text that waits its turn takes little memory. */
export type ReadingMessage = FileOutline | { fault: FileFault } | string;

const HEAP_MB = 768;
const TIME_LIMIT_MS = 75_000;

const FAULT_MESSAGES: Record<FileFault, string> = {
  no_entries: 'The file has no contacts in it.',
  unknown_format: 'The file is not vCard, CSV or .xlsx.',
  old_or_locked_workbook: 'The workbook is in the old .xls format or has a password.',
  damaged: 'The file is damaged.',
  too_many_rows: 'The file has more than 100,000 rows.',
  too_much_data: 'The file holds more than can be read at once.',
};

function refusalFor(fault: FileFault): ApiError {
  const code = fault.startsWith('too_') ? 'too_large' : 'unreadable_file';
  return new ApiError(code, FAULT_MESSAGES[fault], { fields: { file: fault } });
}

/**
 * Reads a file on a thread of its own, which is ended if it takes more memory or time than any real file. The
 * whole file is parsed before the first batch is handed over; later ones are prepared while that is saved.
 */
export async function readOffThread(
  task: ReadingTask,
  onBatch: (batch: Candidate[], total: number) => Promise<void>,
): Promise<FileOutline> {
  const worker = new Worker(workerFile('contact-file'), {
    workerData: task,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  const overdue = setTimeout(() => worker.emit('error', refusalFor('too_much_data')), TIME_LIMIT_MS);
  worker.once('exit', () => clearTimeout(overdue));
  let outline: FileOutline | undefined;
  let done = 0;
  try {
    for await (const [message] of on(worker, 'message') as AsyncIterable<[ReadingMessage]>) {
      if (typeof message === 'string') {
        const batch = JSON.parse(message) as Candidate[];
        await onBatch(batch, outline?.total ?? 0);
        done += batch.length;
      } else if ('fault' in message) throw refusalFor(message.fault);
      else outline = message;
      if (outline?.total === done) return outline;
    }
    throw new Error('The reader ended early');
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? refusalFor('too_much_data')
      : error;
  } finally {
    clearTimeout(overdue);
    await worker.on('error', () => undefined).terminate();
  }
}
