import type { Attachment } from '@staff-messaging/contract/attachments';
import { attachmentAddress, checkAttachment } from '../api/attachments';
import { ApiFailure } from '../api/failure';
import { bearer, type AccessTokens, type Http } from '../api/http';
import { bestEffort } from '../lib/lifetime';
import { createMediaBudget } from './media-budget';
import type { Partition } from './partitions';

/** Attachments that have been opened, in a folder for each conversation so that they go when it does. */
export interface MediaCache {
  /** A local URI, after downloading the file if it is not here yet. */
  uri(conversationId: string, attachment: Attachment, rendition?: 'preview'): Promise<string>;
  /** Keeps a copy of what this phone has just sent, which saves downloading it. */
  seed(conversationId: string, attachment: Attachment, sourceUri: string): Promise<void>;
  drop(conversationId: string): Promise<void>;
}

const ROOT = 'media';
const folderOf = (conversationId: string): string => `${ROOT}/${conversationId}`;

/** Players and viewers on iOS tell a file's format by its ending. The rest of the name is a stranger's. */
function pathOf(conversationId: string, { id, mime, fileName }: Attachment): string {
  const ending = mime === 'audio/mp4' ? '.m4a' : (/\.[a-z\d]{1,8}$/i.exec(fileName)?.[0] ?? '');
  return `${folderOf(conversationId)}/${id}${ending}`;
}

export function createMediaCache(
  cache: Partition,
  http: Http,
  tokens: AccessTokens,
  serverUrl: string,
): MediaCache {
  const { files } = cache;
  const budget = createMediaBudget(cache, ROOT);
  const underWay = new Map<string, Promise<string>>();
  const drops = new Map<string, number>();

  async function download(id: string, path: string, rendition?: 'preview'): Promise<void> {
    const attempt = async (): Promise<void> =>
      files.download(attachmentAddress(serverUrl, id, rendition), bearer(await tokens.current()), path);
    // The phone's downloader does not say why it failed, so the API is asked.
    await attempt().catch(() => checkAttachment(http, id).then(attempt));
  }

  async function fillIfMissing(
    conversationId: string,
    path: string,
    fill: () => Promise<void>,
  ): Promise<string> {
    const dropsBefore = drops.get(conversationId);
    const bytes = (await files.size(path)) ?? (await fill().then(() => files.size(path)));
    if (drops.get(conversationId) !== dropsBefore) {
      await files.remove(path);
      throw new ApiFailure('not_found', 404);
    }
    bestEffort(budget.use(path, bytes ?? 0));
    return files.uri(path);
  }

  function obtain(conversationId: string, path: string, fill: () => Promise<void>): Promise<string> {
    const uri =
      underWay.get(path) ?? fillIfMissing(conversationId, path, fill).finally(() => underWay.delete(path));
    underWay.set(path, uri);
    return uri;
  }

  return {
    async uri(conversationId, attachment, rendition) {
      const whole = pathOf(conversationId, attachment);
      // A photo that is here already, as one just sent is, serves as its own preview.
      const small =
        rendition && (!attachment.mime.startsWith('image/') || (await files.size(whole)) === null);
      const path = small ? `${whole}.preview.webp` : whole;
      return obtain(conversationId, path, () => download(attachment.id, path, small ? rendition : undefined));
    },
    async seed(conversationId, attachment, sourceUri) {
      const path = pathOf(conversationId, attachment);
      if (!underWay.has(path)) await obtain(conversationId, path, () => files.keep(sourceUri, path));
    },
    async drop(conversationId) {
      drops.set(conversationId, (drops.get(conversationId) ?? 0) + 1);
      await Promise.all([files.remove(folderOf(conversationId)), budget.forget(folderOf(conversationId))]);
    },
  };
}
