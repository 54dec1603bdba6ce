import pLimit from 'p-limit';
import { MediaFault } from '../media-fault';
import { hasSystemFfmpeg, systemEngine, WasmEngine } from './engines';
import type { FfmpegEngine, FfmpegTask } from './task';

const COMMON_ARGS = ['-nostdin', '-y', '-loglevel', 'error', '-max_alloc', String(64 * 2 ** 20)];
const MAX_WAITING = 64;

/** A queue in front of one ffmpeg. */
export class Lane {
  private readonly queue = pLimit(1);

  constructor(
    readonly engine: FfmpegEngine,
    private readonly timeoutMs: number,
  ) {}

  async run(task: FfmpegTask): Promise<void> {
    if (this.queue.pendingCount >= MAX_WAITING) {
      throw new MediaFault('unavailable', 'Too many files are waiting to be converted. Try again shortly.');
    }
    await this.queue(async () => {
      const deadline = AbortSignal.timeout(this.timeoutMs);
      const accepted = await this.engine
        .run({ ...task, args: [...COMMON_ARGS, ...task.args] }, deadline)
        .catch((error: unknown) => {
          throw deadline.aborted
            ? new MediaFault('unavailable', 'Converting the file took too long.')
            : error;
        });
      if (!accepted) throw new MediaFault('unreadable_media', 'The file is damaged or of the wrong kind.');
    });
  }
}

/** Two lanes, so that a short note never waits behind a long one. */
export interface Converter {
  quick: Lane;
  slow: Lane;
  close(): void;
}

export function createConverter(workerPath: string): Converter {
  const installed = hasSystemFfmpeg();
  const quick = new Lane(installed ? systemEngine : new WasmEngine(workerPath, 5 * 60_000), 30_000);
  const slow = new Lane(installed ? systemEngine : new WasmEngine(workerPath, 1000), 5 * 60_000);
  return {
    quick,
    slow,
    close(): void {
      quick.engine.close();
      slow.engine.close();
    },
  };
}
