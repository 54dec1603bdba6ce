import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../lib/device';

const fileAt = (path: string): File => new File(Paths.document, path);

/** Fills a temporary file first, so that a kill never leaves half a file under the real name. */
async function writeWhole(path: string, fill: (partial: File) => Promise<unknown>): Promise<void> {
  const partial = fileAt(`${path}.partial`);
  partial.parentDirectory.create({ intermediates: true, idempotent: true });
  await fill(partial);
  await partial.move(fileAt(path), { overwrite: true });
}

export const localFiles: FileStore = {
  keep: (sourceUri, path) =>
    writeWhole(path, (partial) => new File(sourceUri).copy(partial, { overwrite: true })),
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  uri: async (path) => fileAt(path).uri,
  part: async ({ path, mime, fileName }) => ({ uri: fileAt(path).uri, name: fileName, type: mime }),
  download: (url, headers, path) =>
    writeWhole(path, (partial) => File.downloadFileAsync(url, partial, { headers, idempotent: true })),
  async remove(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
