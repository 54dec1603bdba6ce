import { join } from 'node:path';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { MediaFault } from './media-fault';

// Only the formats that every customer can open get a decoder, which also keeps SVG out.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((name) => `VipsForeignLoad${name}File`) });
sharp.cache(false);

const MAX_PIXELS = 64_000_000;
const PREVIEW_SIDE = 640;
const oneAtATime = pLimit(1);

/** `name` and `previewName` are files in the folder given. */
export interface CleanPhoto {
  name: string;
  previewName: string;
  mime: string;
  width: number;
  height: number;
}

const load = (path: string, animated: boolean): ReturnType<typeof sharp> =>
  sharp(path, { animated, autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error' });

function refusePhoto(error: unknown): never {
  if (String(error).includes('No space left')) throw error;
  throw new MediaFault(
    'unreadable_media',
    'A photo must be a whole JPEG, PNG, WebP or GIF of up to 64 megapixels.',
  );
}

async function rewrite(folder: string, source: string): Promise<CleanPhoto> {
  const [name, previewName] = ['photo', 'preview.webp'];
  const { format, width, height, pageHeight } = await load(join(folder, source), true)
    .timeout({ seconds: 30 })
    .toFile(join(folder, name));
  await load(join(folder, source), false)
    .resize(PREVIEW_SIDE, PREVIEW_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toFile(join(folder, previewName));
  return { name, previewName, mime: `image/${format}`, width, height: pageHeight ?? height };
}

/** Rewrites a photo upright and without its metadata, location included, and makes a small preview. */
export function cleanPhoto(folder: string, source: string): Promise<CleanPhoto> {
  return oneAtATime(rewrite, folder, source).catch(refusePhoto);
}

async function rewriteInFull(folder: string, source: string): Promise<string> {
  const name = 'photo';
  const photo = load(join(folder, source), true);
  const { format, exif, xmp, iptc, comments } = await photo.metadata();
  if (!(exif ?? xmp ?? iptc ?? comments)) return source;
  // A quality would reduce a PNG to a palette.
  await photo
    .keepIccProfile()
    .toFormat(format, format === 'png' ? {} : { quality: 95 })
    .timeout({ seconds: 30 })
    .toFile(join(folder, name));
  return name;
}

/** For a photo that is sent as a file: names a full-size copy with no metadata, or itself if it has none. */
export function withoutMetadata(folder: string, source: string): Promise<string> {
  return oneAtATime(rewriteInFull, folder, source).catch(refusePhoto);
}
