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

async function rewrite(folder: string, source: string): Promise<CleanPhoto> {
  const [name, previewName] = ['photo', 'preview.webp'];
  const open = (animated: boolean): ReturnType<typeof sharp> =>
    sharp(join(folder, source), {
      animated,
      autoOrient: true,
      limitInputPixels: MAX_PIXELS,
      failOn: 'error',
    });
  const { format, width, height, pageHeight } = await open(true)
    .timeout({ seconds: 30 })
    .toFile(join(folder, name));
  await open(false)
    .resize(PREVIEW_SIDE, PREVIEW_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toFile(join(folder, previewName));
  return { name, previewName, mime: `image/${format}`, width, height: pageHeight ?? height };
}

/** Rewrites a photo upright and without its metadata, location included, and makes a small preview. */
export function cleanPhoto(folder: string, source: string): Promise<CleanPhoto> {
  return oneAtATime(rewrite, folder, source).catch((error: unknown) => {
    if (String(error).includes('No space left')) throw error;
    throw new MediaFault(
      'unreadable_media',
      'A photo must be a whole JPEG, PNG, WebP or GIF of up to 64 megapixels.',
    );
  });
}
