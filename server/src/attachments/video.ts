import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { limits } from '@staff-messaging/contract/limits';
import type { Converter } from './ffmpeg/converter';
import { inputArgs } from './ffmpeg/task';
import { MediaFault } from './media-fault';
import { cleanPhoto, type CleanPhoto } from './photo';

export const cleanVideoFile = { name: 'video.mp4', mime: 'video/mp4' } as const;
export const h264File = { name: 'h264.mp4', mime: 'video/mp4' } as const;
/** Where an MP4 lists its brands. */
export const BRAND_BYTES = { start: 0, end: 31 };

const FRAME = 'frame.png';
/** Leaves behind the tags and tracks that hold a location. */
const PICTURE_AND_SOUND = '-map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1 -movflags +faststart';
const WITHIN_1280 =
  'scale=min(iw\\,1280):min(ih\\,1280):force_original_aspect_ratio=decrease:force_divisible_by=2';

function convert(
  converter: Converter,
  folder: string,
  from: string,
  args: string,
  to: string,
): Promise<void> {
  return converter.slow.run({
    folder,
    inputs: [from],
    outputs: [to],
    args: [...inputArgs(from, 'mov,matroska'), ...args.split(' '), to],
  });
}

/** Repacks a video as MP4, with no location. */
export function cleanVideo(converter: Converter, folder: string, source: string): Promise<void> {
  return convert(converter, folder, source, `${PICTURE_AND_SOUND} -c copy`, cleanVideoFile.name);
}

/** Makes the preview of a repacked video from its first frame. Null if this ffmpeg can't decode it. */
export async function previewVideo(converter: Converter, folder: string): Promise<CleanPhoto | null> {
  try {
    const firstFrame = `-map 0:V:0 -frames:v 1 -vf ${WITHIN_1280} -abort_on empty_output`;
    await convert(converter, folder, cleanVideoFile.name, firstFrame, FRAME);
    return await cleanPhoto(folder, FRAME);
  } catch (error) {
    if (error instanceof MediaFault && error.code === 'unreadable_media') return null;
    throw error;
  }
}

/** ffmpeg gives an MP4 that it has packed this brand exactly when its picture is H.264. */
export function isH264(brands: Buffer): boolean {
  return brands.includes('avc1');
}

/** Re-encodes HEVC and the like in the one format that every customer's phone plays. */
export async function convertToH264(converter: Converter, folder: string, source: string): Promise<void> {
  const picture = `-vf ${WITHIN_1280} -pix_fmt yuv420p -c:v libx264 -preset veryfast -crf 27 -bf 0`;
  await convert(
    converter,
    folder,
    source,
    `${PICTURE_AND_SOUND} ${picture} -c:a aac -b:a 96k`,
    h264File.name,
  );
  const { size } = await stat(join(folder, h264File.name));
  if (size > limits.attachmentBytes.video) throw new Error('As H.264 the video is over the size limit.');
}
