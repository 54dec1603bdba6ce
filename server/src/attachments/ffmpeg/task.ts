/** One run of ffmpeg. Every file name is one of ours, relative to `folder`. */
export interface FfmpegTask {
  folder: string;
  args: string[];
  inputs: string[];
  outputs: string[];
}

/** Resolves to whether ffmpeg accepted the input. Rejects if it could not run, or once `signal` aborts. */
export interface FfmpegEngine {
  run(task: FfmpegTask, signal: AbortSignal): Promise<boolean>;
  warm(): void;
  close(): void;
}

/** Naming the containers keeps out playlists, which would make ffmpeg open other files. */
export function inputArgs(name: string, containers: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', containers, '-threads', '1', '-i', name];
}
