import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../lib/device';

const table = createStore('staff-messaging-files', 'blobs');
const objectUrls = new Map<string, string>();

async function blobAt(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, table);
  if (!blob) throw new Error('The stored file is missing');
  return blob;
}

function revokeUrl(path: string): void {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

async function save(url: string, headers: Record<string, string>, path: string): Promise<void> {
  // Kept out of the browser's own cache, which signing out could not clear.
  const reply = await fetch(url, { headers, cache: 'no-store' });
  if (!reply.ok) throw new Error(`The download failed with status ${reply.status}`);
  await set(path, await reply.blob(), table);
  revokeUrl(path);
}

export const localFiles: FileStore = {
  keep: (sourceUri, path) => save(sourceUri, {}, path),
  size: async (path) => (await get<Blob>(path, table))?.size ?? null,
  async uri(path) {
    const blob = await blobAt(path);
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },
  part: async ({ path, mime, fileName }) => new File([await blobAt(path)], fileName, { type: mime }),
  download: save,
  async remove(path) {
    const paths = (await keys<string>(table)).filter((key) => key === path || key.startsWith(`${path}/`));
    await delMany(paths, table);
    paths.forEach(revokeUrl);
  },
};
