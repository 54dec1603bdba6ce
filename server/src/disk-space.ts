import { statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import type { Settings } from './settings';

/** Uploads leave this much free, so that the embedded database can go on taking text. */
export const RESERVED_BYTES = 256 * 2 ** 20;

/** On the disk that holds the data folder. */
export async function freeBytes({ DATA_DIR }: Pick<Settings, 'DATA_DIR'>): Promise<number> {
  const { bavail, bsize } = await statfs(DATA_DIR === ':memory:' ? tmpdir() : DATA_DIR);
  return bavail * bsize;
}
