import { spawn } from 'node:child_process';
import type {
  FileFault,
  ImportProblem,
  ImportReport,
  ReadingChoices,
} from '@staff-messaging/contract/contact-import';
import split from 'split2';
import { ApiError } from '../../errors';
import { workerFile } from '../../package-files';
import type { StoredValues } from '../stored-values';

export interface Candidate {
  row: number;
  problems: ImportProblem[];
  values: StoredValues;
}

export interface ReadingTask {
  country: string;
  choices: ReadingChoices;
}

export interface FileOutline extends Omit<ImportReport, 'rows'> {
  total: number;
}

/** A line of JSON each: an outline or a fault, then batches of candidates. */
export type ReadingMessage = FileOutline | { fault: FileFault } | Candidate[];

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
 * Reads a file in a process of its own, which is ended if it takes more memory or time than any real file. The
 * whole file is parsed before the first batch is handed over; later ones are prepared while that is saved.
 */
export async function readApart(
  bytes: Buffer,
  task: ReadingTask,
  onBatch: (batch: Candidate[], total: number) => Promise<void>,
): Promise<FileOutline> {
  const reader = spawn(
    process.execPath,
    [`--max-old-space-size=${HEAP_MB}`, workerFile('contact-file'), JSON.stringify(task)],
    { stdio: ['pipe', 'pipe', 'ignore'], env: {} },
  );
  const killed = new Promise((resolve) =>
    reader.on('error', () => resolve(null)).on('close', (_, signal) => resolve(signal)),
  );
  const overdue = setTimeout(() => reader.kill('SIGKILL'), TIME_LIMIT_MS);
  // A reader that dies early is reported below.
  reader.stdin.on('error', () => undefined).end(bytes);
  let outline: FileOutline | undefined;
  let done = 0;
  try {
    for await (const line of reader.stdout.pipe(split({ readableHighWaterMark: 2 }))) {
      clearTimeout(overdue);
      const message = JSON.parse(line as string) as ReadingMessage;
      if (Array.isArray(message)) {
        await onBatch(message, outline?.total ?? 0);
        done += message.length;
      } else if ('fault' in message) throw refusalFor(message.fault);
      else outline = message;
      if (outline?.total === done) return outline;
    }
    throw (await killed) ? refusalFor('too_much_data') : new Error('The reader ended early');
  } finally {
    clearTimeout(overdue);
    reader.kill('SIGKILL');
    reader.stdout.destroy();
  }
}
