import type { Device, FileStore, KeyValueStore } from '../lib/device';

/** Raise it when a cached shape changes; the old cache is then dropped at the next sign-in. */
const CACHE_VERSION = 'v1';

/** Everything that the server gave us is under this folder, and nothing that a person wrote. */
export const ALL_CACHES = 'cache';
export const ownFolder = (userId: string): string => `own/${userId}`;
export const userCacheFolder = (userId: string): string => `${ALL_CACHES}/${CACHE_VERSION}/${userId}`;
export const workspaceCacheFolder = (userId: string, workspaceId: string): string =>
  `${userCacheFolder(userId)}/${workspaceId}`;

export interface Partition {
  storage: KeyValueStore;
  files: FileStore;
}

/**
 * One folder's keys and files. Once the signal aborts it takes no more writes, so a late reply cannot
 * bring back what was wiped.
 */
export function openPartition({ storage, files }: Device, folder: string, signal: AbortSignal): Partition {
  const full = (name: string): string => `${folder}/${name}`;
  const whileOpen = async (write: () => Promise<void>): Promise<void> => {
    if (signal.aborted) throw new Error('This storage is closed');
    await write();
  };
  // A file takes a while to write, and may land after the wipe.
  const writeFile = (path: string, write: (fullPath: string) => Promise<void>): Promise<void> =>
    whileOpen(async () => {
      await write(full(path));
      if (!signal.aborted) return;
      await files.remove(full(path));
      throw new Error('This storage is closed');
    });

  return {
    storage: {
      get: (key) => storage.get(full(key)),
      getMany: (keys) => storage.getMany(keys.map(full)),
      set: (key, value) => whileOpen(() => storage.set(full(key), value)),
      setMany: (entries) =>
        whileOpen(() => storage.setMany(entries.map(([key, value]) => [full(key), value]))),
      remove: (keys) => whileOpen(() => storage.remove(keys.map(full))),
      keys: async (prefix) => (await storage.keys(full(prefix))).map((key) => key.slice(folder.length + 1)),
    },
    files: {
      keep: (sourceUri, path) => writeFile(path, (fullPath) => files.keep(sourceUri, fullPath)),
      download: (url, headers, path) => writeFile(path, (fullPath) => files.download(url, headers, fullPath)),
      size: (path) => files.size(full(path)),
      uri: (path) => files.uri(full(path)),
      part: (file) => files.part({ ...file, path: full(file.path) }),
      remove: (path) => whileOpen(() => files.remove(full(path))),
    },
  };
}

export async function wipeFolder({ storage, files }: Device, folder: string): Promise<void> {
  await storage.remove(await storage.keys(`${folder}/`));
  await files.remove(folder);
}
