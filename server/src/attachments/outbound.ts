import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { AttachmentKind } from '@staff-messaging/contract/attachments';
import type { OutboundMessage } from '@staff-messaging/contract/bridge';
import type { Context } from '../context';
import { notFound } from '../errors';
import { convertVoice, type VoiceFormat } from './audio/voice';
import { anyFile } from './reach';
import { type Rendition, renditionKey, renditionOf, renditions, type StoredFile } from './renditions';
import { BRAND_BYTES, convertToH264, isH264 } from './video';
import { converterOf, inScratch, storeOf } from './workshop';

const LINK_PURPOSE = 'media-link';

type LinkClaims = { id: string; rendition?: Rendition };
export type OutboundFile = StoredFile & LinkClaims;

type ChannelFormat = Exclude<Rendition, 'preview'>;

/** The form in which a channel gets a file, where that is not the one stored. */
async function formatFor(
  ctx: Context,
  { kind, storageKey }: StoredFile & { kind: AttachmentKind },
  voiceFormat: VoiceFormat,
): Promise<ChannelFormat | undefined> {
  if (kind === 'voice') return voiceFormat === 'aac' ? undefined : voiceFormat;
  if (kind !== 'video') return undefined;
  const brands = await storeOf(ctx).read(storageKey, BRAND_BYTES);
  return brands && !isH264(await buffer(brands)) ? 'h264' : undefined;
}

async function ensureFormat(ctx: Context, storageKey: string, format: ChannelFormat): Promise<void> {
  const store = storeOf(ctx);
  const key = renditionKey(storageKey, format);
  if ((await store.size(key)) !== null) return;
  await inScratch(ctx, async (folder) => {
    const source = await store.read(storageKey);
    if (!source) throw notFound('attachment');
    await writeFile(join(folder, 'source'), source);
    if (format === 'h264') await convertToH264(converterOf(ctx), folder, 'source');
    else await convertVoice(converterOf(ctx), { folder, parts: ['source'], formats: [format] });
    await store.put(key, join(folder, renditions[format].name));
  });
}

/** An attachment as a channel takes it. */
export async function outboundFile(
  ctx: Context,
  id: string,
  voiceFormat: VoiceFormat,
): Promise<OutboundFile> {
  const file = await anyFile(ctx.db, id);
  const rendition = await formatFor(ctx, file, voiceFormat);
  if (!rendition) return { ...file, id };
  await ensureFormat(ctx, file.storageKey, rendition);
  return { ...renditionOf(file, rendition), id, rendition };
}

/** A fresh link, with which anyone can download the file until it expires. */
export function mediaLink(
  ctx: Context,
  { id, rendition, mime, fileName }: Omit<OutboundFile, 'storageKey'>,
  seconds: number,
): NonNullable<OutboundMessage['media']> {
  const token = ctx.signer.sign(LINK_PURPOSE, { id, rendition } satisfies LinkClaims, seconds);
  // Some providers judge a file by the ending of its address.
  const name = encodeURIComponent(`media${/\.\w+$/.exec(fileName)?.[0] ?? ''}`);
  return { url: `${ctx.publicUrl()}/api/media/${name}?token=${token}`, mime, fileName };
}

/** The file that a link names, unless it is forged or has expired. */
export async function linkedFile(ctx: Context, token: string): Promise<StoredFile> {
  const claims = ctx.signer.verify<LinkClaims>(LINK_PURPOSE, token);
  if (!claims) throw notFound('attachment');
  const file = await anyFile(ctx.db, claims.id);
  return claims.rendition ? renditionOf(file, claims.rendition) : file;
}
