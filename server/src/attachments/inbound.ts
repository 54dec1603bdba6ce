import { basename, dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import type { InboundMedia } from '@staff-messaging/contract/bridge';
import { limits } from '@staff-messaging/contract/limits';
import { type SQL, sql } from 'drizzle-orm';
import { callBridge, deadline } from '../bridge/client';
import type { Context, Tx } from '../context';
import { rows } from '../db/query';
import { defineJob, enqueue } from '../jobs/job';
import { announceMessage } from '../live/announce';
import { keepAttachment } from './keep';
import { MediaFault } from './media-fault';
import { prepare, type Prepared, type Received } from './prepare';
import { saveStream } from './save-stream';
import { isStoreFailure } from './storage/store-failure';
import { inScratch } from './workshop';

const DOWNLOAD_MS = 5 * 60_000;
const GIVE_UP_MS = 60 * 60_000;
const CONVERSION_ATTEMPTS = 3;
/** Anything larger is kept as a file, which bounds the converter's memory. */
const CONVERTIBLE_BYTES = limits.attachmentBytes.voice;
const GONE_STATUSES = [400, 403, 404, 410, 414, 422];
const PART = 'part';

interface Copy {
  messageId: string;
  channelId: string;
  media: InboundMedia;
}

interface Source {
  workspaceId: string;
  bridgeUrl: string;
  secret: string;
}

/** The `errorCode` of a message whose media will never come. */
type Loss = 'media_unavailable' | 'too_large';

/** A customer's file that is stored already, or else why it never will be. */
export interface KeptFile {
  kind: InboundMedia['kind'];
  attachmentId?: string;
  errorCode?: Loss;
}

/** Returns the size, and throws when it is worth another try. */
async function download(source: Source, id: string, path: string, stop: AbortSignal): Promise<number | Loss> {
  const signal = deadline(DOWNLOAD_MS, stop);
  const reply = await callBridge(source, `/media/${encodeURIComponent(id)}`, { signal });
  if (reply.status !== 200 || !reply.body) {
    await reply.body?.cancel();
    if (GONE_STATUSES.includes(reply.status)) return 'media_unavailable';
    throw new Error(`The bridge answered ${reply.status} for media.`);
  }
  return (
    (await saveStream(Readable.from(reply.body, { signal }), path, limits.attachmentBytes.file)) ??
    'too_large'
  );
}

async function prepareOrFile(
  ctx: Context,
  kind: InboundMedia['kind'],
  received: Received,
  attempt: number,
): Promise<Prepared> {
  try {
    return await prepare(ctx, kind, received, 'customer');
  } catch (error) {
    const hopeless = error instanceof MediaFault && error.code !== 'unavailable';
    if (!hopeless && attempt < CONVERSION_ATTEMPTS) throw error;
    return prepare(ctx, 'file', received, 'customer');
  }
}

async function settle(ctx: Context, messageId: string, change: SQL): Promise<void> {
  await ctx.write(async (tx) => {
    // The conversation is locked first, as everywhere that writes its messages.
    await rows(
      tx,
      sql`update conversations set rev = rev + 1
        where id = (select conversation_id from messages where id = ${messageId})`,
    );
    await rows(
      tx,
      sql`update messages set ${change}, rev = rev + 1 where id = ${messageId} and attachment_id is null`,
    );
    announceMessage(tx, messageId, 'message:status');
  });
}

/** Converts and stores a customer's file, which lies in a scratch folder. `attempt` counts from 1. */
export async function keepCustomerFile(
  ctx: Context,
  workspaceId: string,
  { path, size, ...media }: Omit<InboundMedia, 'id'> & { path: string; size: number },
  attempt: number,
): Promise<KeptFile> {
  const { fileName, mime } = media;
  const received: Received = { folder: dirname(path), parts: [basename(path)], fileName, mime };
  const prepared = await prepareOrFile(
    ctx,
    size > CONVERTIBLE_BYTES ? 'file' : media.kind,
    received,
    attempt,
  );
  const { id } = await keepAttachment(ctx, { workspaceId, uploadedBy: null }, prepared);
  return { kind: prepared.kind, attachmentId: id };
}

async function copy(ctx: Context, job: Copy, attempt: number, signal: AbortSignal): Promise<void> {
  const { messageId, channelId, media } = job;
  const [source] = await rows<Source>(
    ctx.db,
    sql`select m.workspace_id as "workspaceId", ch.bridge_url as "bridgeUrl", ch.secret
      from messages m join channels ch on ch.id = ${channelId}
      where m.id = ${messageId} and m.attachment_id is null`,
  );
  if (!source) return;
  await inScratch(ctx, async (folder) => {
    const path = join(folder, PART);
    const size = await download(source, media.id, path, signal);
    if (typeof size !== 'number') return settle(ctx, messageId, sql`error_code = ${size}`);
    const kept = await keepCustomerFile(ctx, source.workspaceId, { ...media, path, size }, attempt);
    await settle(
      ctx,
      messageId,
      sql`attachment_id = ${kept.attachmentId}, type = ${kept.kind}, error_code = null`,
    );
  });
}

export const mediaCopy = defineJob<Copy>({
  kind: 'media-copy',
  concurrency: 4,
  async run(ctx, job, { attempt, createdAt, signal }): Promise<void> {
    try {
      await copy(ctx, job, attempt, signal);
    } catch (error) {
      // A full disk is no reason to give up: the bridge may still have the file once there is room.
      if (signal.aborted || isStoreFailure(error) || Date.now() - createdAt.getTime() < GIVE_UP_MS)
        throw error;
      ctx.log.warn({ err: error, messageId: job.messageId }, 'Gave up copying a customer’s media');
      await settle(ctx, job.messageId, sql`error_code = ${'media_unavailable' satisfies Loss}`);
    }
  },
});

/** Each channel has its own pool, so that a slow bridge holds up no other. */
export async function queueMediaCopy(
  tx: Tx,
  messageId: string,
  channelId: string,
  media: InboundMedia,
): Promise<void> {
  await enqueue(tx, mediaCopy, { messageId, channelId, media }, { pool: channelId });
}
