import { backUp } from './backup/back-up';
import { restore } from './backup/restore';
import type { Context } from './context';
import { createLog } from './log';
import { runServer } from './server';
import type { Settings } from './settings';

interface Command {
  /** How many words follow its name. */
  words: number;
  /** Completes "can't …". */
  verb: string;
  /** Gives the exit code, or nothing if the process is to go on. */
  run: (settings: Settings, onClose: Context['onClose'], ...words: string[]) => Promise<number | void>;
}

const SHOWN_IDS = 5;

const backupCommand: Command['run'] = async (settings, onClose, folder) => {
  const { rows, files, lostIds } = await backUp({ settings, onClose, log: createLog('error') }, folder);
  console.log(`Saved ${rows} rows and ${files} files in ${folder}.`);
  if (lostIds.length === 0) return 0;
  const examples = lostIds.slice(0, SHOWN_IDS).join(', ');
  console.error(
    `But the file store lacks ${lostIds.length} of the sent attachments, such as ${examples}. Check DATA_DIR and S3_URL.`,
  );
  return 1;
};

const restoreCommand: Command['run'] = async (settings, onClose, folder) => {
  const { takenAt, rows, files } = await restore({ settings, onClose, log: createLog('error') }, folder);
  console.log(`Restored ${rows} rows and ${files} files, as of ${takenAt}. Everyone must sign in again.`);
  return 0;
};

export const commands = new Map<string, Command>([
  ['serve', { words: 0, verb: 'start', run: runServer }],
  ['backup', { words: 1, verb: 'back up', run: backupCommand }],
  ['restore', { words: 1, verb: 'restore', run: restoreCommand }],
]);
