import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared-attachment');

/** Measured on the copy that will be sent, which the picker may have compressed. */
export function pickedSize({ uri }: { uri: string }): number {
  return new File(uri).size;
}

export function releasePicked(uri: string): void {
  // Anything outside the cache is the person's own original.
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

/** Shares a copy under its real name. It stays until `forgetShared`, since Android's receiver may read it late. */
export async function shareAttachment(uri: string, fileName: string, mimeType: string): Promise<void> {
  forgetShared();
  sharedFolder().create();
  // The library leaves the last four unescaped, and Android's URI parser then throws.
  const copy = new File(sharedFolder(), fileName.replace(/[/\\%#?[\]^|]/g, '_'));
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType });
}

export function forgetShared(): void {
  if (sharedFolder().exists) sharedFolder().delete();
}
