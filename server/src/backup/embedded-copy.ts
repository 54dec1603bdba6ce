import { constants, copyFile, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { nullIfMissing } from '../attachments/storage/disk-store';
import { tryCheckpointLock } from '../db/checkpoint-lock';

const CONTROL = 'global/pg_control';
const LOG = 'pg_wal';
const TRIES = 5;

/** A file that vanishes meanwhile was dropped, and replaying the log drops it too. */
async function copyTree(from: string, to: string, leftOut?: string): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  const entries = (await readdir(from, { withFileTypes: true }).catch(nullIfMissing)) ?? [];
  // By name, which for the log's segments is oldest first.
  for (const entry of entries.sort((one, other) => (one.name < other.name ? -1 : 1))) {
    if (entry.name === leftOut) continue;
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await copyTree(source, target);
    else await copyFile(source, target, constants.COPYFILE_FICLONE).catch(nullIfMissing);
  }
}

/** False if a checkpoint came meanwhile, as one does when the server starts or stops. */
async function tryCopy(from: string, to: string): Promise<boolean> {
  await rm(to, { recursive: true, force: true });
  const control = await readFile(join(from, CONTROL));
  await copyTree(from, to, LOG);
  await copyTree(join(from, LOG), join(to, LOG));
  await writeFile(join(to, CONTROL), control);
  return control.equals(await readFile(join(from, CONTROL)));
}

/**
 * Copies the embedded database while its server goes on writing, the way PostgreSQL's own base backups do.
 * The pages are caught at different moments, or torn. But the log is copied after them and holds each page
 * that changed since the last checkpoint whole, so opening the copy replays it to one consistent moment.
 */
export async function copyEmbedded(from: string, to: string): Promise<void> {
  let unlock: (() => void) | null;
  while (!(unlock = tryCheckpointLock(dirname(from)))) await pause(200);
  try {
    for (let tries = 0; tries < TRIES; tries++) if (await tryCopy(from, to)) return;
    throw new Error('The server kept restarting while its database was being copied.');
  } finally {
    unlock();
  }
}
