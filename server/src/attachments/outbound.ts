import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { OutboundMessage } from '@staff-messaging/contract/bridge';
import type { Context } from '../context';
import { notFound } from '../errors';
import { convertVoice, type VoiceFormat, voiceFormats } from './audio/voice';
import { anyFile } from './reach';
import { type Rendition, renditionKey, renditionOf, type StoredFile } from './renditions';
import { converterOf, inScratch, storeOf } from './workshop';

const LINK = { purpose: 'media-link', seconds: 60 * 60 } as const;

type LinkClaims = { id: string; rendition?: Rendition };

async function ensureFormat(
  ctx: Context,
  storageKey: string,
  format: Rendition & VoiceFormat,
): Promise<void> {
  const store = storeOf(ctx);
  const key = renditionKey(storageKey, format);
  if ((await store.size(key)) !== null) return;
  await inScratch(ctx, async (folder) => {
    const source = await store.read(storageKey);
    if (!source) throw notFound('attachment');
    await writeFile(join(folder, 'source'), source);
    await convertVoice(converterOf(ctx), { folder, parts: ['source'], formats: [format] });
    await store.put(key, join(folder, voiceFormats[format].name));
  });
}

/** A fresh link to an attachment for a bridge. A voice note is in the channel's format. */
export async function outboundMedia(
  ctx: Context,
  attachmentId: string,
  { voiceFormat }: { voiceFormat: VoiceFormat },
): Promise<NonNullable<OutboundMessage['media']>> {
  const file = await anyFile(ctx.db, attachmentId);
  const rendition = file.kind === 'voice' && voiceFormat !== 'aac' ? voiceFormat : undefined;
  if (rendition) await ensureFormat(ctx, file.storageKey, rendition);
  const { mime, fileName } = rendition ? renditionOf(file, rendition) : file;
  const claims: LinkClaims = { id: attachmentId, rendition };
  const token = ctx.signer.sign(LINK.purpose, claims, LINK.seconds);
  // Some providers judge a file by the ending of its address.
  const name = encodeURIComponent(`media${/\.\w+$/.exec(fileName)?.[0] ?? ''}`);
  return { url: `${ctx.publicUrl()}/api/media/${name}?token=${token}`, mime, fileName };
}

/** The file that a link names, unless it is forged or has expired. */
export async function linkedFile(ctx: Context, token: string): Promise<StoredFile> {
  const claims = ctx.signer.verify<LinkClaims>(LINK.purpose, token);
  if (!claims) throw notFound('attachment');
  const file = await anyFile(ctx.db, claims.id);
  return claims.rendition ? renditionOf(file, claims.rendition) : file;
}
