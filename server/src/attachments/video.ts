import type { Converter } from './ffmpeg/converter';
import { inputArgs } from './ffmpeg/task';

export const cleanVideoFile = { name: 'video.mp4', mime: 'video/mp4' } as const;

/** Repacks the picture and sound as MP4, leaving behind the tags and tracks that hold a location. */
export function cleanVideo(converter: Converter, folder: string, source: string): Promise<void> {
  const repack = '-map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1 -c copy -movflags +faststart';
  return converter.slow.run({
    folder,
    inputs: [source],
    outputs: [cleanVideoFile.name],
    args: [...inputArgs(source, 'mov,matroska'), ...repack.split(' '), cleanVideoFile.name],
  });
}
