import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Attachment, AttachmentKind } from '@staff-messaging/contract/attachments';
import { fileTypeFromFile } from 'file-type';
import type { Context } from '../context';
import { convertVoice, refuseShortVoice, type VoiceFormat, voiceFormats } from './audio/voice';
import { safeFileName } from './file-name';
import { cleanPhoto, withoutMetadata } from './photo';
import type { Rendition } from './renditions';
import { cleanVideo, cleanVideoFile, previewVideo } from './video';
import { converterOf } from './workshop';

/** Files in a scratch folder, under names of the server's own, and what the sender said of them. */
export interface Received {
  folder: string;
  parts: [string, ...string[]];
  fileName: string | null | undefined;
  mime: string;
}

/** An attachment that is ready to keep. `name` and the `extras` are files in `folder`. */
export interface Prepared {
  folder: string;
  name: string;
  extras: Rendition[];
  kind: AttachmentKind;
  facts: Omit<Attachment, 'id'>;
}

type Author = 'staff' | 'customer';
type Converted = Pick<Prepared, 'name'> &
  Partial<Pick<Prepared, 'extras'> & Prepared['facts']> &
  Pick<Attachment, 'mime' | 'fileName'>;
type Conversion = (ctx: Context, received: Received, author: Author) => Promise<Converted>;

/** Plain text has no signature, so for these harmless types the sender is believed. */
const PLAIN_TEXT = /^text\/(plain|csv|vcard|calendar)\b/i;

/** The formats that phones' cameras write. HEIC has no decoder here, so it is refused rather than sent as it is. */
const CAMERA_PHOTO = /^image\/(jpeg|png|webp|hei[cf])/;

const conversions: Record<AttachmentKind, Conversion> = {
  async voice(ctx, { folder, parts }, author) {
    // Encoding the usual channel format in the same pass saves a second run at delivery.
    const extras: (Rendition & VoiceFormat)[] = author === 'staff' ? ['ogg_opus'] : [];
    const measures = await convertVoice(converterOf(ctx), { folder, parts, formats: ['aac', ...extras] });
    if (author === 'staff') refuseShortVoice(measures);
    const { name, mime } = voiceFormats.aac;
    return { name, mime, extras, fileName: name, ...measures };
  },
  async image(_ctx, { folder, parts, fileName }) {
    const { name, mime, width, height } = await cleanPhoto(folder, parts[0]);
    const ending = mime.replace('image/', '.').replace('jpeg', 'jpg');
    return { name, mime, width, height, extras: ['preview'], fileName: safeFileName(fileName, ending) };
  },
  async video(ctx, { folder, parts, fileName }) {
    await cleanVideo(converterOf(ctx), folder, parts[0]);
    const video = { ...cleanVideoFile, fileName: safeFileName(fileName, '.mp4') };
    const frame = await previewVideo(converterOf(ctx), folder);
    return frame ? { ...video, width: frame.width, height: frame.height, extras: ['preview'] } : video;
  },
  async file(_ctx, { folder, parts, fileName, mime }, author) {
    const found = await fileTypeFromFile(join(folder, parts[0])).catch(() => undefined);
    const type = found?.mime ?? PLAIN_TEXT.exec(mime)?.[0].toLowerCase();
    // A browser runs scripts in XML, even from a copy that the web app has saved.
    const inert = type && !/[/+]xml$/.test(type) ? type : 'application/octet-stream';
    const name = safeFileName(fileName, fileName || !found ? undefined : `.${found.ext}`);
    const mayHoldLocation = author === 'staff' && CAMERA_PHOTO.test(inert);
    const kept = mayHoldLocation ? await withoutMetadata(folder, parts[0]) : parts[0];
    return { name: kept, mime: inert, fileName: name };
  },
};

/** Converts and measures by content. Throws a `MediaFault` when the content is not of that kind. */
export async function prepare(
  ctx: Context,
  kind: AttachmentKind,
  received: Received,
  author: Author,
): Promise<Prepared> {
  const { folder } = received;
  const { name, extras = [], ...found } = await conversions[kind](ctx, received, author);
  const { size } = await stat(join(folder, name));
  const facts = { durationMs: null, waveform: null, width: null, height: null, sizeBytes: size, ...found };
  return { folder, name, extras, kind, facts };
}
