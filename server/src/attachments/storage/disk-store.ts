import { randomUUID } from 'node:crypto';
import { constants, copyFile, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { ByteRange, FileStore } from './file-store';

export const scratchFolder = (root: string): string => join(root, 'scratch');

export async function sync(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function createDiskStore(root: string): FileStore {
  // Subfolders keep each listing short.
  const pathOf = (key: string): string => join(root, key.slice(0, 2), key);
  return {
    async put(key: string, sourcePath: string): Promise<void> {
      const path = pathOf(key);
      // The clean-up sweeps this folder of whatever a crash leaves.
      const partial = join(scratchFolder(root), randomUUID());
      for (const file of [path, partial]) await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      try {
        await copyFile(sourcePath, partial, constants.COPYFILE_FICLONE);
        await sync(partial);
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
      await Promise.all([sync(dirname(path)), sync(root)]);
    },
    read: (key: string, range?: ByteRange): Promise<Readable | null> =>
      open(pathOf(key)).then((handle) => handle.createReadStream(range), nullIfMissing),
    size: (key: string): Promise<number | null> => stat(pathOf(key)).then(({ size }) => size, nullIfMissing),
    remove: (key: string): Promise<void> => rm(pathOf(key), { force: true }),
  };
}
