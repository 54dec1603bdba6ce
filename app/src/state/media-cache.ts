import type { Attachment } from '@staff-messaging/contract/attachments';
import { attachmentAddress, checkAttachment } from '../api/attachments';
import { ApiFailure } from '../api/failure';
import { bearer, type AccessTokens, type Http } from '../api/http';
import type { FileStore } from '../lib/device';

/** Attachments that have been opened, in a folder for each conversation so that they go when it does. */
export interface MediaCache {
  /** A local URI, after downloading the file if it is not here yet. */
  uri(conversationId: string, attachment: Attachment): Promise<string>;
  /** Keeps a copy of what this phone has just sent, which saves downloading it. */
  seed(conversationId: string, attachment: Attachment, sourceUri: string): Promise<void>;
  drop(conversationId: string): Promise<void>;
}

const folderOf = (conversationId: string): string => `media/${conversationId}`;

/** Players and viewers on iOS tell a file's format by its ending. The rest of the name is a stranger's. */
function pathOf(conversationId: string, { id, mime, fileName }: Attachment): string {
  const ending = mime === 'audio/mp4' ? '.m4a' : (/\.[a-z\d]{1,8}$/i.exec(fileName)?.[0] ?? '');
  return `${folderOf(conversationId)}/${id}${ending}`;
}

export function createMediaCache(
  files: FileStore,
  http: Http,
  tokens: AccessTokens,
  serverUrl: string,
): MediaCache {
  const underWay = new Map<string, Promise<string>>();
  const drops = new Map<string, number>();

  async function download(id: string, path: string): Promise<void> {
    const attempt = async (): Promise<void> =>
      files.download(attachmentAddress(serverUrl, id), bearer(await tokens.current()), path);
    // The phone's downloader does not say why it failed, so the API is asked.
    await attempt().catch(() => checkAttachment(http, id).then(attempt));
  }

  async function fetchOnce(conversationId: string, id: string, path: string): Promise<string> {
    const dropsBefore = drops.get(conversationId);
    if ((await files.size(path)) === null) await download(id, path);
    if (drops.get(conversationId) === dropsBefore) return files.uri(path);
    await files.remove(path);
    throw new ApiFailure('not_found', 404);
  }

  return {
    uri(conversationId, attachment) {
      const path = pathOf(conversationId, attachment);
      const uri =
        underWay.get(path) ??
        fetchOnce(conversationId, attachment.id, path).finally(() => underWay.delete(path));
      underWay.set(path, uri);
      return uri;
    },
    async seed(conversationId, attachment, sourceUri) {
      const path = pathOf(conversationId, attachment);
      if (underWay.has(path) || (await files.size(path)) !== null) return;
      const uri = files.keep(sourceUri, path).then(() => files.uri(path));
      underWay.set(path, uri);
      await uri.finally(() => underWay.delete(path));
    },
    drop(conversationId) {
      drops.set(conversationId, (drops.get(conversationId) ?? 0) + 1);
      return files.remove(folderOf(conversationId));
    },
  };
}
